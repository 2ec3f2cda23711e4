import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { createRatio, getShare, type Ratio } from './ratio';

const TREND_WEEK_COUNT = 8;

/** One local week from Monday, with its reversals among the tasks that allowed one. */
export interface TrendWeek {
  startMs: number;
  endMs: number;
  reversals: Ratio;
}

export interface TrendTally {
  weeksByStartMs: Map<number, TrendWeek>;
  /** Tasks arrive in order, so remembering the week saves the calendar arithmetic per task. */
  currentWeek: TrendWeek | null;
}

export function createTrendTally(): TrendTally {
  return { weeksByStartMs: new Map(), currentWeek: null };
}

export function getTrendStart(now: Date): Date {
  return addWeeks(startOfISOWeek(now), 1 - TREND_WEEK_COUNT);
}

/** Returns the week that holds `timeMs`, and adds it to `tally` if it is new. */
export function getOrCreateWeek(tally: TrendTally, timeMs: number): TrendWeek {
  const { currentWeek, weeksByStartMs } = tally;
  if (currentWeek && timeMs >= currentWeek.startMs && timeMs < currentWeek.endMs) {
    return currentWeek;
  }
  const startMs = startOfISOWeek(timeMs).getTime();
  const week = weeksByStartMs.get(startMs) ?? {
    startMs,
    endMs: addWeeks(startMs, 1).getTime(),
    reversals: createRatio(),
  };
  weeksByStartMs.set(startMs, week);
  tally.currentWeek = week;
  return week;
}

/** The latest weeks in which a reversal was possible, oldest first. */
export function listTrendWeeks(tally: TrendTally): TrendWeek[] {
  return [...tally.weeksByStartMs.values()]
    .filter((week) => week.reversals.base > 0)
    .sort((first, second) => first.startMs - second.startMs)
    .slice(-TREND_WEEK_COUNT);
}

/** The share that fills the chart. At least a half, so that rare reversals look rare. */
export function getTrendMaximum(weeks: readonly TrendWeek[]): number {
  return Math.max(0.5, ...weeks.map((week) => getShare(week.reversals)));
}
