import { DIGITS } from '../domain/numbers/digitString';
import type { DigitReading } from '../services/digitRecognizer';
import { getMirroredClass, NON_DIGIT_CLASS } from './inkClasses';
import { computeSoftmax } from './network';

// These values are chosen on held-out training writers.
const SOFTMAX_TEMPERATURE = 1.2;
/** The log odds of upright against mirrored writing. */
const MIRROR_PENALTY = 2;
/** A hasty 5 is an S, like a mirrored 2, whereas a hasty 2 rarely resembles a mirrored 5. */
const MIRROR_PENALTY_BY_DIGIT: Partial<Record<number, number>> = { 2: 3.5, 5: 1 };

/** The mean log probability of both views that the ink is `digit`, upright and mirrored. */
function scoreDigit(
  digit: number,
  direct: readonly number[],
  reflected: readonly number[],
): [upright: number, mirrored: number] {
  const averageLogs = (first = 0, second = 0): number => Math.log(first * second) / 2;
  const mirroredClass = getMirroredClass(digit);
  if (mirroredClass === digit) return [averageLogs(direct[digit], reflected[digit]), -Infinity];

  // A plain 1 is upright in both views, so either class of the reflection confirms a 1.
  const anyOne = digit === 1 ? (reflected[1] ?? 0) + (reflected[mirroredClass] ?? 0) : undefined;
  const penalty = MIRROR_PENALTY_BY_DIGIT[digit] ?? MIRROR_PENALTY;
  return [
    averageLogs(direct[digit], anyOne ?? reflected[mirroredClass]),
    averageLogs(direct[mirroredClass], anyOne ?? reflected[digit]) - penalty,
  ];
}

/**
 * Orders the ten digits by confidence. `direct` holds the class probabilities of the ink and
 * `reflected` those of its mirror image, in which a mirrored digit meets the better trained classes.
 */
export function rankDigits(
  direct: readonly number[],
  reflected: readonly number[],
): DigitReading[] {
  const scores = DIGITS.flatMap((digit) => scoreDigit(digit, direct, reflected));
  const shares = computeSoftmax(scores.map((score) => score / SOFTMAX_TEMPERATURE));
  const digitProbability = 1 - (direct[NON_DIGIT_CLASS] ?? 0);
  return DIGITS.map((digit) => {
    const [upright = 0, mirrored = 0] = shares.slice(2 * digit);
    return {
      digit,
      confidence: (upright + mirrored) * digitProbability,
      isMirrored: mirrored > upright,
    };
  }).sort((first, second) => second.confidence - first.confidence);
}
