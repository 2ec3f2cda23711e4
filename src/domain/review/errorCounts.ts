import { DIRECTIONS, type Direction } from '../practice/direction';
import type { ErrorType, PracticeTask } from '../practice/task';
import { countIfPossible } from './pattern';
import type { PossibleErrors } from './possibleErrors';
import { countInRatio, createRatios, sumRatios, type Ratio } from './ratio';

export const WRONG_ANSWER_TYPES = [
  'reversal',
  'teen_ty',
  'zero_misplaced',
  'other',
] as const satisfies readonly ErrorType[];

export type WrongAnswerType = (typeof WRONG_ANSWER_TYPES)[number];

/** Per type: the errors, of the tasks that allowed that type. The base of 'other' is every task. */
export type ErrorCounts = Record<WrongAnswerType, Ratio>;

export type ErrorCountsByDirection = Record<Direction, ErrorCounts>;

export function createErrorCountsByDirection(): ErrorCountsByDirection {
  return Object.fromEntries(
    DIRECTIONS.map((direction) => [direction, createRatios(WRONG_ANSWER_TYPES)]),
  ) as ErrorCountsByDirection;
}

export function countReversal(ratio: Ratio, task: PracticeTask, possible: PossibleErrors): void {
  const isPossible = possible.lowerReversal || possible.thousandsReversal;
  countIfPossible(ratio, isPossible, task.errorType === 'reversal');
}

export function countErrors(
  counts: ErrorCounts,
  task: PracticeTask,
  possible: PossibleErrors,
): void {
  const { errorType } = task;
  const allowsZeroError = possible.addedZero || possible.omittedZero;
  countReversal(counts.reversal, task, possible);
  countIfPossible(counts.teen_ty, possible.teenTy, errorType === 'teen_ty');
  countIfPossible(counts.zero_misplaced, allowsZeroError, errorType === 'zero_misplaced');
  countInRatio(counts.other, errorType === 'other');
}

export function sumErrorCounts(
  countsByDirection: ErrorCountsByDirection,
  directions: readonly Direction[],
): ErrorCounts {
  const sums = createRatios(WRONG_ANSWER_TYPES);
  for (const type of WRONG_ANSWER_TYPES) {
    sums[type] = sumRatios(directions.map((direction) => countsByDirection[direction][type]));
  }
  return sums;
}
