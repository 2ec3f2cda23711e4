import * as fc from 'fast-check';

import { createDigitPaths, createDigitStrokes, createStrokes } from '../../test/digitShapes';
import type { Point } from '../domain/geometry';
import { DIGITS } from '../domain/numbers/digitString';
import { createSeededRandom } from '../domain/random';
import { createDigitRecognizer } from './createDigitRecognizer';
import { MIN_CONFIDENCE } from './inkReading';
import { resamplePolyline, type Polyline } from './polyline';
import encodedLayers from './weights.generated.json';

const recognizer = createDigitRecognizer();
const FRAME = { x: 0, y: 0, width: 60, height: 100 };

function recognizePaths(polylines: readonly Polyline[]) {
  return recognizer.recognizeDigit(createStrokes(polylines));
}

function transformDigit(digit: number, transform: (point: Point) => Point): Point[][] {
  return createDigitPaths(digit, FRAME).map((points) => points.map(transform));
}

function readEveryDigit(createPaths: (digit: number) => Polyline[]) {
  return DIGITS.map((digit) => recognizePaths(createPaths(digit))[0]?.digit);
}

it.each(DIGITS)('reads the school form of %i with confidence', (digit) => {
  const [best] = recognizer.recognizeDigit(createDigitStrokes(digit));
  expect(best).toMatchObject({ digit, isMirrored: false });
  expect(best?.confidence).toBeGreaterThan(MIN_CONFIDENCE);
});

it('returns two different digits, the likelier first', () => {
  const [first, second, ...rest] = recognizer.recognizeDigit(createDigitStrokes(7));
  expect(rest).toEqual([]);
  expect(second?.digit).not.toBe(first?.digit);
  expect(second?.confidence).toBeLessThan(first?.confidence ?? 0);
});

it.each([1, 2, 3, 4, 5, 6, 7, 9])('reads a mirrored %i as that digit and flags it', (digit) => {
  const [best] = recognizePaths(transformDigit(digit, ({ x, y }) => ({ x: -x, y })));
  expect(best).toMatchObject({ digit, isMirrored: true });
});

it('reads a plain vertical line as an upright 1', () => {
  const line = [0, 100].map((y) => ({ x: 0, y }));
  expect(recognizePaths([line])[0]).toMatchObject({ digit: 1, isMirrored: false });
});

it('reads a digit of any size at any position', () => {
  const coordinate = fc.integer({ min: -2000, max: 2000 });
  const height = fc.integer({ min: 16, max: 900 });
  fc.assert(
    fc.property(fc.nat(9), coordinate, coordinate, height, (digit, x, y, size) => {
      const paths = createDigitPaths(digit, { x, y, width: 0.6 * size, height: size });
      expect(recognizePaths(paths)[0]?.digit).toBe(digit);
    }),
    { seed: 1 },
  );
});

it('ignores the order and direction of strokes', () => {
  const reverseDigit = (digit: number) =>
    createDigitPaths(digit, FRAME)
      .map((points) => points.reverse())
      .reverse();
  expect(readEveryDigit(reverseDigit)).toEqual(DIGITS);
});

it.each([-0.25, 0.3])('reads digits with a slant of %f', (slant) => {
  const shearDigit = (digit: number) =>
    transformDigit(digit, ({ x, y }) => ({ x: x - slant * y, y }));
  expect(readEveryDigit(shearDigit)).toEqual(DIGITS);
});

it('reads densely sampled, shaky digits', () => {
  const random = createSeededRandom(2);
  const shakeDigit = (digit: number) =>
    createDigitPaths(digit, FRAME).map((points) =>
      resamplePolyline(points, 0.5).map(({ x, y }) => ({
        x: x + 4 * random(),
        y: y + 4 * random(),
      })),
    );
  expect(readEveryDigit(shakeDigit)).toEqual(DIGITS);
});

it('reads digits that are traced twice', () => {
  const retraceDigit = (digit: number) => [
    ...createDigitPaths(digit, FRAME),
    ...createDigitPaths(digit, { ...FRAME, x: 3, y: 2 }),
  ];
  expect(readEveryDigit(retraceDigit)).toEqual(DIGITS);
});

it('ignores a small mark far from the digit', () => {
  const mark = [200, 215].map((x) => ({ x, y: 180 }));
  expect(readEveryDigit((digit) => [...createDigitPaths(digit, FRAME), mark])).toEqual(DIGITS);
});

it.each<[string, Polyline[]]>([
  ['no strokes', []],
  ['a stroke without points', [[]]],
  ['a single point', [[{ x: 5, y: 5 }]]],
  ['the jitter of a tap', [[0, 3].map((y) => ({ x: 0, y }))]],
  ['a dash', [[0, 90].map((x) => ({ x, y: 0 }))]],
  ['a zigzag', [Array.from({ length: 12 }, (_, index) => ({ x: index * 9, y: (index % 2) * 80 }))]],
  ['two digits', [...createDigitPaths(4, FRAME), ...createDigitPaths(7, { ...FRAME, x: 70 })]],
])('rejects %s', (_, polylines) => {
  expect(recognizePaths(polylines)).toEqual([]);
});

it.each([NaN, Infinity, 1e200])('ignores a point at %d', (x) => {
  const addPoint = (digit: number) =>
    createDigitPaths(digit, FRAME).map((points) => [{ x, y: 0 }, ...points]);
  expect(readEveryDigit(addPoint)).toEqual(DIGITS);
});

it('rejects a scribble of 10,000 points', () => {
  const random = createSeededRandom(3);
  const scribble = Array.from({ length: 10_000 }, () => ({ x: 300 * random(), y: 300 * random() }));
  expect(recognizePaths([scribble])).toEqual([]);
});

it('keeps the weights within 200 KB', () => {
  expect(JSON.stringify(encodedLayers).length).toBeLessThanOrEqual(200_000);
});
