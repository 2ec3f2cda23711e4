import { seedProfiles } from '../../dev/seedProfiles';
import type { PracticeTask, Task } from '../../src/domain/practice/task';
import {
  addTaskToStats,
  createProfileStats,
  type ProfileStats,
} from '../../src/domain/profiles/profileStats';
import { createId } from '../../src/storage/createId';
import {
  createProfileStore,
  type ProfileState,
  type ProfileStore,
} from '../../src/stores/profileStore';
import { createMemoryStore, type MemoryStore } from '../createMemoryStore';
import { createPracticeTask } from '../practiceFixtures';

export type Entries = Record<string, string>;

/** One run of the app, without its screens. */
export interface AppRun {
  keyValueStore: MemoryStore;
  profileStore: ProfileStore;
  getState(): ProfileState;
}

/** A dictation of 47, answered with 74, with an id of its own. */
export function createTask(profileId: string): PracticeTask {
  return createPracticeTask({
    id: createId(),
    profileId,
    answer: '74',
    correct: false,
    errorType: 'reversal',
  });
}

function createTasks(profileId: string, taskCount: number): PracticeTask[] {
  return Array.from({ length: taskCount }, () => createTask(profileId));
}

/** Stored data of Mia with `taskCount` tasks, and of Ben, whom no test is meant to touch. */
export async function seedMiaAndBen(taskCount: number) {
  const keyValueStore = createMemoryStore();
  const tasks = createTasks('', taskCount);
  const [mia, ben] = await seedProfiles(keyValueStore, [
    {
      name: 'Mia',
      range: 1000,
      tasks,
      repeatItems: [{ number: 63, direction: 'build_material', dueAfterTasks: 2 }],
      seenGestures: ['write'],
    },
    { name: 'Ben', tasks: createTasks('', 3) },
  ]);
  if (!mia || !ben) throw new Error('Expected two seeded profiles');
  return {
    entries: keyValueStore.dumpEntries(),
    miaId: mia.id,
    benId: ben.id,
    miaTasks: tasks.map((task): Task => ({ ...task, profileId: mia.id })),
  };
}

/** Launches the app, waits for the writes of the launch, and selects `profileId`. */
export async function startApp(keyValueStore: MemoryStore, profileId?: string): Promise<AppRun> {
  const profileStore = createProfileStore(keyValueStore);
  await profileStore.getState().loadProfiles();
  await profileStore.getState().retryPendingWrites();
  if (profileId) await profileStore.getState().selectProfile(profileId);
  return { keyValueStore, profileStore, getState: profileStore.getState };
}

/** Launches the app again on what `app` has stored so far, without injected failures. */
export function restartApp(app: AppRun, profileId?: string): Promise<AppRun> {
  return startApp(createMemoryStore(app.keyValueStore.dumpEntries()), profileId);
}

/** Records `task` in a session of its own and leaves the writes running. */
export function recordTask(app: AppRun, task: Task): void {
  const { id, profileId, at } = task;
  app
    .getState()
    .recordTask(
      task,
      { id: `s-${id}`, profileId, mode: 'practice', startedAt: at, endedAt: null, taskIds: [id] },
      (items) => items,
    );
}

/** Records a new task and waits until its writes have succeeded or failed. */
export async function answerTask(app: AppRun, profileId: string): Promise<Task> {
  const task = createTask(profileId);
  recordTask(app, task);
  await app.getState().retryPendingWrites();
  return task;
}

export function listSortedIds(tasks: readonly Task[]): string[] {
  return tasks.map(({ id }) => id).sort();
}

/** The ids of the whole history, sorted. A task that is delivered twice appears twice. */
export async function readTaskIds(app: AppRun, profileId: string): Promise<string[]> {
  const tasks: Task[] = [];
  await app.getState().readTasks(profileId, (page) => tasks.push(...page));
  return listSortedIds(tasks);
}

export function listNames(app: AppRun): string[] {
  return app.getState().profiles.map(({ name }) => name);
}

export function foldStats(tasks: readonly Task[]): Omit<ProfileStats, 'seenGestures'> {
  const { seenGestures, ...stats } = tasks.reduce(addTaskToStats, createProfileStats());
  return stats;
}

/** The entries whose key contains `text`. */
export function filterEntries(entries: Entries, text: string): Entries {
  return Object.fromEntries(Object.entries(entries).filter(([key]) => key.includes(text)));
}
