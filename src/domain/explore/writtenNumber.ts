import type { Stroke } from '../ink/stroke';
import { countShownPlaceValues, MAX_NUMBER, type NumberRange } from '../numbers/numberRange';

interface SlottedDigit {
  digit: number;
  strokes: readonly Stroke[];
}

/** Six boxes would be too narrow for a finger, so the largest range has the free line (null). */
export function countWritingBoxes(value: number, range: NumberRange): number | null {
  return range === MAX_NUMBER ? null : countShownPlaceValues(value, range);
}

/** A digit counts for the place value of its box, so a 4 alone in the tens box is 40. */
export function getWrittenValue(digits: readonly SlottedDigit[], boxCount: number | null): number {
  return digits.reduce((sum, { digit, strokes }, index) => {
    const position = strokes[0]?.digitSlot ?? index;
    return sum + digit * 10 ** ((boxCount ?? digits.length) - 1 - position);
  }, 0);
}
