import type { Stroke } from '../domain/ink/stroke';
import type { DigitReading, DigitRecognizer } from '../services/digitRecognizer';
import { classifyInk } from './classifyInk';
import { NON_DIGIT_CLASS } from './inkClasses';
import { getBounds, getLongerSide, getPolyline } from './polyline';
import { rankDigits } from './rankDigits';
import { removeStrayMarks } from './removeStrayMarks';

/** In layout points. The features ignore size, so the jitter of a tap would pass for a shape. */
const MIN_INK_SIZE = 6;
const MAX_NON_DIGIT_PROBABILITY = 0.5;

function recognizeDigit(strokes: Stroke[]): DigitReading[] {
  const polylines = removeStrayMarks(strokes).map(getPolyline);
  if (getLongerSide(getBounds(polylines)) < MIN_INK_SIZE) return [];
  const direct = classifyInk(polylines);
  if (direct === null || (direct[NON_DIGIT_CLASS] ?? 0) > MAX_NON_DIGIT_PROBABILITY) return [];
  const reflected = classifyInk(
    polylines.map((points) => points.map(({ x, y }) => ({ x: -x, y }))),
  );
  return reflected === null ? [] : rankDigits(direct, reflected).slice(0, 2);
}

export function createDigitRecognizer(): DigitRecognizer {
  return { recognizeDigit };
}
