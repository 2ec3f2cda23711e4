import type { HelpStates } from '../src/domain/practice/helpState';
import type { RepeatItem } from '../src/domain/practice/repeatItems';
import {
  SESSION_TASK_COUNT,
  type DetectiveTask,
  type PracticeTask,
  type Session,
  type Task,
} from '../src/domain/practice/task';
import { AVATAR_COLOURS, type Profile } from '../src/domain/profiles/profile';
import type { GestureName } from '../src/domain/profiles/profileStats';
import type { KeyValueStore } from '../src/services/keyValueStore';
import {
  createProfileCatalog,
  type ProfileCatalog,
  type ProfileDraft,
} from '../src/storage/profileCatalog';

type TaskSeed = Omit<PracticeTask, 'profileId'> | Omit<DetectiveTask, 'profileId'>;

export interface ProfileSeed extends Partial<ProfileDraft> {
  name: string;
  /** Oldest first. The stats and the sessions are derived from them. */
  tasks?: readonly TaskSeed[];
  repeatItems?: readonly Omit<RepeatItem, 'profileId'>[];
  helpStates?: Partial<HelpStates>;
  seenGestures?: readonly GestureName[];
}

function deriveSessions(tasks: readonly Task[]): Session[] {
  const sessions = new Map<string, Session>();
  for (const { id, profileId, sessionId, direction, at } of tasks) {
    const session: Session = sessions.get(sessionId) ?? {
      id: sessionId,
      profileId,
      mode: direction === null ? 'detective' : 'practice',
      startedAt: at,
      endedAt: null,
      taskIds: [],
    };
    session.taskIds.push(id);
    if (session.taskIds.length >= SESSION_TASK_COUNT) session.endedAt = at;
    sessions.set(sessionId, session);
  }
  return [...sessions.values()];
}

async function saveCatalog(catalog: ProfileCatalog): Promise<void> {
  if (!(await catalog.save())) throw new Error('keyValueStore rejected a write of the seeds');
}

async function seedProfile(
  catalog: ProfileCatalog,
  seed: ProfileSeed & ProfileDraft,
): Promise<Profile> {
  const { tasks: taskSeeds = [], repeatItems = [], helpStates, seenGestures = [], ...draft } = seed;
  const repository = catalog.addProfile(draft);
  const profileId = repository.getProfile().id;

  const tasks = taskSeeds.map((task) => ({ ...task, profileId }));
  if (tasks.length > 0) {
    // The last task has a save of its own, which leaves the journal as short as in real use.
    repository.addTasks(tasks.slice(0, -1), deriveSessions(tasks));
    await saveCatalog(catalog);
    repository.addTasks(tasks.slice(-1), []);
  }
  repository.updateRepeatItems(() => repeatItems.map((item) => ({ ...item, profileId })));
  repository.updateStats((stats) => ({
    ...stats,
    helpStates: { ...stats.helpStates, ...helpStates },
    seenGestures: [...seenGestures],
  }));
  await saveCatalog(catalog);
  return repository.getProfile();
}

/** Adds profiles through the app's own storage code, as if the children had practised. */
export async function seedProfiles(
  keyValueStore: KeyValueStore,
  seeds: readonly ProfileSeed[],
): Promise<Profile[]> {
  const catalog = createProfileCatalog(keyValueStore);
  await catalog.load();

  const profiles: Profile[] = [];
  for (const [index, seed] of seeds.entries()) {
    const colour = AVATAR_COLOURS[index % AVATAR_COLOURS.length] ?? AVATAR_COLOURS[0];
    profiles.push(await seedProfile(catalog, { colour, ...seed }));
  }
  return profiles;
}
