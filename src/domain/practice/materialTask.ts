import { countShownPlaceValues, MAX_NUMBER, type NumberRange } from '../numbers/numberRange';
import { countDigits, listPlaceValues, type PlaceValue } from '../numbers/placeValue';

interface BoardLimits {
  supplyPlaceValues: PlaceValue[];
  maxValue: number;
}

/** The board takes every number with as many digits, so also a reversal above `range`. */
export function getBoardLimits(target: number, range: NumberRange): BoardLimits {
  const digitCount = countShownPlaceValues(target, range);
  return {
    supplyPlaceValues: listPlaceValues(digitCount),
    maxValue: Math.min(MAX_NUMBER, Math.max(range, 10 ** digitCount - 1)),
  };
}

/** Pads to the length of `target`, so that four cubes for 40 are the reversal "04". */
export function formatMaterialAnswer(builtValue: number, target: number): string {
  return String(builtValue).padStart(countDigits(target), '0');
}
