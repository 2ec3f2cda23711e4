import type { Point, Rect } from '../domain/geometry';

/** Coordinates are fractions of the digit's width and height. */
type UnitPoint = readonly [x: number, y: number];

const ARC_STEP_DEGREES = 12;

/** Angles are in degrees, clockwise from the right. */
function createArc(
  [centreX, centreY]: UnitPoint,
  [radiusX, radiusY]: UnitPoint,
  startAngle: number,
  endAngle: number,
): UnitPoint[] {
  const stepCount = Math.ceil(Math.abs(endAngle - startAngle) / ARC_STEP_DEGREES);
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const angle = ((startAngle + ((endAngle - startAngle) * step) / stepCount) * Math.PI) / 180;
    return [centreX + radiusX * Math.cos(angle), centreY + radiusY * Math.sin(angle)];
  });
}

// prettier-ignore
const DIGIT_SHAPES: readonly (() => UnitPoint[][])[] = [
  () => [createArc([0.5, 0.5], [0.5, 0.5], -90, -450)],
  () => [[[0.15, 0.38], [0.75, 0], [0.75, 1]]],
  () => [[...createArc([0.5, 0.26], [0.45, 0.26], -170, 35), [0, 1], [1, 1]]],
  () => [[...createArc([0.45, 0.24], [0.45, 0.24], -155, 90), ...createArc([0.47, 0.74], [0.53, 0.26], -90, 150)]],
  () => [[[0.42, 0], [0, 0.64], [1, 0.64]], [[0.7, 0.32], [0.7, 1]]],
  () => [[[0.17, 0], ...createArc([0.47, 0.69], [0.53, 0.31], -135, 145)], [[0.17, 0], [0.92, 0]]],
  () => [[...createArc([0.7, 0.68], [0.7, 0.68], -80, -180), ...createArc([0.5, 0.72], [0.5, 0.28], 180, -170)]],
  () => [[[0, 0], [1, 0], [0.32, 1]], [[0.25, 0.52], [0.98, 0.52]]],
  () => [[...createArc([0.5, 0.23], [0.42, 0.23], -20, -270), ...createArc([0.5, 0.73], [0.5, 0.27], -90, 270), ...createArc([0.5, 0.23], [0.42, 0.23], 90, -20)]],
  () => [[...createArc([0.49, 0.26], [0.49, 0.26], -15, -375), ...createArc([0.5, 0.74], [0.5, 0.26], 0, 150)]],
];

/** The strokes of `digit` as German primary schools teach it, scaled to fill `frame`. */
export function createSchoolDigit(digit: number, frame: Rect): Point[][] {
  const createShape = DIGIT_SHAPES[digit];
  if (createShape === undefined) throw new RangeError(`digit must be 0 to 9, got ${digit}`);
  return createShape().map((points) =>
    points.map(([x, y]) => ({ x: frame.x + x * frame.width, y: frame.y + y * frame.height })),
  );
}
