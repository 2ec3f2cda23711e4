import { act, screen } from '@testing-library/react-native';

import { readStoredTasks, renderTask } from '../playPractice';
import { advanceTime, pressControl } from '../renderApp';

async function renderAndHear(result) {
  const app = await renderTask('read_aloud', 47);
  await pressControl('Zahl sagen');
  act(() => app.listener.finishAttempt(result));
  await advanceTime();
  return app;
}

it('shows what it heard as a word', async () => {
  await renderAndHear({ kind: 'text', text: '74' });

  expect(screen.getByLabelText('vierundsiebzig')).toBeOnTheScreen();
});

it('does not speak the number before the check', async () => {
  const { speaker } = await renderAndHear({ kind: 'text', text: '47' });

  expect(speaker.playbacks.join()).not.toContain('vierzig');
});

it('corrects a spoken reversal', async () => {
  await renderAndHear({ kind: 'text', text: 'vier und siebzig' });

  await pressControl('Prüfen');

  expect(screen.getByLabelText('Aus 74 wird 47')).toBeOnTheScreen();
});

it.each([
  [{ kind: 'silence' }, /nichts gehört/],
  [{ kind: 'text', text: 'Waschmaschine' }, /keine Zahl verstanden/],
  [{ kind: 'text', text: 'vierzig und sieben' }, /Und wie heißt die Zahl\?/],
])('offers an unscored retry after %j', async (result, expectedMessage) => {
  const app = await renderAndHear(result);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readStoredTasks(app)).toEqual([]);
});

it('replaces the task unscored when the permission is denied', async () => {
  const app = await renderAndHear({ kind: 'denied' });

  expect(screen.getByText('Zahlwort bauen')).toBeOnTheScreen();
  expect(await readStoredTasks(app)).toEqual([]);
});

it('replaces the task when the child cannot speak', async () => {
  await renderTask('read_aloud', 47);

  await pressControl('Ich kann gerade nicht sprechen');

  expect(screen.getByText('Zahlwort bauen')).toBeOnTheScreen();
});

it('plays nothing while it listens', async () => {
  const { speaker } = await renderTask('read_aloud', 47);
  await pressControl('Zahl sagen');
  const playbackCount = speaker.playbacks.length;

  await pressControl('Anweisung wiederholen');

  expect(speaker.playbacks).toHaveLength(playbackCount);
});

it('stops the microphone when the child leaves', async () => {
  const { listener } = await renderTask('read_aloud', 47);
  await pressControl('Zahl sagen');
  const stop = jest.spyOn(listener, 'stop');

  await pressControl('Runde beenden');

  expect(stop).toHaveBeenCalled();
});
