import type { Task } from '../../src/domain/practice/task';
import { createMemoryStore, isWrite } from '../createMemoryStore';
import fixture from './formatVersion1.json';
import { answerTask, filterEntries, startApp, type Entries } from './support';

// The app wrote the fixture: 21 sessions of Mia, an unfinished one of Ömer, and none of Zoe.
const MIA_ID = '-Kxy6AUe2hJn';
const OEMER_ID = '86GMCKO5femK';
const ZOE_ID = 'oJu2D7XJcOlv';
const PROFILE_IDS = [MIA_ID, OEMER_ID, ZOE_ID];

function parseEntry(entries: Entries, key: string): Record<string, unknown> {
  const { version, ...fields } = JSON.parse(entries[key] ?? '{}');
  return fields;
}

function listStoredRecords(entries: Entries, headKey: string): unknown[] {
  return Object.keys(filterEntries(entries, headKey)).flatMap(
    (key) => parseEntry(entries, key).records,
  );
}

test('every profile opens with its settings', async () => {
  const app = await startApp(createMemoryStore(fixture));

  expect(app.getState().profiles).toEqual(
    PROFILE_IDS.map((id) => parseEntry(fixture, `profile:${id}`)),
  );
});

test.each([MIA_ID, OEMER_ID])('the stats and repeat items of %s open', async (id) => {
  const app = await startApp(createMemoryStore(fixture), id);

  expect(app.getState().statsByProfileId[id]).toEqual(parseEntry(fixture, `stats:${id}`).stats);
  expect(app.getState().repeatItemsByProfileId[id]).toEqual(
    parseEntry(fixture, `repeat:${id}`).items,
  );
});

test.each([
  { id: MIA_ID, taskCount: 210 },
  { id: OEMER_ID, taskCount: 7 },
  { id: ZOE_ID, taskCount: 0 },
])('all $taskCount tasks of $id open with every field', async ({ id, taskCount }) => {
  const app = await startApp(createMemoryStore(fixture));
  const tasks: Task[] = [];

  await app.getState().readTasks(id, (page) => tasks.push(...page));

  expect(tasks).toHaveLength(taskCount);
  expect(tasks).toEqual(listStoredRecords(fixture, `tasks:${id}`));
});

test.each([MIA_ID, OEMER_ID])('the sessions of %s survive a new task', async (id) => {
  const app = await startApp(createMemoryStore(fixture), id);

  await answerTask(app, id);

  const sessions = listStoredRecords(app.keyValueStore.dumpEntries(), `sessions:${id}`);
  expect(sessions.slice(0, -1)).toEqual(listStoredRecords(fixture, `sessions:${id}`));
});

test('opening it writes nothing', async () => {
  const app = await startApp(createMemoryStore(fixture), MIA_ID);

  expect(app.keyValueStore.operations.filter(isWrite)).toEqual([]);
});

test('no value counts as malformed', async () => {
  const app = await startApp(createMemoryStore(fixture));

  for (const id of PROFILE_IDS) {
    app.getState().updateProfile(id, { range: 100 });
    await answerTask(app, id);
  }

  expect(filterEntries(app.keyValueStore.dumpEntries(), 'backup:')).toEqual({});
});
