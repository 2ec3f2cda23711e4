import * as fc from 'fast-check';

import type { Rect } from '../geometry';
import { listPlaceValues } from '../numbers/placeValue';
import { layOutColumns, layOutSupply } from './boardLayout';
import { createMaterialCounts, mapPlaceValues, MAX_PIECE_COUNT } from './materialCounts';

const SMALL_BOARD = { width: 272, height: 170 };
const TOLERANCE = 0.01;

function isInside(inner: Rect, outer: Rect): boolean {
  return (
    inner.x >= outer.x - TOLERANCE &&
    inner.y >= outer.y - TOLERANCE &&
    inner.x + inner.width <= outer.x + outer.width + TOLERANCE &&
    inner.y + inner.height <= outer.y + outer.height + TOLERANCE
  );
}

function hasOverlap(rects: readonly Rect[]): boolean {
  return rects.some((first, index) =>
    rects
      .slice(index + 1)
      .some(
        (second) =>
          first.x < second.x + second.width &&
          second.x < first.x + first.width &&
          first.y < second.y + second.height &&
          second.y < first.y + first.height,
      ),
  );
}

describe('layOutColumns', () => {
  test('every piece lies inside its column, and every column inside the board', () => {
    const countsArbitrary = fc
      .array(fc.nat(MAX_PIECE_COUNT), { maxLength: 6 })
      .map((counts) => mapPlaceValues((placeValue) => counts[placeValue] ?? 0));
    const sizeArbitrary = fc.record({
      width: fc.integer({ min: 272, max: 900 }),
      height: fc.integer({ min: 120, max: 500 }),
    });

    fc.assert(
      fc.property(countsArbitrary, sizeArbitrary, (counts, size) => {
        const { columns } = layOutColumns(size, counts);
        const shownCounts = mapPlaceValues(
          (placeValue) =>
            columns.find((column) => column.placeValue === placeValue)?.pieceRects.length ?? 0,
        );
        expect(shownCounts).toEqual(counts);
        for (const { rect, pieceRects } of columns) {
          expect(isInside(rect, { x: 0, y: 0, ...size })).toBe(true);
          expect(pieceRects.filter((pieceRect) => !isInside(pieceRect, rect))).toEqual([]);
        }
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test('cubes, rods and plates keep true proportions', () => {
    const {
      scale: { unitSize },
      columns,
    } = layOutColumns(SMALL_BOARD, createMaterialCounts(111));

    expect(columns.map(({ pieceRects }) => pieceRects[0])).toMatchObject([
      { width: 10 * unitSize, height: 10 * unitSize },
      { width: unitSize, height: 10 * unitSize },
      { width: unitSize, height: unitSize },
    ]);
  });

  test('a wider gap follows the fifth rod', () => {
    const [rods] = layOutColumns(SMALL_BOARD, createMaterialCounts(60)).columns;
    const [fourthX = 0, fifthX = 0, sixthX = 0] = rods?.pieceRects.slice(3).map(({ x }) => x) ?? [];

    expect(sixthX - fifthX).toBeGreaterThan((fifthX - fourthX) * 1.3);
  });

  test('the hundreds column appears at 100', () => {
    expect(layOutColumns(SMALL_BOARD, createMaterialCounts(99)).columns).toHaveLength(2);
    expect(layOutColumns(SMALL_BOARD, createMaterialCounts(100)).columns).toHaveLength(3);
  });

  test('plates overlap only where they would not fit', () => {
    const listPlates = (width: number): Rect[] =>
      layOutColumns({ width, height: 220 }, createMaterialCounts(900)).columns[0]?.pieceRects ?? [];

    expect(hasOverlap(listPlates(272))).toBe(true);
    expect(hasOverlap(listPlates(800))).toBe(false);
  });

  test.each([9999, 727_727])('%i has separate, countable pieces on a 320-point phone', (value) => {
    const { scale, columns } = layOutColumns(SMALL_BOARD, createMaterialCounts(value));

    expect(scale.unitSize).toBeGreaterThan(6);
    expect(hasOverlap(columns.flatMap(({ pieceRects }) => pieceRects))).toBe(false);
  });

  test('29 loose cubes are separate and at least 12 points on a 320-point phone', () => {
    const layout = layOutColumns(SMALL_BOARD, { ...createMaterialCounts(70), 0: 29 });

    expect(layout.scale.unitSize).toBeGreaterThan(12);
    expect(hasOverlap(layout.columns.flatMap(({ pieceRects }) => pieceRects))).toBe(false);
  });
});

describe('layOutSupply', () => {
  test.each([2, 3, 4, 5, 6])(
    '%i supply tiles and both buttons are 48 points and apart',
    (count) => {
      const supply = layOutSupply({ width: 272, height: 230 }, listPlaceValues(count), true);
      const targets = [
        ...supply.tiles.map(({ rect }) => rect),
        supply.bundleRect,
        supply.clearRect,
      ];

      expect(targets.filter(({ width, height }) => Math.min(width, height) < 48)).toEqual([]);
      expect(hasOverlap([supply.dropRect, ...targets])).toBe(false);
    },
  );
});
