import { countDigits, getDigit, type PlaceValue } from './placeValue';

/** The tens and units of one group of three digits. */
export interface DigitPair {
  tens: PlaceValue;
  units: PlaceValue;
}

export const DIGIT_PAIRS: readonly DigitPair[] = [
  { tens: 1, units: 0 },
  { tens: 4, units: 3 },
];

/** The pairs of `value` that have two different written digits, the last pair first. */
export function listReversiblePairs(value: number): DigitPair[] {
  return DIGIT_PAIRS.filter(
    ({ tens, units }) =>
      tens < countDigits(value) && getDigit(value, tens) !== getDigit(value, units),
  );
}

/** Swaps the digits of each pair and keeps the length, so 40 gives "04". */
export function swapDigitPairs(value: number, pairs: readonly DigitPair[]): string {
  const swappedValue = pairs.reduce((sum, { tens, units }) => {
    const digitDifference = getDigit(value, units) - getDigit(value, tens);
    return sum + digitDifference * (10 ** tens - 10 ** units);
  }, value);
  return String(swappedValue).padStart(countDigits(value), '0');
}

/** Swaps the last two digits, or the thousands pair where those are equal; null for 7 or 44. */
export function findReversedDigits(value: number): string | null {
  const [pair] = listReversiblePairs(value);
  return pair ? swapDigitPairs(value, [pair]) : null;
}
