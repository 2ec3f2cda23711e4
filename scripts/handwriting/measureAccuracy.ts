import { createSeededRandom, drawElement } from '../../src/domain/random';
import { createDigitRecognizer } from '../../src/handwriting/createDigitRecognizer';
import { groupStrokesByDigit } from '../../src/handwriting/groupStrokesByDigit';
import { MIN_CONFIDENCE } from '../../src/handwriting/inkReading';
import type { DigitReading } from '../../src/services/digitRecognizer';
import { createStrokes } from '../../test/digitShapes';
import { composeNumber, type LineStyle } from './composeNumber';
import type { Dataset, DigitSample, Ink } from './dataset';
import { distortInk } from './distortInk';
import { mirrorInk, normaliseInk } from './inkTransforms';
import { createScribble } from './scribbles';

export interface AccuracyFigure {
  name: string;
  /** One entry per sample: whether it counts towards the figure. */
  outcomes: boolean[];
  minPercent?: number;
  maxPercent?: number;
}

/** Differs from the training seed. */
const SEED = 74;
const NUMBER_COUNT = 3000;
const SCRIBBLE_COUNT = 1000;
const INK_SIZE = 120;

const SPACED_STYLE: LineStyle = {
  gapRange: [0.08, 0.5],
  maxSizeVariation: 0.15,
  maxSlant: 0.1,
  strayDotCount: 0,
};
const CROWDED_STYLE: LineStyle = {
  gapRange: [-0.1, 0.15],
  maxSizeVariation: 0.25,
  maxSlant: 0.3,
  strayDotCount: 2,
};

const recognizer = createDigitRecognizer();

function recognizeInk(ink: Ink): DigitReading[] {
  return recognizer.recognizeDigit(createStrokes(normaliseInk(ink, INK_SIZE)));
}

function readNumbers(
  samples: readonly DigitSample[],
  digitCounts: readonly number[],
  style: LineStyle,
): boolean[] {
  const random = createSeededRandom(SEED);
  return Array.from({ length: NUMBER_COUNT }, () => {
    const { writerId } = drawElement(random, samples);
    const writerSamples = samples.filter((sample) => sample.writerId === writerId);
    const number = composeNumber(writerSamples, drawElement(random, digitCounts), style, random);
    const digits = groupStrokesByDigit(number.strokes).map(
      (strokes) => recognizer.recognizeDigit(strokes)[0]?.digit ?? '?',
    );
    return digits.join('') === number.digits;
  });
}

export function measureAccuracy({ digits, nonDigits }: Dataset): AccuracyFigure[] {
  const random = createSeededRandom(SEED);
  const results = digits.map(({ ink, digit }) => {
    const [first, second] = recognizeInk(ink);
    return { digit, first, second };
  });
  const mirroredResults = digits
    .filter(({ digit }) => digit !== 0 && digit !== 8)
    .map(({ ink, digit }) => ({ digit, first: recognizeInk(mirrorInk(ink))[0] }));
  const scribbles = Array.from({ length: SCRIBBLE_COUNT }, () => createScribble(random));

  return [
    {
      name: 'Top-1',
      outcomes: results.map(({ digit, first }) => first?.digit === digit),
      minPercent: 99,
    },
    {
      name: 'Top-2',
      outcomes: results.map(({ digit, first, second }) =>
        [first?.digit, second?.digit].includes(digit),
      ),
    },
    {
      name: `Wrong with confidence ≥ ${MIN_CONFIDENCE}`,
      outcomes: results.map(
        ({ digit, first }) =>
          !!first && first.digit !== digit && first.confidence >= MIN_CONFIDENCE,
      ),
      maxPercent: 0.5,
    },
    {
      name: 'Asked which digit',
      outcomes: results.map(({ first }) => !!first && first.confidence < MIN_CONFIDENCE),
    },
    { name: 'Digits rejected', outcomes: results.map(({ first }) => !first) },
    {
      name: 'Upright digits flagged as mirrored',
      outcomes: results.map(({ first }) => !!first?.isMirrored),
    },
    {
      name: 'Top-1 with simulated finger distortion',
      outcomes: digits.map(
        ({ ink, digit }) => recognizeInk(distortInk(ink, random, 1))[0]?.digit === digit,
      ),
    },
    {
      name: 'Mirrored digits read (without 0 and 8)',
      outcomes: mirroredResults.map(({ digit, first }) => first?.digit === digit),
      minPercent: 95,
    },
    {
      name: 'Non-digits rejected',
      outcomes: nonDigits.map(({ ink }) => recognizeInk(ink).length === 0),
      minPercent: 95,
    },
    {
      name: 'Synthetic scribbles rejected',
      outcomes: scribbles.map((ink) => recognizeInk(ink).length === 0),
    },
    {
      name: 'Free line, 2 and 3 digits read in full',
      outcomes: readNumbers(digits, [2, 3], SPACED_STYLE),
      minPercent: 97,
    },
    {
      name: 'Free line, 2 and 3 digits, crowded',
      outcomes: readNumbers(digits, [2, 3], CROWDED_STYLE),
    },
    { name: 'Free line, 6 digits', outcomes: readNumbers(digits, [6], SPACED_STYLE) },
  ];
}
