import type { Point, Rect } from '../src/domain/geometry';
import type { Stroke } from '../src/domain/ink/stroke';
import { resamplePolyline, type Polyline } from '../src/handwriting/polyline';
import { createSchoolDigit } from '../src/handwriting/schoolDigits';

const POINTS_PER_HEIGHT = 14;
const SAMPLING_INTERVAL_MS = 16;

/** The polylines of a school digit that fills `frame`, sampled like a quick finger. */
export function createDigitPaths(digit: number, frame: Rect): Point[][] {
  return createSchoolDigit(digit, frame).map((points) =>
    resamplePolyline(points, frame.height / POINTS_PER_HEIGHT),
  );
}

/** A child's digit in the middle of `box`. */
function getBoxDigitFrame(box: Rect): Rect {
  const height = Math.min(0.62 * box.height, 1.1 * box.width);
  const width = 0.55 * height;
  return {
    x: box.x + (box.width - width) / 2,
    y: box.y + (box.height - height) / 2,
    width,
    height,
  };
}

/** The digit at `index` of `digitCount` digits that are centred on `line`. */
function getLineDigitFrame(line: Rect, index: number, digitCount: number): Rect {
  const advance = Math.min((0.9 * line.width) / digitCount, 0.45 * line.height);
  const x = line.x + (line.width - advance * digitCount) / 2 + advance * index;
  return getBoxDigitFrame({ x, y: line.y, width: advance, height: line.height });
}

export function createStrokes(
  polylines: readonly Polyline[],
  digitSlot: number | null = null,
): Stroke[] {
  return polylines.map((polyline) => ({
    points: polyline.map(({ x, y }, index) => ({ x, y, t: index * SAMPLING_INTERVAL_MS })),
    digitSlot,
  }));
}

/** A digit of 60 by 100 points whose left edge is at `x`. */
export function createDigitStrokes(
  digit: number,
  x = 0,
  digitSlot: number | null = null,
): Stroke[] {
  return createStrokes(createDigitPaths(digit, { x, y: 0, width: 60, height: 100 }), digitSlot);
}

/**
 * The polylines of each digit of `digits` on a pad with `frames`. In boxes a space leaves one empty.
 * One frame with several digits is the free line.
 */
export function createPadPaths(digits: string, frames: readonly Rect[]): Point[][][] {
  return [...digits].map((character, index) => {
    if (character === ' ') return [];
    const frame = frames.length === 1 ? frames[0] : frames[index];
    if (frame === undefined) {
      throw new RangeError(`digits "${digits}" do not fit ${frames.length} boxes`);
    }
    const isLine = frames.length === 1 && (digits.length > 1 || frame.width > frame.height);
    const digitFrame = isLine
      ? getLineDigitFrame(frame, index, digits.length)
      : getBoxDigitFrame(frame);
    return createDigitPaths(Number(character), digitFrame);
  });
}
