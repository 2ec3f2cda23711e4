import * as fc from 'fast-check';

import type { Task } from '../../src/domain/practice/task';
import { createSeededRandom } from '../../src/domain/random';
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
} from './support';

describe('on a full disk', () => {
  /** The third task of a session that starts on a full disk needs a page rollover. */
  async function practiseOnFullDisk() {
    const device = await seedMiaAndBen(198);
    const app = await startApp(createMemoryStore(device.entries), device.miaId);
    app.keyValueStore.setCapacity(app.keyValueStore.countBytes());
    const allTasks = [...device.miaTasks];
    while (allTasks.length < 203) allTasks.push(await answerTask(app, device.miaId));
    return { ...device, app, allTasks };
  }

  test('the session continues from memory', async () => {
    const { app, miaId, allTasks } = await practiseOnFullDisk();

    expect(await readTaskIds(app, miaId)).toEqual(listSortedIds(allTasks));
    expect(app.getState().statsByProfileId[miaId]).toMatchObject(foldStats(allTasks));
  });

  test('the state reports pending writes', async () => {
    const { app } = await practiseOnFullDisk();

    expect(app.getState().hasPendingWrites).toBe(true);
  });

  test('the stored history survives a restart', async () => {
    const { app, miaId, miaTasks } = await practiseOnFullDisk();

    expect(await readTaskIds(await restartApp(app), miaId)).toEqual(
      expect.arrayContaining(listSortedIds(miaTasks)),
    );
  });

  test("the other child's keys are unchanged", async () => {
    const { app, entries, benId } = await practiseOnFullDisk();

    expect(filterEntries(app.keyValueStore.dumpEntries(), benId)).toEqual(
      filterEntries(entries, benId),
    );
  });

  test('a retry saves everything once there is space', async () => {
    const { app, miaId, allTasks } = await practiseOnFullDisk();

    app.keyValueStore.setCapacity(Infinity);
    await app.getState().retryPendingWrites();

    expect(app.getState().hasPendingWrites).toBe(false);
    expect(await readTaskIds(await restartApp(app), miaId)).toEqual(listSortedIds(allTasks));
  });

  test("the next task retries the writes, also another child's task", async () => {
    const { app, miaId, benId, allTasks } = await practiseOnFullDisk();
    app.keyValueStore.setCapacity(Infinity);

    recordTask(app, createTask(benId));
    await new Promise((resolve) => setImmediate(resolve));

    expect(await readTaskIds(await restartApp(app), miaId)).toEqual(listSortedIds(allTasks));
  });

  test('no pending write brings a deleted profile back', async () => {
    const { app, miaId } = await practiseOnFullDisk();

    app.getState().deleteProfile(miaId);
    await app.getState().retryPendingWrites();

    expect(JSON.stringify(app.keyValueStore.dumpEntries())).not.toContain(miaId);
    expect(app.getState().hasPendingWrites).toBe(false);
  });
});

describe('a deletion', () => {
  test('removes no key while its mark cannot be written', async () => {
    const { entries, miaId } = await seedMiaAndBen(5);
    const app = await startApp(createMemoryStore(entries));
    app.keyValueStore.setFailure(({ key }) => key === 'profiles');

    app.getState().deleteProfile(miaId);
    await app.getState().retryPendingWrites();

    expect(app.keyValueStore.dumpEntries()).toEqual(entries);
  });

  test('is retried after a failed removal', async () => {
    const { entries, miaId } = await seedMiaAndBen(5);
    const app = await startApp(createMemoryStore(entries));
    app.keyValueStore.setFailure(({ key }) => key === `tasks:${miaId}`);
    app.getState().deleteProfile(miaId);
    await app.getState().retryPendingWrites();

    app.keyValueStore.setFailure(null);
    await app.getState().retryPendingWrites();

    expect(JSON.stringify(app.keyValueStore.dumpEntries())).not.toContain(miaId);
  });

  test.each([0, 1, 2, 3])('during write %i of a task leaves no key', async (writeIndex) => {
    const { entries, miaId } = await seedMiaAndBen(5);
    const app = await startApp(createMemoryStore(entries), miaId);
    let writeCount = 0;
    app.keyValueStore.setFailure((operation) => {
      if (isWrite(operation) && writeCount++ === writeIndex) app.getState().deleteProfile(miaId);
      return false;
    });

    await answerTask(app, miaId);
    await app.getState().retryPendingWrites();

    expect(JSON.stringify(app.keyValueStore.dumpEntries())).not.toContain(miaId);
    expect(listNames(app)).toEqual(['Ben']);
  });
});

test('random failures of any call lose and repeat no task once storage works again', async () => {
  const { entries, miaId, miaTasks } = await seedMiaAndBen(190);
  const burstSizes = fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 4, maxLength: 10 });

  await fc.assert(
    fc.asyncProperty(fc.nat(), burstSizes, async (seed, taskCounts) => {
      const random = createSeededRandom(seed);
      const app = await startApp(createMemoryStore(entries));
      app.keyValueStore.setFailure(() => random() < 0.4);
      await app.getState().selectProfile(miaId);
      const expectedTasks: Task[] = [...miaTasks];
      for (const taskCount of taskCounts) {
        for (let taskIndex = 0; taskIndex < taskCount; taskIndex += 1) {
          const task = createTask(miaId);
          expectedTasks.push(task);
          recordTask(app, task);
          // Lets the writes advance a little, so that the next task arrives among them.
          while (random() < 0.9) await Promise.resolve();
        }
        await app.getState().retryPendingWrites();
      }

      app.keyValueStore.setFailure(null);
      await app.getState().retryPendingWrites();

      const restartedApp = await restartApp(app, miaId);
      expect(await readTaskIds(restartedApp, miaId)).toEqual(listSortedIds(expectedTasks));
      expect(restartedApp.getState().statsByProfileId[miaId]).toMatchObject(
        foldStats(expectedTasks),
      );
    }),
    { seed: 1, numRuns: 60 },
  );
});
