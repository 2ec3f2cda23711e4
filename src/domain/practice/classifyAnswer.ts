import { isDigitString } from '../numbers/digitString';
import { splitNumberWord } from '../numbers/numberWord';
import { getDigit } from '../numbers/placeValue';
import { listReversiblePairs, swapDigitPairs, type DigitPair } from '../numbers/reversal';
import { exchangeTeenTy, listTeenTyPairs } from '../numbers/teenTy';
import type { ErrorType } from './task';

/** An error may affect either group of three digits, or both. */
function listPairSelections(pairs: readonly DigitPair[]): (readonly DigitPair[])[] {
  const singleSelections = pairs.map((pair) => [pair]);
  return pairs.length > 1 ? [...singleSelections, pairs] : singleSelections;
}

function isReversal(target: number, answer: string): boolean {
  return listPairSelections(listReversiblePairs(target)).some(
    (pairs) => swapDigitPairs(target, pairs) === answer,
  );
}

function isTeenTyConfusion(target: number, answer: string): boolean {
  return listPairSelections(listTeenTyPairs(target)).some(
    (pairs) => String(exchangeTeenTy(target, pairs)) === answer,
  );
}

function removeZeros(digits: string): string {
  return digits.replace(/0/g, '');
}

/** The digits of `target` in the order of its word: 3426 gives "3462". */
function formatSpokenDigits(target: number): string {
  // "tausend" repeats the place values of its group, hence the Set.
  const placeValues = new Set(splitNumberWord(target).flatMap((segment) => segment.placeValues));
  return [...placeValues].map((placeValue) => getDigit(target, placeValue)).join('');
}

/** Assumes that `answer` is neither `target` nor its reversal, so its zeros must differ. */
function hasMisplacedZero(target: number, answer: string): boolean {
  const nonzeroDigits = removeZeros(answer);
  return (
    nonzeroDigits === removeZeros(String(target)) ||
    nonzeroDigits === removeZeros(formatSpokenDigits(target))
  );
}

/** `answer` is a digit string with its leading zeros, or word pieces that form no number. */
export function classifyAnswer(target: number, answer: string): ErrorType {
  if (answer === String(target)) return 'none';
  if (!isDigitString(answer)) return 'other';
  if (isReversal(target, answer)) return 'reversal';
  if (isTeenTyConfusion(target, answer)) return 'teen_ty';
  if (hasMisplacedZero(target, answer)) return 'zero_misplaced';
  return 'other';
}
