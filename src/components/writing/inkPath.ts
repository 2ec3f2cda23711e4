import type { Point, Size } from '../../domain/geometry';
import { colours } from '../../theme/theme';

export const INK_PATH_PROPS = {
  fill: 'none',
  stroke: colours.text,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export function getInkWidth({ width, height }: Size): number {
  return Math.min(9, Math.max(4, Math.min(width, 0.9 * height) / 20));
}

function formatPoint(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** SVG path data that runs smoothly through the midpoints between `points`. One point is a dot. */
export function createInkPath(points: readonly Point[]): string {
  'worklet';
  let previous = points[0];
  if (previous === undefined) return '';
  let path = `M${formatPoint(previous.x, previous.y)}`;
  for (const point of points.slice(1)) {
    const midpoint = formatPoint((previous.x + point.x) / 2, (previous.y + point.y) / 2);
    path += `Q${formatPoint(previous.x, previous.y)} ${midpoint}`;
    previous = point;
  }
  return `${path}L${formatPoint(previous.x, previous.y)}`;
}
