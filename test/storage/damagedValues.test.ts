import { createProfileStats } from '../../src/domain/profiles/profileStats';
import { FALLBACK_PROFILE_NAME } from '../../src/storage/formats';
import { ANDROID_MAX_VALUE_BYTES, createMemoryStore } from '../createMemoryStore';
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
  type Entries,
} from './support';

const KEY_KINDS = ['profile', 'tasks', 'sessions', 'repeat', 'stats'];

const MALFORMED_VALUES = [
  { title: 'malformed JSON', text: '{"version":1,"records":[{"id":' },
  { title: 'an empty string', text: '' },
  { title: 'JSON null', text: 'null' },
  { title: 'JSON without a version', text: '[1,2,3]' },
  { title: 'JSON of the wrong shape', text: '{"version":1,"records":7,"items":{},"stats":[]}' },
];

const UNREADABLE_VALUES = [
  { title: 'a newer format version', text: '{"version":2,"rows":[]}' },
  { title: 'a value above 2 MB', text: 'x'.repeat(ANDROID_MAX_VALUE_BYTES + 1) },
];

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

function replaceInEntry(entries: Entries, key: string, pattern: RegExp, text: string): Entries {
  expect(entries[key]).toMatch(pattern);
  return { ...entries, [key]: entries[key]?.replace(pattern, text) ?? '' };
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

describe('one bad part costs only itself', () => {
  test('a task in the head', async () => {
    const { entries, miaId, miaTasks } = await seedMiaAndBen(5);
    const damagedEntries = replaceInEntry(entries, `tasks:${miaId}`, /"number":47/, '"number":-1');
    const app = await startApp(createMemoryStore(damagedEntries), miaId);

    const task = await answerTask(app, miaId);

    expect(await readTaskIds(await restartApp(app), miaId)).toEqual(
      listSortedIds([...miaTasks.slice(1), task]),
    );
  });

  test('a task in a page', async () => {
    const { entries, miaId, miaTasks } = await seedMiaAndBen(250);
    const pageKey = `tasks:${miaId}:${miaTasks[0]?.id}`;
    const damagedEntries = replaceInEntry(entries, pageKey, /"at":"2026/, '"at":"year');
    const app = await startApp(createMemoryStore(damagedEntries));

    expect(await readTaskIds(app, miaId)).toEqual(listSortedIds(miaTasks.slice(1)));
  });

  test.each([...MALFORMED_VALUES, ...UNREADABLE_VALUES])('a page with $title', async ({ text }) => {
    const { entries, miaId, miaTasks } = await seedMiaAndBen(450);
    const pageKey = `tasks:${miaId}:${miaTasks[0]?.id}`;
    const app = await startApp(createMemoryStore({ ...entries, [pageKey]: text }));

    expect(await readTaskIds(app, miaId)).toEqual(listSortedIds(miaTasks.slice(200)));
  });

  test('the head, whose pages stay readable', async () => {
    const { entries, miaId, miaTasks } = await seedMiaAndBen(450);
    const app = await startApp(createMemoryStore({ ...entries, [`tasks:${miaId}`]: '{' }));

    // The journal in the stats still holds the last task.
    const expectedTasks = [...miaTasks.slice(0, 400), ...miaTasks.slice(-1)];
    expect(await readTaskIds(app, miaId)).toEqual(listSortedIds(expectedTasks));
  });

  test('a part of the stats', async () => {
    const { entries, miaId, miaTasks } = await seedMiaAndBen(5);
    const damagedEntries = replaceInEntry(
      entries,
      `stats:${miaId}`,
      /"attempts":5/,
      '"attempts":"5"',
    );
    const app = await startApp(createMemoryStore(damagedEntries), miaId);

    expect(app.getState().statsByProfileId[miaId]).toEqual({
      ...foldStats(miaTasks),
      seenGestures: ['write'],
      classStats: createProfileStats().classStats,
    });
  });

  test('a setting', async () => {
    const { entries, miaId } = await seedMiaAndBen(0);
    const damagedEntries = replaceInEntry(
      entries,
      `profile:${miaId}`,
      /"speechRate":1/,
      '"speechRate":9',
    );
    const app = await startApp(createMemoryStore(damagedEntries));

    expect(app.getState().profiles[0]).toMatchObject({ name: 'Mia', range: 1000, speechRate: 1 });
  });

  test('a repeat item', async () => {
    const { entries, miaId } = await seedMiaAndBen(0);
    const damagedEntries = replaceInEntry(
      entries,
      `repeat:${miaId}`,
      /"items":\[/,
      '"items":[null,',
    );
    const app = await startApp(createMemoryStore(damagedEntries), miaId);

    expect(app.getState().repeatItemsByProfileId[miaId]).toMatchObject([{ number: 63 }]);
  });

  test("a profile value with another child's id", async () => {
    const { entries, miaId, benId } = await seedMiaAndBen(0);
    const damagedEntries = replaceInEntry(
      entries,
      `profile:${miaId}`,
      /"id":"[^"]+"/,
      `"id":"${benId}"`,
    );
    const app = await startApp(createMemoryStore(damagedEntries));

    expect(app.getState().profiles.map(({ id }) => id)).toEqual([miaId, benId]);
  });
});
