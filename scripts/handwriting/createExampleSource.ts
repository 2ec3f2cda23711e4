import { drawElement, type RandomSource } from '../../src/domain/random';
import { getMirroredClass, NON_DIGIT_CLASS } from '../../src/handwriting/inkClasses';
import { getBounds, getDistance, resamplePolyline } from '../../src/handwriting/polyline';
import { isTraced, type Dataset, type DigitSample, type Ink } from './dataset';
import { distortInk } from './distortInk';
import { drawNoise, drawUniform } from './distributions';
import { mirrorInk, normaliseInk, translateInk } from './inkTransforms';
import { createScribble } from './scribbles';

export interface Example {
  ink: Ink;
  classIndex: number;
}

const MIRRORED_SHARE = 0.13;
const LETTER_SHARE = 0.07;
const SCRIBBLE_SHARE = 0.04;
const DIGIT_PAIR_SHARE = 0.04;
const FRAGMENT_SHARE = 0.01;

/** A 1 without an upstroke is its own mirror image. */
function isStraightLine(ink: Ink): boolean {
  const points = normaliseInk(ink).flatMap((polyline) => resamplePolyline(polyline, 0.05));
  const top = points.reduce((first, second) => (second.y < first.y ? second : first));
  const bottom = points.reduce((first, second) => (second.y > first.y ? second : first));
  const getArea = ({ x, y }: typeof top): number =>
    Math.abs((x - top.x) * (bottom.y - top.y) - (y - top.y) * (bottom.x - top.x));
  return points.every((point) => getArea(point) / getDistance(top, bottom) < 0.14);
}

/** The angle that starts a two-stroke 4. Grouping must not take it for a digit of its own. */
function listOpenFourAngles(digits: readonly DigitSample[]): Ink[] {
  return digits.flatMap((sample) => {
    const [first, second, ...rest] = sample.ink;
    if (sample.digit !== 4 || isTraced(sample) || !first || !second || rest.length > 0) return [];
    const [angle, stem] = [getBounds([first]), getBounds([second])];
    const isAngle = angle.width > 1.5 * stem.width && angle.y + angle.height < 215;
    return isAngle && stem.height > 130 ? [[first]] : [];
  });
}

function composeDigitPair(left: Ink, right: Ink, random: RandomSource): Ink {
  const leftInk = normaliseInk(left);
  const rightInk = normaliseInk(right, drawUniform(random, 0.8, 1.25));
  const offset = (getBounds(leftInk).width + getBounds(rightInk).width) / 2;
  const gap = drawUniform(random, -0.12, 0.3);
  return [
    ...leftInk,
    ...translateInk(rightInk, Math.max(offset + gap, 0.35), drawNoise(random, 0.07)),
  ];
}

/** Returns a function that draws an endless series of distorted training examples. */
export function createExampleSource(dataset: Dataset, random: RandomSource): () => Example {
  // The traced source has the German school forms; uji has the most writers and the fewest samples.
  const digits = dataset.digits.flatMap((sample) => {
    const weight = sample.writerId.startsWith('uji') ? 5 : isTraced(sample) ? 2 : 1;
    return Array<DigitSample>(weight).fill(sample);
  });
  const fragments = listOpenFourAngles(dataset.digits);
  const drawDigitInk = (): Ink => drawElement(random, digits).ink;
  const nonDigitSources: [() => Ink, share: number][] = [
    [() => drawElement(random, dataset.nonDigits).ink, LETTER_SHARE],
    [() => createScribble(random), SCRIBBLE_SHARE],
    [() => composeDigitPair(drawDigitInk(), drawDigitInk(), random), DIGIT_PAIR_SHARE],
    [() => drawElement(random, fragments), FRAGMENT_SHARE],
  ];

  function drawUndistortedExample(): Example {
    let remainder = random();
    for (const [drawInk, share] of nonDigitSources) {
      remainder -= share;
      if (remainder < 0) return { ink: drawInk(), classIndex: NON_DIGIT_CLASS };
    }
    const { ink, digit } = drawElement(random, digits);
    if (random() >= MIRRORED_SHARE) return { ink, classIndex: digit };
    const isSymmetric = digit === 1 && isStraightLine(ink);
    return { ink: mirrorInk(ink), classIndex: isSymmetric ? digit : getMirroredClass(digit) };
  }

  return () => {
    const { ink, classIndex } = drawUndistortedExample();
    return { ink: distortInk(ink, random, drawUniform(random, 0.4, 1.3)), classIndex };
  };
}
