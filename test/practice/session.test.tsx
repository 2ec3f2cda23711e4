import { fireEvent, screen } from '@testing-library/react-native';

import { answerByWriting, readStoredTasks, renderTask, solveDictations } from '../playPractice';
import { advanceTime, pressControl, renderApp } from '../renderApp';
import { writeDigits } from '../writeDigits';

async function renderContrastTask() {
  const app = await renderTask('hear_write', 47);
  await answerByWriting('74');
  await pressControl('Weiter');
  return app;
}

it('shows the right answer after an error that is no reversal', async () => {
  await renderTask('hear_write', 14);

  await answerByWriting('40');

  expect(screen.getByLabelText('Kästchen: 1, 4')).toBeOnTheScreen();
  expect(screen.getByText('Hör genau auf das Ende.')).toBeOnTheScreen();
});

it('corrects a reversed thousands group with the cards of that group', async () => {
  await renderTask('hear_write', 47_023);

  await answerByWriting('74023');

  const cardLabels = screen.getAllByLabelText(/^Karte /).map(({ props }) => props['aria-label']);
  expect(cardLabels).toEqual(['Karte 40000', 'Karte 7000']);
});

it('does not let a double tap on "Prüfen" skip the feedback', async () => {
  await renderTask('hear_write', 47);
  await writeDigits('47');

  fireEvent.press(screen.getByRole('button', { name: 'Prüfen' }));
  await advanceTime(150);
  fireEvent.press(screen.getByRole('button', { name: 'Weiter' }));

  expect(screen.getByText('Richtig!')).toBeOnTheScreen();
});

it('continues with the second task after a wrong contrast choice', async () => {
  await renderContrastTask();

  await pressControl('Ziffern 7, 4');
  await pressControl('Weiter');

  expect(screen.getByLabelText('Aufgabe 2 von 10')).toBeOnTheScreen();
});

it('stores no task for the contrast choice', async () => {
  const app = await renderContrastTask();

  await pressControl('Ziffern 4, 7');

  expect(await readStoredTasks(app)).toMatchObject([{ errorType: 'reversal' }]);
});

it('gives three stars for ten correct answers', async () => {
  const { speaker } = await renderTask('hear_write', 47);

  await solveDictations(speaker, 10);

  expect(screen.getByLabelText('3 von 3 Sternen')).toBeOnTheScreen();
});

it('keeps the answered tasks of a session that was left', async () => {
  const { speaker } = await renderTask('hear_write', 47);
  await solveDictations(speaker, 2);

  await pressControl('Runde beenden');
  await pressControl('Aufhören');

  expect(screen.getAllByText('2 heute')).not.toHaveLength(0);
});

it('shows today’s count after a restart', async () => {
  const { speaker, keyValueStore } = await renderTask('hear_write', 47);
  await solveDictations(speaker, 2);
  screen.unmount();

  await renderApp({ services: { keyValueStore } });
  await pressControl('Mia');

  expect(screen.getByText('2 heute')).toBeOnTheScreen();
});
