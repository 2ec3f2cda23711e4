import { screen } from '@testing-library/react-native';

import { answerWithButtons, getShownNumber, readStoredTasks, renderTask } from '../playPractice';
import { pressControl } from '../renderApp';

it('speaks a tapped piece', async () => {
  const { speaker } = await renderTask('build_word', 47);

  await pressControl('siebzig');

  expect(speaker.playbacks.at(-1)).toBe('siebzig');
});

it('leaves a piece that was taken back out of the answer', async () => {
  const app = await renderTask('build_word', 47);

  await answerWithButtons(['vier', 'sieben', 'und', 'vier zurücklegen', 'vierzig']);

  expect(await readStoredTasks(app)).toMatchObject([{ answer: '47', correct: true }]);
});

it('stores pieces that form no number word as built', async () => {
  const app = await renderTask('build_word', 47);

  await answerWithButtons(['sieben', 'vierzig']);

  expect(await readStoredTasks(app)).toMatchObject([
    { answer: 'siebenvierzig', errorType: 'other' },
  ]);
});

it('asks for the number word after "vierzig und sieben", unscored', async () => {
  const app = await renderTask('build_word', 47);

  await answerWithButtons(['vierzig', 'und', 'sieben']);

  expect(screen.getByText('Und wie heißt die Zahl?')).toBeOnTheScreen();
  expect(await readStoredTasks(app)).toEqual([]);
});

it('shows digits in place of a spoken prompt while muted', async () => {
  await renderTask('build_word', 47, {}, { random: () => 0 });
  expect(screen.queryByTestId('number-prompt')).toBeNull();

  await pressControl('Ton ausschalten');

  expect(getShownNumber()).toBe(47);
});
