import { getDigit } from './placeValue';
import { DIGIT_PAIRS, type DigitPair } from './reversal';

/** 13 and 30 are the smallest words that differ only in their ending. */
const MIN_STEM_DIGIT = 3;

/** What exchanging -zehn and -zig in `pair` adds to `value`; 0 where the pair has neither. */
function computeTeenTyOffset(value: number, { tens, units }: DigitPair): number {
  const tensDigit = getDigit(value, tens);
  const unitsDigit = getDigit(value, units);
  const pairValue = tensDigit * 10 + unitsDigit;
  if (tensDigit === 1 && unitsDigit >= MIN_STEM_DIGIT) {
    return (unitsDigit * 10 - pairValue) * 10 ** units;
  }
  if (unitsDigit === 0 && tensDigit >= MIN_STEM_DIGIT) {
    return (10 + tensDigit - pairValue) * 10 ** units;
  }
  return 0;
}

/** The pairs of `value` that read 13…19 or 30…90, the last pair first. */
export function listTeenTyPairs(value: number): DigitPair[] {
  return DIGIT_PAIRS.filter((pair) => computeTeenTyOffset(value, pair) !== 0);
}

/** Exchanges -zehn and -zig in each of `pairs`, so 314 gives 340. */
export function exchangeTeenTy(value: number, pairs: readonly DigitPair[]): number {
  return pairs.reduce((sum, pair) => sum + computeTeenTyOffset(value, pair), value);
}
