import * as fc from 'fast-check';

import { createDigitPaths, createDigitStrokes, createStrokes } from '../../test/digitShapes';
import type { Stroke } from '../domain/ink/stroke';
import { createSeededRandom, shuffleElements } from '../domain/random';
import { groupStrokesByDigit } from './groupStrokesByDigit';

/** Digits are 60 wide and 100 high, so an `advance` below 60 makes them overlap. */
function writeNumber(digits: string, advance = 85): Stroke[][] {
  return [...digits].map((digit, index) => createDigitStrokes(Number(digit), index * advance));
}

function createLine(startX: number, startY: number, endX: number, endY: number): Stroke[] {
  const start = { x: startX, y: startY };
  return createStrokes([[start, { x: endX, y: endY }]]);
}

function expectGroups(strokes: Stroke[], expected: Stroke[][]): void {
  const toSets = (groups: Stroke[][]) => groups.map((group) => new Set(group));
  expect(toSets(groupStrokesByDigit(strokes))).toEqual(toSets(expected));
}

it('finds no digit without ink', () => {
  expect(groupStrokesByDigit([])).toEqual([]);
});

it('groups any number of up to 16 digits, in any stroke order', () => {
  const digitLists = fc.array(fc.nat(9), { minLength: 1, maxLength: 16 });
  fc.assert(
    fc.property(
      digitLists,
      fc.integer({ min: 68, max: 130 }),
      fc.nat(),
      (digits, advance, seed) => {
        const groups = writeNumber(digits.join(''), advance);
        expectGroups(shuffleElements(createSeededRandom(seed), groups.flat()), groups);
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

it('puts a 4 that is written to the left of an earlier 7 first', () => {
  const groups = writeNumber('47');
  expectGroups([...groups].reverse().flat(), groups);
});

it('keeps the writing order within a digit', () => {
  const strokes = createDigitStrokes(4).reverse();
  expect(groupStrokesByDigit(strokes)).toEqual([strokes]);
});

it('gives a late crossbar to its 7', () => {
  const [seven = [], two = []] = writeNumber('72');
  expectGroups([...seven.slice(0, 1), ...two, ...seven.slice(1)], [seven, two]);
});

it('gives a detached top bar that reaches over the next digit to its 5', () => {
  const five = [...createDigitStrokes(5).slice(0, 1), ...createLine(22, -8, 100, -14)];
  const zero = createDigitStrokes(0, 78);
  expectGroups([...five, ...zero], [five, zero]);
});

it('joins the angle and the stem of a 4 that do not touch', () => {
  const angle = createStrokes([
    [
      { x: 10, y: 0 },
      { x: 0, y: 55 },
      { x: 48, y: 55 },
    ],
  ]);
  const four = [...angle, ...createLine(55, 0, 55, 100)];
  expectGroups(four, [four]);
});

it('joins a 1 whose upstroke is a stroke of its own', () => {
  const one = [...createLine(0, 45, 38, 0), ...createLine(40, 0, 40, 100)];
  expectGroups(one, [one]);
});

it('keeps two plain 1s apart', () => {
  const groups = [createLine(0, 0, 0, 100), createLine(28, 0, 28, 100)];
  expectGroups(groups.flat(), groups);
});

it.each(['20', '38', '69', '47', '100'])('separates the overlapping digits of %s', (digits) => {
  const groups = writeNumber(digits, 56);
  expectGroups(groups.flat(), groups);
});

it('separates strongly slanted digits', () => {
  const groups = writeNumber('1751', 72).map((strokes) =>
    createStrokes(strokes.map(({ points }) => points.map(({ x, y }) => ({ x: x - 0.45 * y, y })))),
  );
  expectGroups(groups.flat(), groups);
});

it('keeps a digit of half the height', () => {
  const zero = createStrokes(createDigitPaths(0, { x: 80, y: 50, width: 36, height: 50 }));
  const three = createDigitStrokes(3);
  expectGroups([...three, ...zero], [three, zero]);
});

it.each([
  ['a dot between the digits', createLine(72, 95, 73, 96)],
  ['a tick beside the number', createLine(240, 40, 250, 58)],
  ['the smear of a palm below the line', createLine(150, 190, 195, 210)],
])('leaves out %s', (_, mark) => {
  const groups = writeNumber('36');
  expectGroups([...mark, ...groups.flat()], groups);
});

it('finds no digit in dots alone', () => {
  expect(groupStrokesByDigit([...createLine(0, 0, 0, 0), ...createLine(90, 9, 92, 12)])).toEqual(
    [],
  );
});

it.each([NaN, Infinity, 1e200])('leaves out a stroke at %d', (coordinate) => {
  const groups = writeNumber('47');
  expectGroups([...createLine(coordinate, 0, coordinate, 100), ...groups.flat()], groups);
});

it('keeps a scribble of 10,000 points in one group', () => {
  const random = createSeededRandom(1);
  const points = Array.from({ length: 10_000 }, () => ({ x: 300 * random(), y: 150 * random() }));
  expect(groupStrokesByDigit(createStrokes([points]))).toHaveLength(1);
});

it('puts no stroke of arbitrary ink into two groups', () => {
  const point = fc.record({ x: fc.nat(400), y: fc.nat(200) });
  fc.assert(
    fc.property(fc.array(fc.array(point, { maxLength: 6 }), { maxLength: 10 }), (polylines) => {
      const grouped = groupStrokesByDigit(createStrokes(polylines)).flat();
      expect(new Set(grouped).size).toBe(grouped.length);
    }),
    { seed: 2 },
  );
});
