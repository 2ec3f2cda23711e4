import { screen } from '@testing-library/react-native';

import { createScriptedRecognizer } from '../../dev/createScriptedRecognizer';
import { getPlaceColours } from '../../src/theme/theme';
import { answerByWriting, readStoredTasks, renderTask } from '../playPractice';
import { advanceTime, pressControl } from '../renderApp';
import { layOutPad, writeDigits } from '../writeDigits';

function renderWithReadings(target, ...readings) {
  const digitRecognizer = createScriptedRecognizer([readings]);
  return renderTask('hear_write', target, {}, { digitRecognizer });
}

it('speaks the instruction and the number', async () => {
  const { speaker } = await renderTask('hear_write', 47);

  expect(speaker.playbacks.at(-1)).toBe('Schreibe die Zahl. siebenundvierzig');
});

it('shows neither the digits nor the word of the target', async () => {
  await renderTask('hear_write', 47);

  expect(screen.queryByLabelText(/47|4, 7|vierzig/)).toBeNull();
});

it('shows the word as a caption while muted', async () => {
  await renderTask('hear_write', 47);

  await pressControl('Ton ausschalten');

  expect(screen.getByLabelText('siebenundvierzig')).toBeOnTheScreen();
});

it('lights the units box while split speech says "sieben"', async () => {
  await renderTask('hear_write', 47);

  layOutPad();
  await pressControl('In Teilen');

  expect(screen.getByTestId('place-box-E')).toHaveStyle({
    backgroundColor: getPlaceColours(0).tint,
  });
});

it('offers neither boxes nor split speech at level 3', async () => {
  await renderTask('hear_write', 47, { helpMode: 3 });
  layOutPad();

  expect(screen.queryByTestId('place-box-E')).toBeNull();
  expect(screen.queryByRole('button', { name: 'In Teilen' })).toBeNull();
});

it('stores that the units were written first', async () => {
  const app = await renderTask('hear_write', 47);

  await writeDigits('47', [1, 0]);
  await pressControl('Prüfen');

  expect(await readStoredTasks(app)).toMatchObject([{ correct: true, unitsWrittenFirst: true }]);
});

it('asks to write unreadable ink again and scores nothing', async () => {
  const app = await renderWithReadings(7);

  await answerByWriting('7');

  expect(screen.getByText(/Schreib es noch einmal/)).toBeOnTheScreen();
  expect(await readStoredTasks(app)).toEqual([]);
});

it('scores the reading that the child chooses for an unsure digit', async () => {
  const app = await renderWithReadings(
    7,
    { digit: 1, confidence: 0.5 },
    { digit: 7, confidence: 0.4 },
  );

  await answerByWriting('7');
  await pressControl('Ziffer 7');
  await pressControl('Prüfen');

  expect(await readStoredTasks(app)).toMatchObject([{ answer: '7', correct: true }]);
});

it('accepts a mirrored digit and shows its correct form', async () => {
  await renderWithReadings(3, { digit: 3, confidence: 0.9, isMirrored: true });

  await answerByWriting('3');
  await advanceTime();

  expect(screen.getByText('Richtig!')).toBeOnTheScreen();
  expect(screen.getByText('So herum schreibt man die')).toBeOnTheScreen();
});
