import { SESSION_TASK_COUNT, type Session, type Task } from './task';

/** The id and the ISO time of an event, which the pure reducers cannot create themselves. */
export interface EventStamp {
  id: string;
  at: string;
}

export function createSession(
  profileId: string,
  mode: Session['mode'],
  stamp: EventStamp,
): Session {
  return { id: stamp.id, profileId, mode, startedAt: stamp.at, endedAt: null, taskIds: [] };
}

/** The last task ends the session, so leaving during its feedback still counts as finished. */
export function addTaskToSession(session: Session, task: Task): Session {
  const taskIds = [...session.taskIds, task.id];
  return { ...session, taskIds, endedAt: taskIds.length < SESSION_TASK_COUNT ? null : task.at };
}

/** The fields that a task takes from its session and from the time at which it was shown. */
export function createTaskIdentity(
  session: Session,
  shownAt: string,
  stamp: EventStamp,
): Pick<Task, 'id' | 'profileId' | 'sessionId' | 'durationMs' | 'at'> {
  // The device clock can be set back during a task.
  const durationMs = Math.max(0, Date.parse(stamp.at) - Date.parse(shownAt));
  return { ...stamp, profileId: session.profileId, sessionId: session.id, durationMs };
}
