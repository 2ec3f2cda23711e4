import type { Point } from '../../src/domain/geometry';
import { drawElement, drawInteger, type RandomSource } from '../../src/domain/random';
import type { Ink } from './dataset';
import { drawNoise, drawUniform } from './distributions';
import { mapPoints } from './inkTransforms';

function rotateInk(ink: Ink, angle: number): Ink {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return mapPoints(ink, ({ x, y }) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine }));
}

function createRandomWalk(random: RandomSource): Ink {
  let point = { x: 0, y: 0 };
  let heading = random() * 2 * Math.PI;
  let curvature = 0;
  const points = Array.from({ length: drawInteger(random, 60, 160) }, () => {
    curvature = 0.8 * curvature + drawNoise(random, 0.35);
    heading += curvature;
    // The pull towards the origin keeps the walk tangled.
    point = { x: 0.96 * point.x + Math.cos(heading), y: 0.96 * point.y + Math.sin(heading) };
    return point;
  });
  return [points];
}

function createZigzag(random: RandomSource): Ink {
  const cornerCount = drawInteger(random, 7, 22);
  const width = drawUniform(random, 0.5, 2);
  const corners = Array.from({ length: cornerCount }, (_, index) => ({
    x: (index / cornerCount) * width + drawNoise(random, 0.04),
    y: (index % 2) + drawNoise(random, 0.1),
  }));
  return rotateInk([corners], random() * Math.PI);
}

/** Coils that advance, or a spiral. Circles that coincide would be a retraced 0. */
function createLoops(random: RandomSource): Ink {
  const turnCount = drawUniform(random, 3, 7);
  const isSpiral = random() < 0.4;
  const advance = isSpiral ? 0 : drawUniform(random, 1.8, 6);
  const pointCount = Math.round(turnCount * 14);
  const points = Array.from({ length: pointCount }, (_, index) => {
    const progress = index / pointCount;
    const angle = progress * turnCount * 2 * Math.PI;
    const radius = isSpiral ? 0.1 + progress : 1;
    return { x: advance * progress + radius * Math.cos(angle), y: radius * Math.sin(angle) };
  });
  return rotateInk([points], random() * Math.PI);
}

function createRandomLines(random: RandomSource): Ink {
  const drawPoint = (): Point => ({ x: random(), y: random() });
  return random() < 0.5
    ? [Array.from({ length: drawInteger(random, 9, 25) }, drawPoint)]
    : Array.from({ length: drawInteger(random, 6, 10) }, () => [drawPoint(), drawPoint()]);
}

export function createScribble(random: RandomSource): Ink {
  return drawElement(random, [createRandomWalk, createZigzag, createLoops, createRandomLines])(
    random,
  );
}
