import { listReversiblePairs, swapDigitPairs } from '../numbers/reversal';
import { exchangeTeenTy, listTeenTyPairs } from '../numbers/teenTy';
import { classifyAnswer } from '../practice/classifyAnswer';

export const TRAP_TYPES = ['reversal', 'teen_ty', 'zero_misplaced'] as const;
export type TrapType = (typeof TRAP_TYPES)[number];

/** A number in digits beside a number in words. */
export interface NumberPair {
  number: number;
  wordNumber: number;
}

/** Null for a matching pair. */
export function findTrapType({ number, wordNumber }: NumberPair): TrapType | null {
  const errorType = classifyAnswer(number, String(wordNumber));
  return errorType === 'none' || errorType === 'other' ? null : errorType;
}

function listZeroInsertions(digits: string): string[] {
  return [...digits].map((_, index) => `${digits.slice(0, index + 1)}0${digits.slice(index + 1)}`);
}

/** `digits` with one zero added, dropped or moved. */
function listZeroVariants(digits: string): string[] {
  const deletions = [...digits].flatMap((digit, index) =>
    digit === '0' ? [digits.slice(0, index) + digits.slice(index + 1)] : [],
  );
  return [...listZeroInsertions(digits), ...deletions, ...deletions.flatMap(listZeroInsertions)];
}

function listVariants(number: number, trapType: TrapType): number[] {
  switch (trapType) {
    case 'reversal':
      return listReversiblePairs(number).map((pair) => Number(swapDigitPairs(number, [pair])));
    case 'teen_ty':
      return listTeenTyPairs(number).map((pair) => exchangeTeenTy(number, [pair]));
    case 'zero_misplaced':
      return listZeroVariants(String(number)).map(Number);
  }
}

/** The numbers up to `maximum` whose word is a trap of `trapType` beside `number`. */
export function listDistractors(number: number, trapType: TrapType, maximum: number): number[] {
  // The classification drops variants of another type: 305 → 350 is a reversal, 40 → 4 is not.
  return [...new Set(listVariants(number, trapType))].filter(
    (wordNumber) => wordNumber <= maximum && findTrapType({ number, wordNumber }) === trapType,
  );
}
