import { DIRECTIONS } from '../practice/direction';
import type { PracticeTask, Task } from '../practice/task';
import { assessTotals, type Assessment } from './assessment';
import { countDetectiveTask, createDetectiveCounts, type DetectiveCounts } from './detectiveCounts';
import {
  countErrors,
  countReversal,
  createErrorCountsByDirection,
  sumErrorCounts,
  type ErrorCounts,
  type ErrorCountsByDirection,
} from './errorCounts';
import {
  countNumber,
  createHundredChart,
  createNumberTally,
  listMissedNumbers,
  type HundredChartCell,
  type MissedNumber,
  type NumberTally,
} from './missedNumbers';
import { findPossibleErrors, type PossibleErrors } from './possibleErrors';
import { countInRatio, createRatio, type Ratio } from './ratio';
import {
  createTrendTally,
  getOrCreateWeek,
  getTrendStart,
  listTrendWeeks,
  type TrendTally,
  type TrendWeek,
} from './reversalTrend';
import { getPeriodStart, type ReviewPeriod } from './reviewPeriod';
import { countInTotals, createReviewTotals, type ReviewTotals } from './reviewTotals';
import { compareWordsWithMaterial, type WordMaterialComparison } from './wordMaterialComparison';

/** The figures that are counted task by task and shown as they are. */
interface ReviewCounts {
  period: ReviewPeriod;
  now: Date;
  totals: ReviewTotals;
  errorsByDirection: ErrorCountsByDirection;
  /** Of all dictation tasks with two or more digits, wrong answers included. */
  unitsFirst: Ratio;
  /** Of all dictation tasks with three or more digits. */
  unitsBeforeTens: Ratio;
  detective: DetectiveCounts;
}

/** The accumulator of the fold. It is changed in place, since a history has up to 50,000 tasks. */
interface ReviewTally {
  /** The oldest time that any figure needs; undefined for all time. */
  since: Date | undefined;
  counts: ReviewCounts;
  numbers: NumberTally;
  trend: TrendTally;
}

export interface Review extends ReviewCounts {
  /** Practice and Detective tasks in the period. */
  taskCount: number;
  assessment: Assessment;
  errorsByType: ErrorCounts;
  missedNumbers: MissedNumber[];
  hundredChart: HundredChartCell[];
  /** Reaches back before a short period, which alone would show no trend. */
  trend: TrendWeek[];
  comparison: WordMaterialComparison;
}

export function createReviewTally(period: ReviewPeriod, now: Date): ReviewTally {
  return {
    since: period === 'all' ? undefined : getTrendStart(now),
    counts: {
      period,
      now,
      totals: createReviewTotals(),
      errorsByDirection: createErrorCountsByDirection(),
      unitsFirst: createRatio(),
      unitsBeforeTens: createRatio(),
      detective: createDetectiveCounts(),
    },
    numbers: createNumberTally(),
    trend: createTrendTally(),
  };
}

function countPracticeTask(tally: ReviewTally, task: PracticeTask, possible: PossibleErrors): void {
  const { counts } = tally;
  countInTotals(counts.totals, task, possible);
  countErrors(counts.errorsByDirection[task.direction], task, possible);
  countNumber(tally.numbers, task);
  if (task.unitsWrittenFirst !== null) countInRatio(counts.unitsFirst, task.unitsWrittenFirst);
  if (task.unitsBeforeTens !== null) countInRatio(counts.unitsBeforeTens, task.unitsBeforeTens);
}

/** Adds one page of tasks to `tally` in place. Pages may arrive in any order. */
export function addTasksToTally(tally: ReviewTally, tasks: readonly Task[]): void {
  const sinceMs = tally.since?.getTime() ?? -Infinity;
  const periodStartMs = getPeriodStart(tally.counts.period, tally.counts.now)?.getTime() ?? sinceMs;

  for (const task of tasks) {
    const timeMs = Date.parse(task.at);
    if (timeMs < sinceMs) continue;
    const isInPeriod = timeMs >= periodStartMs;
    if (task.direction === null) {
      if (isInPeriod) countDetectiveTask(tally.counts.detective, task);
      continue;
    }
    const possible = findPossibleErrors(task);
    countReversal(getOrCreateWeek(tally.trend, timeMs).reversals, task, possible);
    if (isInPeriod) countPracticeTask(tally, task, possible);
  }
}

export function createReview({ counts, numbers, trend }: ReviewTally): Review {
  const { totals, errorsByDirection, detective } = counts;
  return {
    ...counts,
    taskCount: totals.correct.base + detective.correct.base,
    assessment: assessTotals(totals),
    errorsByType: sumErrorCounts(errorsByDirection, DIRECTIONS),
    missedNumbers: listMissedNumbers(numbers),
    hundredChart: createHundredChart(numbers),
    trend: listTrendWeeks(trend),
    comparison: compareWordsWithMaterial(errorsByDirection, totals.patterns),
  };
}
