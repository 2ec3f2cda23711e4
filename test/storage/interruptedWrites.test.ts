import type { Task } from '../../src/domain/practice/task';
import { DEFAULT_SETTINGS } from '../../src/domain/profiles/profile';
import { createSeededRandom } from '../../src/domain/random';
import { createSessionStore } from '../../src/stores/sessionStore';
import { createMemoryStore, isWrite } from '../createMemoryStore';
import {
  answerTask,
  createTask,
  filterEntries,
  foldStats,
  listNames,
  listSortedIds,
  readTaskIds,
  recordTask,
  restartApp,
  seedMiaAndBen,
  startApp,
  type AppRun,
  type Entries,
} from './support';

/** What is stored if the app stops before each write of `scenario`, and after the last one. */
async function collectStopPoints(app: AppRun, scenario: () => unknown): Promise<Entries[]> {
  const stopPoints: Entries[] = [];
  app.keyValueStore.setFailure((operation) => {
    if (isWrite(operation)) stopPoints.push(app.keyValueStore.dumpEntries());
    return false;
  });
  await scenario();
  await app.getState().retryPendingWrites();
  return [...stopPoints, app.keyValueStore.dumpEntries()];
}

/** Plays ten tasks with seeded right and wrong answers. */
async function playSession(app: AppRun, seed: number): Promise<Task[]> {
  const random = createSeededRandom(seed);
  const sessionStore = createSessionStore({ profileStore: app.profileStore, random });
  sessionStore.getState().startPractice(DEFAULT_SETTINGS);
  let { practice } = sessionStore.getState();
  while (practice?.step.kind === 'question') {
    const answer = String(practice.prompt.number + (random() < 0.4 ? 1 : 0));
    sessionStore.getState().submitAnswer({ answer });
    sessionStore.getState().continueSession();
    await app.getState().retryPendingWrites();
    practice = sessionStore.getState().practice;
  }
  return practice?.tasks ?? [];
}

/** The tasks that any completed write has stored, under whichever key. */
function filterWrittenTasks(tasks: readonly Task[], entries: Entries): Task[] {
  const storedText = Object.values(entries).join();
  return tasks.filter(({ id }) => storedText.includes(`"${id}"`));
}

async function interruptSession(storedTaskCount: number, seed: number) {
  const { entries, miaId, miaTasks } = await seedMiaAndBen(storedTaskCount);
  const app = await startApp(createMemoryStore(entries), miaId);
  let newTasks: Task[] = [];
  const stopPoints = await collectStopPoints(app, async () => {
    newTasks = await playSession(app, seed);
  });
  const stops = stopPoints.map((stopPoint) => ({
    stopPoint,
    expectedTasks: [...miaTasks, ...filterWrittenTasks(newTasks, stopPoint)],
  }));
  return { miaId, stops };
}

describe.each([
  { title: 'the first session', storedTaskCount: 0, seed: 1, writeCount: 40 },
  { title: 'a later session', storedTaskCount: 30, seed: 2, writeCount: 40 },
  { title: 'a session with a page rollover', storedTaskCount: 195, seed: 3, writeCount: 41 },
])('a stop at any write of $title', ({ storedTaskCount, seed, writeCount }) => {
  let session: Awaited<ReturnType<typeof interruptSession>>;

  beforeAll(async () => {
    session = await interruptSession(storedTaskCount, seed);
  });

  test('is tried around every write, up to the tenth task', () => {
    expect(session.stops).toHaveLength(writeCount + 1);
    expect(session.stops.at(-1)?.expectedTasks).toHaveLength(storedTaskCount + 10);
  });

  test('keeps every written task exactly once', async () => {
    for (const { stopPoint, expectedTasks } of session.stops) {
      const app = await startApp(createMemoryStore(stopPoint));
      expect(await readTaskIds(app, session.miaId)).toEqual(listSortedIds(expectedTasks));
    }
  });

  test('leaves stats that count exactly the history', async () => {
    for (const { stopPoint, expectedTasks } of session.stops) {
      const app = await startApp(createMemoryStore(stopPoint), session.miaId);
      expect(app.getState().statsByProfileId[session.miaId]).toMatchObject(
        foldStats(expectedTasks),
      );
    }
  });

  test('loses nothing when the child practises on', async () => {
    for (const { stopPoint, expectedTasks } of session.stops) {
      const app = await startApp(createMemoryStore(stopPoint), session.miaId);
      const laterTasks = [
        await answerTask(app, session.miaId),
        await answerTask(app, session.miaId),
      ];

      expect(await readTaskIds(await restartApp(app), session.miaId)).toEqual(
        listSortedIds([...expectedTasks, ...laterTasks]),
      );
    }
  });
});

test('a stop at any write of a wrong answer leaves no stored task without its repeat', async () => {
  const { entries, benId } = await seedMiaAndBen(0);
  const app = await startApp(createMemoryStore(entries), benId);
  const sessionStore = createSessionStore({ ...app, random: createSeededRandom(1) });
  sessionStore.getState().startPractice(DEFAULT_SETTINGS);

  const stopPoints = await collectStopPoints(app, () =>
    sessionStore.getState().submitAnswer({ answer: '999' }),
  );

  const tasks = sessionStore.getState().practice?.tasks ?? [];
  const stopsWithTask = stopPoints.filter((stop) => filterWrittenTasks(tasks, stop).length > 0);
  expect(stopsWithTask).not.toEqual([]);
  for (const stopPoint of stopsWithTask) {
    const restartedApp = await startApp(createMemoryStore(stopPoint), benId);
    expect(restartedApp.getState().repeatItemsByProfileId[benId]).toHaveLength(1);
  }
});

test('a stop at any write of a rollover of the sessions keeps each of them', async () => {
  const { entries, miaId } = await seedMiaAndBen(0);
  const app = await startApp(createMemoryStore(entries), miaId);
  const tasks = Array.from({ length: 200 }, () => createTask(miaId));
  for (const task of tasks) recordTask(app, task);
  await app.getState().retryPendingWrites();

  const stopPoints = await collectStopPoints(app, () => answerTask(app, miaId));

  expect(Object.keys(filterEntries(stopPoints.at(-1) ?? {}, `sessions:${miaId}:`))).toHaveLength(1);
  for (const stopPoint of stopPoints) {
    const storedText = Object.values(filterEntries(stopPoint, `sessions:${miaId}`)).join();
    expect(tasks.filter(({ id }) => !storedText.includes(`"s-${id}"`))).toEqual([]);
  }
});

test('a stop at any write of a rename leaves the old or the new name, and the history', async () => {
  const { entries, miaId, miaTasks } = await seedMiaAndBen(5);
  const app = await startApp(createMemoryStore(entries));

  const stopPoints = await collectStopPoints(app, () =>
    app.getState().updateProfile(miaId, { name: 'Mila' }),
  );

  const restartedApps = await Promise.all(
    stopPoints.map((stop) => startApp(createMemoryStore(stop))),
  );
  expect(restartedApps.map(listNames)).toEqual([
    ['Mia', 'Ben'],
    ['Mila', 'Ben'],
  ]);
  for (const restartedApp of restartedApps) {
    expect(await readTaskIds(restartedApp, miaId)).toEqual(listSortedIds(miaTasks));
  }
});

test('a stop at any write of a creation leaves only whole profiles', async () => {
  const app = await startApp(createMemoryStore());
  const drafts = ['Mia', 'Ben'].map((name) => ({ name, colour: '#FFD98A' }));

  const stopPoints = await collectStopPoints(app, () => app.getState().addProfiles(drafts));

  const restartedApps = await Promise.all(
    stopPoints.map((stop) => startApp(createMemoryStore(stop))),
  );
  expect(restartedApps.map(listNames)).toEqual([[], [], ['Mia'], ['Mia', 'Ben']]);
});

describe('a stop at any write of a deletion', () => {
  async function interruptDeletion() {
    const { entries, miaId, benId } = await seedMiaAndBen(450);
    const initialEntries = { ...entries, [`backup:stats:${miaId}:1`]: '{' };
    const app = await startApp(createMemoryStore(initialEntries));
    const stopPoints = await collectStopPoints(app, () => app.getState().deleteProfile(miaId));
    return { initialEntries, miaId, benId, stopPoints };
  }

  test('changes nothing before the mark is written', async () => {
    const { initialEntries, stopPoints } = await interruptDeletion();

    expect(stopPoints[0]).toEqual(initialEntries);
  });

  test('is finished by the next start after the mark is written', async () => {
    const { miaId, stopPoints } = await interruptDeletion();

    // The mark, eight keys and the removal of the mark.
    expect(stopPoints.slice(1)).toHaveLength(10);
    for (const stopPoint of stopPoints.slice(1)) {
      const app = await startApp(createMemoryStore(stopPoint));
      expect(listNames(app)).toEqual(['Ben']);
      expect(JSON.stringify(app.keyValueStore.dumpEntries())).not.toContain(miaId);
    }
  });

  test("leaves the other child's keys unchanged", async () => {
    const { initialEntries, benId, stopPoints } = await interruptDeletion();

    for (const stopPoint of stopPoints) {
      const app = await startApp(createMemoryStore(stopPoint));
      expect(filterEntries(app.keyValueStore.dumpEntries(), benId)).toEqual(
        filterEntries(initialEntries, benId),
      );
    }
  });
});
