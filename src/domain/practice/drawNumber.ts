import { MAX_NUMBER, type NumberRange } from '../numbers/numberRange';
import { drawElement, drawInteger, drawWeightedElement, type RandomSource } from '../random';
import { computeClassWeight, type ClassStats } from './classStats';
import { classifyNumber, NUMBER_CLASSES, type NumberClass } from './numberClass';

/** A class whose only number in range is the maximum (100, 1000) is left out. */
const CLASSES_BY_RANGE: Record<NumberRange, readonly NumberClass[]> = {
  20: ['single', 'teen', 'decade'],
  100: ['single', 'teen', 'decade', 'two_digit_mixed'],
  1000: ['single', 'teen', 'decade', 'two_digit_mixed', 'with_zero_inner', 'three_digit'],
  [MAX_NUMBER]: NUMBER_CLASSES,
};

const NUMBERS_BELOW_HUNDRED = Array.from({ length: 100 }, (_, index) => index);
const LEADING_DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const MAX_DRAWN_DIGIT_COUNT = 6;
/** Uniform digits would hardly ever give 47 000, and children find such numbers hard. */
const ROUND_NUMBER_PROBABILITY = 1 / 3;

function drawDigits(random: RandomSource, digitCount: number, minDigit: number): string {
  return Array.from({ length: digitCount }, () => drawInteger(random, minDigit, 9)).join('');
}

/** Nonzero digits, sometimes followed by zeros. */
function drawSuffixWithoutInnerZero(random: RandomSource, length: number): string {
  const zeroCount = random() < ROUND_NUMBER_PROBABILITY ? drawInteger(random, 1, length) : 0;
  return drawDigits(random, length - zeroCount, 1).padEnd(length, '0');
}

/** Any digits, with at least one zero directly before a nonzero digit. */
function drawSuffixWithInnerZero(random: RandomSource, length: number): string {
  const zeroIndex = drawInteger(random, 0, length - 2);
  const digitsBefore = drawDigits(random, zeroIndex, 0);
  const digitsAfter = drawDigits(random, length - zeroIndex - 2, 0);
  return `${digitsBefore}0${drawInteger(random, 1, 9)}${digitsAfter}`;
}

function prependLeadingDigits(suffix: string): number[] {
  const numbers = LEADING_DIGITS.map((digit) => Number(`${digit}${suffix}`));
  return `10${suffix}` === String(MAX_NUMBER) ? [...numbers, MAX_NUMBER] : numbers;
}

/**
 * At least two equally likely numbers of `numberClass`: all of them below 100, and from 100 up
 * those that share a random suffix.
 */
export function drawCandidates(
  random: RandomSource,
  numberClass: NumberClass,
  range: NumberRange,
): number[] {
  switch (numberClass) {
    case 'three_digit':
      return prependLeadingDigits(drawSuffixWithoutInnerZero(random, 2));
    case 'large': {
      const digitCount = drawInteger(random, 4, MAX_DRAWN_DIGIT_COUNT);
      return prependLeadingDigits(drawSuffixWithoutInnerZero(random, digitCount - 1));
    }
    case 'with_zero_inner': {
      const digitCount = drawInteger(random, 3, range === MAX_NUMBER ? MAX_DRAWN_DIGIT_COUNT : 3);
      return prependLeadingDigits(drawSuffixWithInnerZero(random, digitCount - 1));
    }
    default: {
      const numbers = NUMBERS_BELOW_HUNDRED.filter(
        (value) => value <= range && classifyNumber(value) === numberClass,
      );
      const isMaximumLeftOut = !CLASSES_BY_RANGE[range].includes(classifyNumber(range));
      return numberClass === 'decade' && isMaximumLeftOut ? [...numbers, range] : numbers;
    }
  }
}

/** Draws a class by its weight, then one of its numbers that is not in `excludedNumbers`. */
export function drawNumber(
  random: RandomSource,
  range: NumberRange,
  classStats: ClassStats,
  excludedNumbers: readonly number[],
): number {
  const numberClass = drawWeightedElement(random, CLASSES_BY_RANGE[range], (candidate) =>
    computeClassWeight(classStats[candidate]),
  );
  const candidates = drawCandidates(random, numberClass, range);
  return drawElement(
    random,
    candidates.filter((value) => !excludedNumbers.includes(value)),
  );
}
