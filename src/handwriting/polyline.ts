import type { Point, Rect, Size } from '../domain/geometry';
import type { Stroke } from '../domain/ink/stroke';

export type Polyline = readonly Point[];

/** Leaves out points that are NaN, infinite or so large that a distance to them would overflow. */
export function getPolyline({ points }: Stroke): Polyline {
  return points.filter(({ x, y }) => Math.abs(x) + Math.abs(y) <= Number.MAX_SAFE_INTEGER);
}

export function getBounds(polylines: readonly Polyline[]): Rect {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const polyline of polylines) {
    for (const { x, y } of polyline) {
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      if (y > bottom) bottom = y;
    }
  }
  if (left > right) return { x: 0, y: 0, width: 0, height: 0 };
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getLongerSide({ width, height }: Size): number {
  return Math.max(width, height);
}

export function getDistance(first: Point, second: Point): number {
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/**
 * Returns points `spacing` apart, and the last point. Spacing is measured in a straight line and not
 * along the path, so jitter below `spacing` and the touch sampling rate leave no trace.
 */
export function resamplePolyline(polyline: Polyline, spacing: number): Point[] {
  let previous = polyline[0];
  if (previous === undefined) return [];
  const resampled = [previous];
  for (const point of polyline) {
    let distance = getDistance(previous, point);
    while (distance >= spacing) {
      const fraction = spacing / distance;
      previous = {
        x: previous.x + (point.x - previous.x) * fraction,
        y: previous.y + (point.y - previous.y) * fraction,
      };
      resampled.push(previous);
      distance -= spacing;
    }
  }
  const last = polyline[polyline.length - 1];
  if (last !== undefined && getDistance(previous, last) > 0) resampled.push(last);
  return resampled;
}

export function getLength(polyline: Polyline): number {
  return polyline.reduce(
    (length, point, index) => length + getDistance(polyline[index - 1] ?? point, point),
    0,
  );
}

export function getMinDistance(firstPoints: Polyline, secondPoints: Polyline): number {
  let minSquare = Infinity;
  for (const first of firstPoints) {
    for (const second of secondPoints) {
      const deltaX = second.x - first.x;
      const deltaY = second.y - first.y;
      const square = deltaX * deltaX + deltaY * deltaY;
      if (square < minSquare) minSquare = square;
    }
  }
  return Math.sqrt(minSquare);
}

export function getStrokeBounds(strokes: readonly Stroke[]): Rect {
  return getBounds(strokes.map(getPolyline));
}
