import { createMemoryStore } from '../../test/createMemoryStore';
import {
  answerTask,
  createTask,
  listSortedIds,
  readTaskIds,
  recordTask,
  restartApp,
  seedMiaAndBen,
  startApp,
} from '../../test/storage/support';
import { DEFAULT_SETTINGS } from '../domain/profiles/profile';
import { createSeededRandom } from '../domain/random';
import { createSessionStore } from './sessionStore';

async function startAsMia(taskCount = 0) {
  const device = await seedMiaAndBen(taskCount);
  return { ...device, app: await startApp(createMemoryStore(device.entries), device.miaId) };
}

describe('profiles', () => {
  test('a first start stores nothing', async () => {
    const app = await startApp(createMemoryStore());

    expect(app.keyValueStore.dumpEntries()).toEqual({});
  });

  test('a new profile is listed at once, with the default settings', async () => {
    const app = await startApp(createMemoryStore());
    const draft = { name: 'Mia', colour: '#FFD98A', range: 20 } as const;

    app.getState().addProfiles([draft]);

    expect(app.getState().profiles).toMatchObject([{ ...DEFAULT_SETTINGS, ...draft }]);
  });

  test('changed settings survive a restart', async () => {
    const { app, miaId } = await startAsMia();
    const changes = { name: '明 🦉', helpMode: 2, speechRate: 0.5 } as const;

    app.getState().updateProfile(miaId, changes);
    await app.getState().retryPendingWrites();

    expect((await restartApp(app)).getState().profiles[0]).toMatchObject(changes);
  });

  test('deleting the active profile clears the selection and its state', async () => {
    const { app, miaId } = await startAsMia();

    app.getState().deleteProfile(miaId);

    expect(app.getState().activeProfileId).toBeNull();
    expect(JSON.stringify(app.getState())).not.toContain(miaId);
  });

  test('a task of a deleted profile is ignored', async () => {
    const { app, miaId } = await startAsMia();
    app.getState().deleteProfile(miaId);

    await answerTask(app, miaId);

    expect(JSON.stringify(app.keyValueStore.dumpEntries())).not.toContain(miaId);
  });

  test('the last of two overlapping selections wins', async () => {
    const { app, benId } = await startAsMia();

    await Promise.all([app.getState().selectProfile(benId), app.getState().selectProfile(null)]);

    expect(app.getState().activeProfileId).toBeNull();
  });

  test('a repeat item above a lowered range waits, and is kept', async () => {
    const { app, miaId } = await startAsMia();
    app.getState().updateProfile(miaId, { range: 20 });
    const { profileStore } = app;
    const sessionStore = createSessionStore({ profileStore, random: createSeededRandom(1) });

    sessionStore.getState().startPractice({ ...DEFAULT_SETTINGS, range: 20 });
    for (let taskIndex = 0; taskIndex < 10; taskIndex += 1) {
      const { practice, submitAnswer, continueSession } = sessionStore.getState();
      expect(practice?.prompt.number).toBeLessThanOrEqual(20);
      submitAnswer({ answer: String(practice?.prompt.number) });
      continueSession();
    }
    await app.getState().retryPendingWrites();

    expect((await restartApp(app, miaId)).getState().repeatItemsByProfileId[miaId]).toMatchObject([
      { number: 63, dueAfterTasks: null },
    ]);
  });
});

describe('tasks', () => {
  test('a task counts in the stats before it is written', async () => {
    const { app, miaId } = await startAsMia();

    recordTask(app, createTask(miaId));

    expect(app.getState().statsByProfileId[miaId]?.today.count).toBe(1);
  });

  test('a read during the writes of a rollover delivers each task once', async () => {
    const { app, miaId, miaTasks } = await startAsMia(200);
    const task = createTask(miaId);

    recordTask(app, task);

    expect(await readTaskIds(app, miaId)).toEqual(listSortedIds([...miaTasks, task]));
  });

  test('a task keeps the identity of the profile list, so the picker does not render', async () => {
    const { app, miaId } = await startAsMia();
    const { profiles } = app.getState();

    await answerTask(app, miaId);

    expect(app.getState().profiles).toBe(profiles);
  });

  test('a write that is merely running is not reported as pending', async () => {
    const { app, miaId } = await startAsMia();

    recordTask(app, createTask(miaId));

    expect(app.getState().hasPendingWrites).toBe(false);
  });

  test('the picker, Home and the class overview read no history', async () => {
    const { app } = await startAsMia(450);

    await app.getState().loadAllStats();

    expect(Object.keys(app.getState().statsByProfileId)).toHaveLength(2);
    expect(app.keyValueStore.operations.filter(({ key }) => /^(tasks|sessions)/.test(key))).toEqual(
      [],
    );
  });

  test('a seen gesture survives a restart', async () => {
    const { app, miaId } = await startAsMia();

    app.getState().markGestureSeen('drag');
    await app.getState().retryPendingWrites();

    const stats = (await restartApp(app, miaId)).getState().statsByProfileId[miaId];
    expect(stats?.seenGestures).toEqual(['write', 'drag']);
  });
});
