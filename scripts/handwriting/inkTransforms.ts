import { getCentre, type Point } from '../../src/domain/geometry';
import type { RandomSource } from '../../src/domain/random';
import { getBounds, getLongerSide } from '../../src/handwriting/polyline';
import type { Ink } from './dataset';

export function drawUniform(random: RandomSource, minimum: number, maximum: number): number {
  return minimum + random() * (maximum - minimum);
}

/** Bell-shaped around 0 with standard deviation `deviation`, and bounded by three times that. */
export function drawNoise(random: RandomSource, deviation: number): number {
  return (random() + random() + random() - 1.5) * 2 * deviation;
}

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
