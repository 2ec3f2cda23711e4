import { formatISO } from 'date-fns/formatISO';

import { addTaskToClassStats, createClassStats, type ClassStats } from '../practice/classStats';
import { addTaskToHelpStates, createHelpStates, type HelpStates } from '../practice/helpState';
import type { Task } from '../practice/task';
import { addTaskToTotals, createReviewTotals, type ReviewTotals } from '../review/reviewTotals';

export const GESTURE_NAMES = ['write', 'drag', 'long_press'] as const;
export type GestureName = (typeof GESTURE_NAMES)[number];

/** A fixed-size summary of a profile's tasks, so that only the Review reads the history. */
export interface ProfileStats {
  classStats: ClassStats;
  helpStates: HelpStates;
  totals: ReviewTotals;
  /** The tasks on the local `date` (YYYY-MM-DD) of the last task. Read it with `countTodayTasks`. */
  today: { date: string | null; count: number };
  /** ISO timestamp of the last task. */
  lastPracticeAt: string | null;
  seenGestures: GestureName[];
}

export function createProfileStats(): ProfileStats {
  return {
    classStats: createClassStats(),
    helpStates: createHelpStates(),
    totals: createReviewTotals(),
    today: { date: null, count: 0 },
    lastPracticeAt: null,
    seenGestures: [],
  };
}

function formatLocalDate(time: Date): string {
  return formatISO(time, { representation: 'date' });
}

export function countTodayTasks(stats: ProfileStats, now: Date): number {
  return stats.today.date === formatLocalDate(now) ? stats.today.count : 0;
}

export function addTaskToStats(stats: ProfileStats, task: Task): ProfileStats {
  const checkedAt = new Date(task.at);
  return {
    ...stats,
    classStats: addTaskToClassStats(stats.classStats, task),
    helpStates: addTaskToHelpStates(stats.helpStates, task),
    totals: addTaskToTotals(stats.totals, task),
    today: { date: formatLocalDate(checkedAt), count: countTodayTasks(stats, checkedAt) + 1 },
    lastPracticeAt: task.at,
  };
}

export function addSeenGesture(stats: ProfileStats, gesture: GestureName): ProfileStats {
  if (stats.seenGestures.includes(gesture)) return stats;
  return { ...stats, seenGestures: [...stats.seenGestures, gesture] };
}
