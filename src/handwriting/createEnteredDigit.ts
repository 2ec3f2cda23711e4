import type { Rect, Size } from '../domain/geometry';
import type { Stroke } from '../domain/ink/stroke';
import { getStrokeBounds } from './polyline';
import { createSchoolDigit } from './schoolDigits';

const VISIBLE_LINE_DIGIT_COUNT = 10;

function getBoxFrame(frameSize: Size): Rect {
  const height = Math.min(0.6 * frameSize.height, frameSize.width);
  const width = 0.6 * height;
  return { x: -width / 2, y: -height / 2, width, height };
}

function getNextLineFrame(frameSize: Size, strokes: readonly Stroke[]): Rect {
  const advance = frameSize.width / VISIBLE_LINE_DIGIT_COUNT;
  const bounds = getStrokeBounds(strokes);
  const inkRight = strokes.length > 0 ? bounds.x + bounds.width : -frameSize.width / 2;
  return { x: inkRight + 0.5 * advance, y: -advance / 2, width: 0.5 * advance, height: advance };
}

/**
 * Creates ink for a digit that was chosen with a screen reader: in the box `digitSlot`, or to the
 * right of `strokes` on the free line. With ink of its own it needs no special case later on.
 */
export function createEnteredDigit(
  digit: number,
  digitSlot: number | null,
  frameSize: Size,
  strokes: readonly Stroke[],
): Stroke[] {
  const frame = digitSlot === null ? getNextLineFrame(frameSize, strokes) : getBoxFrame(frameSize);
  return createSchoolDigit(digit, frame).map((points) => ({
    points: points.map((point) => ({ ...point, t: 0 })),
    digitSlot,
  }));
}
