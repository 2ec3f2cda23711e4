import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createMemoryStore, isWrite } from '../createMemoryStore';
import { emitAppState } from '../emitAppState';
import { answerByWriting, readStoredTasks, renderTask, solveDictations } from '../playPractice';
import { advanceTime, pressControl } from '../renderApp';

const backHandlers = new Set<() => boolean>();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
});

function pressAndroidBackButton() {
  act(() => void [...backHandlers].reverse().some((handler) => handler()));
}

async function leaveSession() {
  await pressControl('Runde beenden');
  await pressControl('Aufhören');
}

it('does not let the back button skip a Correction', async () => {
  await renderTask('hear_write', 47);
  await answerByWriting('74');

  pressAndroidBackButton();
  await pressControl('Weitermachen');

  expect(screen.getByLabelText('Aus 74 wird 47')).toBeOnTheScreen();
});

it('stops a playback when the app goes to the background', async () => {
  await renderTask('hear_write', 47);
  await pressControl('Ton ausschalten');
  await pressControl('In Teilen');
  expect(screen.getByTestId('lit-word-segment')).toBeOnTheScreen();

  await act(async () => emitAppState('background'));

  expect(screen.queryByTestId('lit-word-segment')).toBeNull();
});

it('stops the voice when the child leaves the task', async () => {
  const { speaker } = await renderTask('hear_write', 47);
  const stop = jest.spyOn(speaker, 'stop');

  await pressControl('Runde beenden');

  expect(stop).toHaveBeenCalled();
});

it('retries a failed write when the app goes to the background', async () => {
  const keyValueStore = createMemoryStore();
  const app = await renderTask('hear_write', 47, {}, { keyValueStore });
  keyValueStore.setFailure(isWrite);
  await answerByWriting('47');
  keyValueStore.setFailure(null);

  act(() => emitAppState('background'));
  await advanceTime();

  expect(await readStoredTasks(app)).toHaveLength(1);
});

it('counts only the tasks after a midnight in the middle of a session', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 23, 59));
  const { speaker } = await renderTask('hear_write', 47);
  await solveDictations(speaker, 2);

  await advanceTime(60_000);
  await solveDictations(speaker, 1);
  await leaveSession();

  expect(screen.getByText('1 heute')).toBeOnTheScreen();
});

it('counts a task after the clock was set to another day', async () => {
  const { speaker } = await renderTask('hear_write', 47);
  await solveDictations(speaker, 2);

  jest.setSystemTime(new Date(2026, 5, 1));
  await solveDictations(speaker, 1);
  await leaveSession();

  expect(screen.getByText('1 heute')).toBeOnTheScreen();
});

it('stores no negative duration when the clock is set back during a task', async () => {
  const app = await renderTask('hear_write', 47);

  jest.setSystemTime(new Date(2026, 5, 1));
  await answerByWriting('47');

  expect(await readStoredTasks(app)).toMatchObject([{ durationMs: 0 }]);
});
