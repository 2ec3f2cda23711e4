import { getCentre, type Point } from '../../src/domain/geometry';
import { getBounds, getLongerSide } from '../../src/handwriting/polyline';
import type { Ink } from './dataset';

export function mapPoints(ink: Ink, transform: (point: Point) => Point): Ink {
  return ink.map((polyline) => polyline.map(transform));
}

export function translateInk(ink: Ink, deltaX: number, deltaY: number): Ink {
  return mapPoints(ink, ({ x, y }) => ({ x: x + deltaX, y: y + deltaY }));
}

export function mirrorInk(ink: Ink): Ink {
  return mapPoints(ink, ({ x, y }) => ({ x: -x, y }));
}

/** Centres `ink` on the origin and scales its longer side to `size`. */
export function normaliseInk(ink: Ink, size = 1): Ink {
  const bounds = getBounds(ink);
  const centre = getCentre(bounds);
  const scale = size / (getLongerSide(bounds) || 1);
  return mapPoints(ink, ({ x, y }) => ({ x: (x - centre.x) * scale, y: (y - centre.y) * scale }));
}
