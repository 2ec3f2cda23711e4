import type { PracticeTask, Task } from '../practice/task';
import { countPatterns, PATTERNS, type PatternRatios } from './pattern';
import { findPossibleErrors, type PossibleErrors } from './possibleErrors';
import { countInRatio, createRatio, createRatios, type Ratio } from './ratio';

/** Fixed-size counters over practice tasks. They are stored, so the overview reads no history. */
export interface ReviewTotals {
  correct: Ratio;
  patterns: PatternRatios;
}

export function createReviewTotals(): ReviewTotals {
  return { correct: createRatio(), patterns: createRatios(PATTERNS) };
}

/** Adds `task` to `totals` in place. */
export function countInTotals(
  totals: ReviewTotals,
  task: PracticeTask,
  possible: PossibleErrors,
): void {
  countInRatio(totals.correct, task.correct);
  countPatterns(totals.patterns, task, possible);
}

/** Returns new totals. A Detective task changes nothing. */
export function addTaskToTotals(totals: ReviewTotals, task: Task): ReviewTotals {
  if (task.direction === null) return totals;
  const nextTotals = { correct: { ...totals.correct }, patterns: { ...totals.patterns } };
  for (const pattern of PATTERNS) nextTotals.patterns[pattern] = { ...totals.patterns[pattern] };
  countInTotals(nextTotals, task, findPossibleErrors(task));
  return nextTotals;
}
