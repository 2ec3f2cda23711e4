import { createProfileStats } from '../../src/domain/profiles/profileStats';
import { createMemoryStore } from '../createMemoryStore';
import { MALFORMED_VALUES, UNREADABLE_VALUES } from './badValues';
import {
  answerTask,
  foldStats,
  listSortedIds,
  readTaskIds,
  restartApp,
  seedMiaAndBen,
  startApp,
  type Entries,
} from './support';

function replaceInEntry(entries: Entries, key: string, pattern: RegExp, text: string): Entries {
  expect(entries[key]).toMatch(pattern);
  return { ...entries, [key]: entries[key]?.replace(pattern, text) ?? '' };
}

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
