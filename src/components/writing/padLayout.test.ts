import * as fc from 'fast-check';

import { getGap } from '../../domain/geometry';
import { computePadLayout } from './padLayout';

const SMALL_PHONE = { width: 264, height: 200 };
const PHONE = { width: 334, height: 440 };
const TABLET = { width: 960, height: 420 };

const padSizes = fc.record({
  width: fc.integer({ min: 264, max: 1300 }),
  height: fc.integer({ min: 200, max: 1100 }),
});
const boxCounts = fc.integer({ min: 1, max: 7 });

function listRowLengths(size: typeof PHONE, boxCount: number): number[] {
  const tops = computePadLayout(size, boxCount).frames.map(({ y }) => y);
  return [...new Set(tops)].map((top) => tops.filter((y) => y === top).length);
}

it('keeps every frame and its printed digit on the surface', () => {
  fc.assert(
    fc.property(padSizes, fc.option(boxCounts), (size, boxCount) => {
      const { frames, surface, printHeight } = computePadLayout(size, boxCount);
      expect(surface.height).toBeLessThanOrEqual(size.height);
      for (const { x, y, width, height } of frames) {
        expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
        expect(x + width).toBeLessThanOrEqual(surface.width);
        expect(y + height + printHeight).toBeLessThanOrEqual(surface.height);
      }
    }),
    { seed: 1 },
  );
});

it('leaves a gap between neighbouring boxes', () => {
  fc.assert(
    fc.property(padSizes, boxCounts, (size, boxCount) => {
      const [first, second] = computePadLayout(size, boxCount).frames;
      fc.pre(first !== undefined && second !== undefined);
      expect(getGap(first, second)).toBeGreaterThanOrEqual(4);
    }),
    { seed: 1 },
  );
});

it.each([
  [4, [4]],
  [5, [2, 3]],
  [6, [3, 3]],
  [7, [4, 3]],
])('arranges %i boxes on a phone in rows of %j', (boxCount, expected) => {
  expect(listRowLengths(PHONE, boxCount)).toEqual(expected);
});

it('keeps seven boxes in one row on a tablet', () => {
  expect(listRowLengths(TABLET, 7)).toEqual([7]);
});

it.each([1, 2, 3, 4, 5, 6, 7])('keeps %i boxes 44 points wide on a small phone', (boxCount) => {
  expect(computePadLayout(SMALL_PHONE, boxCount).frames[0]?.width).toBeGreaterThanOrEqual(44);
});

it.each([6, null])('gives the room of absent controls to the ink, with boxCount %s', (boxCount) => {
  expect(computePadLayout(SMALL_PHONE, boxCount, false).surface).toEqual(SMALL_PHONE);
});
