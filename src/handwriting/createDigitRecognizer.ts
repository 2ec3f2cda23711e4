import type { Stroke } from '../domain/ink/stroke';
import type { DigitReading, DigitRecognizer } from '../services/digitRecognizer';
import { classifyInk } from './classifyInk';
import { getBounds, getLongerSide } from './geometry';
import { DIGITS, getMirroredClass, NON_DIGIT_CLASS } from './inkClasses';
import { removeStrayMarks } from './removeStrayMarks';

/** In layout points. The features ignore size, so the jitter of a tap would pass for a shape. */
const MIN_INK_SIZE = 6;
const MAX_NON_DIGIT_PROBABILITY = 0.5;

function createReading(digit: number, probabilities: readonly number[]): DigitReading {
  const mirroredClass = getMirroredClass(digit);
  const upright = probabilities[digit] ?? 0;
  const mirrored = mirroredClass === digit ? 0 : (probabilities[mirroredClass] ?? 0);
  return { digit, confidence: upright + mirrored, isMirrored: mirrored > upright };
}

function recognizeDigit(strokes: Stroke[]): DigitReading[] {
  const polylines = removeStrayMarks(strokes).map(({ points }) => points);
  if (getLongerSide(getBounds(polylines)) < MIN_INK_SIZE) return [];
  const probabilities = classifyInk(polylines);
  if (probabilities === null) return [];
  if ((probabilities[NON_DIGIT_CLASS] ?? 0) > MAX_NON_DIGIT_PROBABILITY) return [];
  return DIGITS.map((digit) => createReading(digit, probabilities))
    .sort((first, second) => second.confidence - first.confidence)
    .slice(0, 2);
}

export function createDigitRecognizer(): DigitRecognizer {
  return { recognizeDigit };
}
