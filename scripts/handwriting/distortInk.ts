import type { Point } from '../../src/domain/geometry';
import { drawElement, drawInteger, type RandomSource } from '../../src/domain/random';
import { resamplePolyline, type Polyline } from '../../src/handwriting/polyline';
import type { Ink } from './dataset';
import { drawNoise, drawUniform } from './distributions';
import { mapPoints, normaliseInk, translateInk } from './inkTransforms';

// All lengths are fractions of the digit's longer side.
const POINT_SPACING = 0.03;
const FULL_TURN = 2 * Math.PI;

type Distortion = (ink: Ink, random: RandomSource, strength: number) => Ink;

function createWave(random: RandomSource, amplitude: number, frequency: number) {
  const phase = random() * FULL_TURN;
  return (position: number): number => amplitude * Math.sin(position * frequency + phase);
}

function createLine(start: Point, angle: number, length: number): Point[] {
  const end = { x: start.x + Math.cos(angle) * length, y: start.y + Math.sin(angle) * length };
  return resamplePolyline([start, end], POINT_SPACING);
}

const applyAffineTransform: Distortion = (ink, random, strength) => {
  const angle = drawNoise(random, 0.13 * strength);
  const shear = drawNoise(random, 0.17 * strength);
  const stretch = Math.exp(drawNoise(random, 0.22 * strength));
  const taper = drawNoise(random, 0.25 * strength);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return mapPoints(ink, ({ x, y }) => {
    const shearedX = x * stretch * (1 + taper * y) + shear * y;
    return { x: shearedX * cosine - y * sine, y: shearedX * sine + y * cosine };
  });
};

const warpSmoothly: Distortion = (ink, random, strength) => {
  const drawWave = (): ((position: number) => number) =>
    createWave(random, drawNoise(random, 0.04 * strength), drawUniform(random, 2, 7));
  const [xByX, xByY, yByX, yByY] = [drawWave(), drawWave(), drawWave(), drawWave()];
  return mapPoints(ink, ({ x, y }) => ({ x: x + xByX(x) + xByY(y), y: y + yByX(x) + yByY(y) }));
};

const offsetStrokes: Distortion = (ink, random, strength) =>
  ink.flatMap((polyline) =>
    translateInk(
      [polyline],
      drawNoise(random, 0.03 * strength),
      drawNoise(random, 0.03 * strength),
    ),
  );

/** Lets the pen drift along a stroke, so that loops stay open or overshoot. */
const addDrift: Distortion = (ink, random, strength) =>
  ink.map((polyline) => {
    const driftX = drawNoise(random, 0.001 * strength);
    const driftY = drawNoise(random, 0.001 * strength);
    const middleIndex = polyline.length / 2;
    return polyline.map(({ x, y }, index) => ({
      x: x + driftX * (index - middleIndex),
      y: y + driftY * (index - middleIndex),
    }));
  });

const addTremor: Distortion = (ink, random, strength) => {
  const drawWave = (): ((position: number) => number) =>
    createWave(random, random() * 0.018 * strength, drawUniform(random, 0.3, 1.6));
  const [waveX, waveY] = [drawWave(), drawWave()];
  const jitter = random() * 0.011 * strength;
  return ink.map((polyline) =>
    polyline.map(({ x, y }, index) => ({
      x: x + waveX(index) + drawNoise(random, jitter),
      y: y + waveY(index) + drawNoise(random, jitter),
    })),
  );
};

const retracePart: Distortion = (ink, random, strength) => {
  const polyline = drawElement(random, ink);
  const length = Math.ceil(polyline.length * Math.min(1, drawUniform(random, 0.2, 1.3)));
  const start = drawInteger(random, 0, polyline.length - length);
  const part = offsetStrokes([polyline.slice(start, start + length)], random, 0.7 * strength);
  return [...ink, ...warpSmoothly(part, random, 0.3 * strength)];
};

const retraceAll: Distortion = (ink, random, strength) => [
  ...ink,
  ...warpSmoothly(ink, random, 0.45 * strength),
];

/** A finger slips as it lands or lifts. */
const addHook: Distortion = (ink, random) => {
  const hookedIndex = drawInteger(random, 0, ink.length - 1);
  return ink.map((polyline, index) => {
    const points = random() < 0.5 ? polyline : [...polyline].reverse();
    const end = points.at(-1);
    if (index !== hookedIndex || end === undefined) return polyline;
    return [...points, ...createLine(end, random() * FULL_TURN, drawUniform(random, 0.03, 0.13))];
  });
};

const addStrayMark: Distortion = (ink, random) => {
  const start = { x: drawUniform(random, -0.7, 0.7), y: drawUniform(random, -0.7, 0.7) };
  return [...ink, createLine(start, random() * FULL_TURN, drawUniform(random, 0.03, 0.14))];
};

/** The touch screen loses the finger for a moment. */
const interruptStroke: Distortion = (ink, random) =>
  ink.flatMap((polyline): Polyline[] => {
    if (polyline.length < 15) return [polyline];
    const index = drawInteger(random, 1, polyline.length - 5);
    return [polyline.slice(0, index), polyline.slice(index + drawInteger(random, 0, 3))];
  });

/** A fast finger on a slow device gives few points. */
const dropPoints: Distortion = (ink, random) => {
  const interval = drawInteger(random, 2, 6);
  return ink.map((polyline) =>
    polyline.filter((_, index) => index % interval === 0 || index === polyline.length - 1),
  );
};

const DISTORTIONS: readonly [Distortion, probability: number][] = [
  [addDrift, 0.4],
  [offsetStrokes, 0.4],
  [addHook, 0.2],
  [retracePart, 0.15],
  [retraceAll, 0.05],
  [interruptStroke, 0.08],
  [warpSmoothly, 0.85],
  [applyAffineTransform, 1],
  [addTremor, 0.5],
  [addStrayMark, 0.06],
  [dropPoints, 0.15],
];

/** Imitates a child's finger. A `strength` of 1 is an unpractised writer. */
export function distortInk(ink: Ink, random: RandomSource, strength: number): Ink {
  return DISTORTIONS.reduce(
    (distorted, [distort, probability]) =>
      random() < probability ? distort(distorted, random, strength) : distorted,
    normaliseInk(ink).map((polyline): Polyline => resamplePolyline(polyline, POINT_SPACING)),
  );
}
