import { getCentre, getGap, type Point, type Rect, type Size } from '../../domain/geometry';
import type { Stroke, StrokePoint } from '../../domain/ink/stroke';
import { getBounds } from '../../handwriting/polyline';

/** Where the stored ink of a box or the line appears on the surface. */
export interface InkTransform extends Point {
  scale: number;
}

/** `inkFrameSize` is the size that `frame` had when the ink was written. */
export function getInkTransform(frame: Rect, inkFrameSize: Size | null): InkTransform {
  const { width, height } = inkFrameSize ?? frame;
  return { ...getCentre(frame), scale: Math.min(frame.width / width, frame.height / height) };
}

export function applyInkTransform({ x, y }: Point, transform: InkTransform): Point {
  return { x: transform.x + x * transform.scale, y: transform.y + y * transform.scale };
}

/** The index of the frame that holds the centre of `points`, or else of the nearest one. */
function findFrameIndex(points: readonly Point[], frames: readonly Rect[]): number {
  const centre = { ...getCentre(getBounds([points])), width: 0, height: 0 };
  const gaps = frames.map((frame) => getGap(centre, frame));
  return gaps.indexOf(Math.min(...gaps));
}

/** Converts `points` on the surface to a stroke that is relative to its frame. */
export function createFrameStroke(
  points: readonly StrokePoint[],
  frames: readonly Rect[],
  inkFrameSize: Size | null,
  hasBoxes: boolean,
): { stroke: Stroke; frameSize: Size } {
  const frameIndex = findFrameIndex(points, frames);
  const frame = frames[frameIndex];
  if (frame === undefined) throw new RangeError('frames must not be empty');
  const { x: centreX, y: centreY, scale } = getInkTransform(frame, inkFrameSize);
  return {
    stroke: {
      points: points.map(({ x, y, t }) => ({
        x: (x - centreX) / scale,
        y: (y - centreY) / scale,
        t,
      })),
      digitSlot: hasBoxes ? frameIndex : null,
    },
    frameSize: { width: frame.width, height: frame.height },
  };
}
