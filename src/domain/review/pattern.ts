import { isMaterialDirection, type Direction } from '../practice/direction';
import type { PracticeTask } from '../practice/task';
import type { PossibleErrors } from './possibleErrors';
import { countInRatio, getShare, type Ratio } from './ratio';

export const PATTERNS = [
  'reversal_dictation',
  'reversal_word',
  'reversal_material',
  'reversal_thousands',
  'teen_ty',
  'zero_added',
  'zero_omitted',
  'units_first',
] as const;

export type Pattern = (typeof PATTERNS)[number];

/** Per pattern: the tasks that show it, of those in which it was possible. */
export type PatternRatios = Record<Pattern, Ratio>;

export const MIN_PATTERN_BASE = 10;
const MIN_PATTERN_COUNT = 3;
const MIN_PATTERN_SHARE = 0.2;
const TWO_NONZERO_DIGITS = /[1-9]0*[1-9]/;

function getReversalPattern(direction: Direction): Pattern {
  if (direction === 'hear_write') return 'reversal_dictation';
  return isMaterialDirection(direction) ? 'reversal_material' : 'reversal_word';
}

/** A task enters the base if the pattern was possible; an occurrence proves that it was. */
export function countIfPossible(ratio: Ratio, isPossible: boolean, isPresent: boolean): void {
  if (isPossible || isPresent) countInRatio(ratio, isPresent);
}

/** The one definition of every pattern. Adds `task` to `ratios` in place. */
export function countPatterns(
  ratios: PatternRatios,
  task: PracticeTask,
  possible: PossibleErrors,
): void {
  const { errorType, number, answer } = task;

  const isReversal = errorType === 'reversal';
  const difference = isReversal ? Number(answer) - number : 0;
  // A swap in the last two digits changes the value by less than 100, one in the thousands by more.
  const isLowerReversal = isReversal && difference % 1000 !== 0;
  const isThousandsReversal = isReversal && Math.abs(difference) > 1000;
  const reversalRatio = ratios[getReversalPattern(task.direction)];
  countIfPossible(reversalRatio, possible.lowerReversal, isLowerReversal);
  countIfPossible(ratios.reversal_thousands, possible.thousandsReversal, isThousandsReversal);

  countIfPossible(ratios.teen_ty, possible.teenTy, errorType === 'teen_ty');

  const isZeroError = errorType === 'zero_misplaced';
  const isZeroAdded = isZeroError && answer.length > String(number).length;
  // The hint is about writing the parts of a dictated number one after another: 20010 for 210.
  if (task.direction === 'hear_write' && TWO_NONZERO_DIGITS.test(String(number))) {
    countIfPossible(ratios.zero_added, possible.addedZero, isZeroAdded);
  }
  countIfPossible(ratios.zero_omitted, possible.omittedZero, isZeroError && !isZeroAdded);

  // Writing 74 for 47 also starts with the units digit, so only correct answers count.
  if (task.correct && task.unitsWrittenFirst !== null) {
    countInRatio(ratios.units_first, task.unitsWrittenFirst || task.unitsBeforeTens === true);
  }
}

/** Whether `ratio` is frequent enough for a hint, whatever the size of its base. */
export function isFrequent(ratio: Ratio): boolean {
  return ratio.count >= MIN_PATTERN_COUNT && getShare(ratio) >= MIN_PATTERN_SHARE;
}

export function isDominant(ratio: Ratio): boolean {
  return ratio.base >= MIN_PATTERN_BASE && isFrequent(ratio);
}
