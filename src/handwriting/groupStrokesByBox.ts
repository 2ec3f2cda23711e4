import type { Stroke } from '../domain/ink/stroke';
import { getLongerSide, getStrokeBounds } from './polyline';
import { removeStrayMarks } from './removeStrayMarks';

/** In layout points. */
const MIN_DIGIT_SIZE = 12;
/** A box whose ink is this much smaller than the largest digit holds a stray mark. */
const MIN_DIGIT_SIZE_RATIO = 0.25;

/** Returns the strokes of each box that holds more than stray marks, from left to right. */
export function groupStrokesByBox(strokes: readonly Stroke[], boxCount: number): Stroke[][] {
  const groups = Array.from({ length: boxCount }, (_, boxIndex) =>
    removeStrayMarks(strokes.filter(({ digitSlot }) => digitSlot === boxIndex)),
  );
  // Two dots that are far apart are still dots, so the size of a box's ink is its largest stroke.
  const sizes = groups.map((group) =>
    Math.max(0, ...group.map((stroke) => getLongerSide(getStrokeBounds([stroke])))),
  );
  const minSize = Math.max(MIN_DIGIT_SIZE, Math.max(...sizes) * MIN_DIGIT_SIZE_RATIO);
  return groups.filter((_, boxIndex) => (sizes[boxIndex] ?? 0) >= minSize);
}
