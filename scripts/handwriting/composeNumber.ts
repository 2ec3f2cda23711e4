import type { Stroke } from '../../src/domain/ink/stroke';
import { drawElement, shuffleElements, type RandomSource } from '../../src/domain/random';
import { getBounds } from '../../src/handwriting/polyline';
import { createStrokes } from '../../test/digitShapes';
import type { DigitSample } from './dataset';
import { drawUniform } from './distributions';
import { mapPoints, normaliseInk, translateInk } from './inkTransforms';

/** Lengths are fractions of the digit height. */
export interface LineStyle {
  /** Between the bounding boxes of neighbours, before the slant. Below 0 they overlap. */
  gapRange: [minimum: number, maximum: number];
  maxSizeVariation: number;
  maxSlant: number;
  strayDotCount: number;
}

interface ComposedNumber {
  digits: string;
  /** The strokes of each digit, from left to right. */
  digitStrokes: Stroke[][];
  /** All strokes, with the stray dots, in random order. */
  strokes: Stroke[];
}

const DIGIT_HEIGHT = 100;

/** Writes `digitCount` random samples of one writer side by side. */
export function composeNumber(
  writerSamples: readonly DigitSample[],
  digitCount: number,
  { gapRange, maxSizeVariation, maxSlant, strayDotCount }: LineStyle,
  random: RandomSource,
): ComposedNumber {
  const drawOffset = (maximum: number): number => drawUniform(random, -maximum, maximum);
  const samples = Array.from({ length: digitCount }, () => drawElement(random, writerSamples));
  const slant = drawOffset(maxSlant);
  let left = 0;
  const digitStrokes = samples.map((sample) => {
    const ink = normaliseInk(sample.ink, DIGIT_HEIGHT * (1 + drawOffset(maxSizeVariation)));
    const { width } = getBounds(ink);
    // Narrow digits keep some room even in tight writing: two 1s do not coincide.
    const advance = Math.max(width, 0.3 * DIGIT_HEIGHT);
    const translatedInk = translateInk(ink, left + advance / 2, drawOffset(0.1 * DIGIT_HEIGHT));
    left += advance + DIGIT_HEIGHT * drawUniform(random, ...gapRange);
    return createStrokes(mapPoints(translatedInk, ({ x, y }) => ({ x: x - slant * y, y })));
  });
  const dots = Array.from({ length: strayDotCount }, () => {
    const x = drawUniform(random, -DIGIT_HEIGHT, left + DIGIT_HEIGHT);
    const y = drawOffset(DIGIT_HEIGHT);
    return [
      { x, y },
      { x: x + drawOffset(5), y: y + drawOffset(5) },
    ];
  });
  return {
    digits: samples.map(({ digit }) => digit).join(''),
    digitStrokes,
    strokes: shuffleElements(random, [...digitStrokes.flat(), ...createStrokes(dots)]),
  };
}
