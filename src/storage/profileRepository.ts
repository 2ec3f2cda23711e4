import type { RepeatItem } from '../domain/practice/repeatItems';
import type { Session, Task } from '../domain/practice/task';
import type { Profile } from '../domain/profiles/profile';
import { addTaskToStats, type ProfileStats } from '../domain/profiles/profileStats';
import type { KeyValueStore } from '../services/keyValueStore';
import { createProfileFormat, repeatFormat, statsFormat } from './formats';
import { formatKey } from './keys';
import { createRecordLog, type ReadResult } from './recordLog';
import { runWrites } from './runWrites';
import { sessionSchema, taskSchema } from './schemas';
import { createStoredValue } from './storedValue';

/** Bounds the stats value while the task log cannot be written. */
const MAX_JOURNAL_LENGTH = 100;

/** All keys of one profile. Changes apply in memory at once; `save` writes them. */
export interface ProfileRepository {
  loadProfile(): Promise<unknown>;
  getProfile(): Profile;
  updateProfile(changes: Partial<Omit<Profile, 'id'>>): void;

  loadStats(): Promise<unknown>;
  getStats(): ProfileStats;
  updateStats(change: (stats: ProfileStats) => ProfileStats): void;

  loadRepeatItems(): Promise<unknown>;
  getRepeatItems(): RepeatItem[];
  updateRepeatItems(change: (items: RepeatItem[]) => RepeatItem[]): void;

  /** Adds `tasks` to the history and the stats, and adds or replaces `sessions`. */
  addTasks(tasks: readonly Task[], sessions: readonly Session[]): void;
  readTasks(onPage: (tasks: Task[]) => void, since?: Date): Promise<ReadResult>;

  /** Rejects if any change stays unsaved. Calls must not overlap. */
  save(): Promise<void>;
}

export function createProfileRepository(
  keyValueStore: KeyValueStore,
  profileId: string,
): ProfileRepository {
  const profileValue = createStoredValue(
    keyValueStore,
    formatKey('profile', profileId),
    createProfileFormat(profileId),
  );
  const statsValue = createStoredValue(keyValueStore, formatKey('stats', profileId), statsFormat);
  const repeatValue = createStoredValue(
    keyValueStore,
    formatKey('repeat', profileId),
    repeatFormat,
  );
  const taskLog = createRecordLog(
    keyValueStore,
    formatKey('tasks', profileId),
    taskSchema,
    (task) => task.at,
  );
  const sessionLog = createRecordLog(
    keyValueStore,
    formatKey('sessions', profileId),
    sessionSchema,
    (session) => session.startedAt,
  );
  /** Journal entries that are known to be in the stored task log. */
  const loggedTaskIds = new Set<string>();

  function filterUnloggedTasks(journal: readonly Task[]): Task[] {
    return journal.filter((task) => !loggedTaskIds.has(task.id));
  }

  function addTasks(tasks: readonly Task[], sessions: readonly Session[]): void {
    statsValue.update(({ stats, journal }) => ({
      stats: tasks.reduce(addTaskToStats, stats),
      journal: [...filterUnloggedTasks(journal), ...tasks].slice(-MAX_JOURNAL_LENGTH),
    }));
    taskLog.putRecords(tasks);
    sessionLog.putRecords(sessions);
  }

  async function saveTaskLog(): Promise<void> {
    if (!taskLog.hasUnsavedChanges()) return;
    // The journal may hold tasks of an earlier run that stopped before it wrote the log.
    const unloggedTasks = filterUnloggedTasks(statsValue.getValue().journal);
    taskLog.putRecords(unloggedTasks);
    await taskLog.save();
    for (const task of unloggedTasks) loggedTaskIds.add(task.id);
  }

  async function readTasks(onPage: (tasks: Task[]) => void, since?: Date): Promise<ReadResult> {
    await statsValue.load();
    return taskLog.readRecords(onPage, { since, extraRecords: statsValue.getValue().journal });
  }

  return {
    loadProfile: profileValue.load,
    getProfile: profileValue.getValue,
    updateProfile: (changes) => profileValue.update((profile) => ({ ...profile, ...changes })),

    loadStats: statsValue.load,
    getStats: () => statsValue.getValue().stats,
    updateStats: (change) =>
      statsValue.update((value) => ({ ...value, stats: change(value.stats) })),

    loadRepeatItems: repeatValue.load,
    getRepeatItems: () => repeatValue.getValue().items,
    updateRepeatItems: (change) => repeatValue.update(({ items }) => ({ items: change(items) })),

    addTasks,
    readTasks,

    // The write of the stats commits a task: it stores its counts and, in the journal, the task.
    // The repeat items go before it, so that no stored error lacks its repeat.
    save: () =>
      runWrites([
        profileValue.save,
        repeatValue.save,
        statsValue.save,
        saveTaskLog,
        sessionLog.save,
      ]),
  };
}
