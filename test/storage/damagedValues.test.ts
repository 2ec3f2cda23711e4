import { createProfileStats } from '../../src/domain/profiles/profileStats';
import { FALLBACK_PROFILE_NAME } from '../../src/storage/formats';
import { createMemoryStore } from '../createMemoryStore';
import { MALFORMED_VALUES, UNREADABLE_VALUES } from './badValues';
import {
  answerTask,
  filterEntries,
  foldStats,
  listNames,
  listSortedIds,
  readTaskIds,
  restartApp,
  seedMiaAndBen,
  startApp,
  type AppRun,
} from './support';

const KEY_KINDS = ['profile', 'tasks', 'sessions', 'repeat', 'stats'];

/** Changes all five keys of the profile. */
async function changeEveryKey(app: AppRun, profileId: string): Promise<void> {
  app.getState().updateProfile(profileId, { micEnabled: false });
  await answerTask(app, profileId);
}

async function startWithValue(kind: string, text: string) {
  const device = await seedMiaAndBen(5);
  const key = `${kind}:${device.miaId}`;
  const app = await startApp(createMemoryStore({ ...device.entries, [key]: text }), device.miaId);
  return { ...device, key, app };
}

describe.each(KEY_KINDS)('the %s key', (kind) => {
  test.each(MALFORMED_VALUES)('with $title is backed up and written anew', async ({ text }) => {
    const { app, miaId, key } = await startWithValue(kind, text);

    await changeEveryKey(app, miaId);
    await changeEveryKey(app, miaId);

    const entries = app.keyValueStore.dumpEntries();
    expect(Object.values(filterEntries(entries, `backup:${key}:`))).toEqual([text]);
    expect(entries[key]).not.toBe(text);
  });

  test('with malformed JSON is kept if its backup fails', async () => {
    const { app, miaId, key } = await startWithValue(kind, '{');
    app.keyValueStore.setFailure((operation) => operation.key.startsWith('backup:'));

    await changeEveryKey(app, miaId);

    expect(app.keyValueStore.dumpEntries()[key]).toBe('{');
  });

  test.each(UNREADABLE_VALUES)('with $title is kept, and the write pends', async ({ text }) => {
    const { app, miaId, key } = await startWithValue(kind, text);

    await changeEveryKey(app, miaId);

    expect(app.keyValueStore.dumpEntries()[key] === text).toBe(true);
    expect(app.getState().hasPendingWrites).toBe(true);
  });

  test.each([...MALFORMED_VALUES, ...UNREADABLE_VALUES])(
    "with $title leaves the other child's keys unchanged",
    async ({ text }) => {
      const { app, entries, miaId, benId } = await startWithValue(kind, text);

      await changeEveryKey(app, miaId);

      expect(filterEntries(app.keyValueStore.dumpEntries(), benId)).toEqual(
        filterEntries(entries, benId),
      );
    },
  );

  test.each(UNREADABLE_VALUES)('with $title does not lose a new task', async ({ text }) => {
    const { app, miaId } = await startWithValue(kind, text);

    const task = await answerTask(app, miaId);

    expect(await readTaskIds(await restartApp(app), miaId)).toContain(task.id);
  });
});

describe('a profile whose reads fail', () => {
  async function startWithFailingReads() {
    const device = await seedMiaAndBen(5);
    const keyValueStore = createMemoryStore(device.entries);
    keyValueStore.setFailure(
      ({ method, key }) => method === 'getItem' && key.includes(device.miaId),
    );
    return { ...device, app: await startApp(keyValueStore, device.miaId) };
  }

  test('starts empty', async () => {
    const { app, miaId } = await startWithFailingReads();

    expect(listNames(app)).toEqual([FALLBACK_PROFILE_NAME, 'Ben']);
    expect(app.getState().statsByProfileId[miaId]).toEqual(createProfileStats());
    expect(await readTaskIds(app, miaId)).toEqual([]);
  });

  test('has none of its keys overwritten', async () => {
    const { app, entries, miaId } = await startWithFailingReads();

    await changeEveryKey(app, miaId);

    expect(app.keyValueStore.dumpEntries()).toEqual(entries);
  });

  test('gets the unsaved tasks added to its history and stats once it loads', async () => {
    const { app, miaId, miaTasks } = await startWithFailingReads();
    const expectedTasks = [...miaTasks, await answerTask(app, miaId), await answerTask(app, miaId)];

    app.keyValueStore.setFailure(null);
    await app.getState().retryPendingWrites();

    const restartedApp = await restartApp(app, miaId);
    expect(await readTaskIds(restartedApp, miaId)).toEqual(listSortedIds(expectedTasks));
    expect(restartedApp.getState().statsByProfileId[miaId]).toMatchObject(foldStats(expectedTasks));
  });

  test('shows its stored settings with the unsaved change once it loads', async () => {
    const { app, miaId } = await startWithFailingReads();
    await changeEveryKey(app, miaId);

    app.keyValueStore.setFailure(null);
    await app.getState().retryPendingWrites();

    expect(app.getState().profiles[0]).toMatchObject({
      name: 'Mia',
      range: 1000,
      micEnabled: false,
    });
  });
});
