import { getGap } from '../domain/geometry';
import type { Stroke } from '../domain/ink/stroke';
import { getLongerSide, getPolyline, getStrokeBounds } from './polyline';

const MAX_MARK_SIZE_RATIO = 0.3;
const MIN_MARK_GAP_RATIO = 0.2;

/** Removes the strokes of one digit that are both small and far from its large strokes. */
export function removeStrayMarks(strokes: readonly Stroke[]): Stroke[] {
  const measuredStrokes = strokes
    .filter((stroke) => getPolyline(stroke).length > 0)
    .map((stroke) => ({ stroke, bounds: getStrokeBounds([stroke]) }));
  const maxSize = Math.max(...measuredStrokes.map(({ bounds }) => getLongerSide(bounds)));
  const digitBounds = getStrokeBounds(
    measuredStrokes
      .filter(({ bounds }) => getLongerSide(bounds) >= maxSize * MAX_MARK_SIZE_RATIO)
      .map(({ stroke }) => stroke),
  );
  const maxGap = getLongerSide(digitBounds) * MIN_MARK_GAP_RATIO;
  return measuredStrokes
    .filter(({ bounds }) => getGap(bounds, digitBounds) <= maxGap)
    .map(({ stroke }) => stroke);
}
