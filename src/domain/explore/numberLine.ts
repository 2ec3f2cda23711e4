import { clampValue } from '../math';
import type { NumberRange } from '../numbers/numberRange';

interface NumberLineScale {
  start: number;
  end: number;
  majorStep: number;
  minorStep: number;
}

const SMALL_RANGE = 20;
const HUNDRED = 100;
const HUNDRED_THOUSAND = 100_000;

/**
 * The section that holds a number and its reversal. A reversal stays inside its hundred, or its
 * hundred thousand, and differs by at least 9 % of it, so the two markers are always apart.
 */
export function createNumberLineScale(
  values: readonly number[],
  range: NumberRange,
): NumberLineScale {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  if (range === SMALL_RANGE) {
    const end = Math.max(1, Math.ceil(highest / SMALL_RANGE)) * SMALL_RANGE;
    return { start: 0, end, majorStep: 10, minorStep: end <= 2 * SMALL_RANGE ? 1 : 5 };
  }
  const span = highest - lowest < HUNDRED ? HUNDRED : HUNDRED_THOUSAND;
  const start = Math.min(Math.floor(lowest / span) * span, range - span);
  return { start, end: start + span, majorStep: span / 10, minorStep: span / 20 };
}

/** 0 at the start of the line, 1 at its end. */
export function getLineFraction({ start, end }: NumberLineScale, value: number): number {
  return (value - start) / (end - start);
}

export function listTickValues({ start, end, minorStep }: NumberLineScale): number[] {
  const tickCount = (end - start) / minorStep + 1;
  return Array.from({ length: tickCount }, (_, index) => start + index * minorStep);
}

/**
 * The left edges of the markers' labels: each centred on its entry of `markerXs` (one or two),
 * but moved as far as needed to stay apart and inside `lineWidth`.
 */
export function positionMarkerLabels(
  markerXs: readonly number[],
  labelWidth: number,
  lineWidth: number,
): number[] {
  const clampLeft = (left: number, width: number): number => clampValue(left, 0, lineWidth - width);
  const [lowestX, highestX] = [Math.min(...markerXs), Math.max(...markerXs)];
  const lowerLeft = clampLeft(lowestX - labelWidth / 2, labelWidth);
  const upperLeft = clampLeft(highestX - labelWidth / 2, labelWidth);
  if (markerXs.length === 1 || upperLeft - lowerLeft >= labelWidth) {
    return markerXs.map((x) => (x === lowestX ? lowerLeft : upperLeft));
  }
  const pairLeft = clampLeft((lowestX + highestX) / 2 - labelWidth, 2 * labelWidth);
  return markerXs.map((x) => (x === lowestX ? pairLeft : pairLeft + labelWidth));
}
