import { DIGITS } from '../domain/numbers/digitString';

/** 0 and 8 are their own mirror images. */
const MIRRORABLE_DIGITS = [1, 2, 3, 4, 5, 6, 7, 9];

/** The network's outputs are the ten digits, the eight mirrored digits, and this class. */
export const NON_DIGIT_CLASS = DIGITS.length + MIRRORABLE_DIGITS.length;
export const CLASS_COUNT = NON_DIGIT_CLASS + 1;

/** The class of the mirror image of `digit`; for 0 and 8 that is `digit` itself. */
export function getMirroredClass(digit: number): number {
  const index = MIRRORABLE_DIGITS.indexOf(digit);
  return index < 0 ? digit : DIGITS.length + index;
}
