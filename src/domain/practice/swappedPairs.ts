import { getDigit } from '../numbers/placeValue';
import { listReversiblePairs, type DigitPair } from '../numbers/reversal';

/** The pairs of `target` that the reversal `answer` has swapped, in written order. */
export function listSwappedPairs(target: number, answer: string): DigitPair[] {
  return listReversiblePairs(target)
    .filter(({ units }) => getDigit(Number(answer), units) !== getDigit(target, units))
    .reverse();
}
