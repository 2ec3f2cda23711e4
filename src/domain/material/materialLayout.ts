import { createCentredRect, type Rect, type Size } from '../geometry';
import { clampValue } from '../math';
import type { PlaceValue } from '../numbers/placeValue';
import { getPieceOffset, listArrangements, type Arrangement } from './arrangement';
import type { MaterialCounts } from './materialCounts';
import { getPieceSize, getScaleFactor, type PieceScale } from './pieceGeometry';

interface LayoutOptions {
  counts: MaterialCounts;
  /** The columns, from left to right. */
  placeValues: readonly PlaceValue[];
  size: Size;
  headerHeight: number;
  padding: number;
  minColumnWidth: number;
  /** The largest scale. A proportional one falls back to symbols where the room is too small. */
  maxScale: PieceScale;
  /** Whether the columns fill the width or stand together in the centre. */
  isStretched: boolean;
}

interface ColumnLayout {
  placeValue: PlaceValue;
  rect: Rect;
  pieceRects: Rect[];
}

export interface MaterialLayout {
  scale: PieceScale;
  columns: ColumnLayout[];
}

type Row = readonly PlaceValue[];

const COLUMN_GAP = 4;
const MIN_UNIT_SIZE = 0.5;
/** Pieces overlap only where separate ones would have a smaller cube edge than this. */
const LEGIBLE_UNIT_SIZE = 7;
const COUNTABLE_UNIT_SIZE = { regular: 4, fannedThousands: 6.5 };
const MAX_SYMBOL_SCALE = { unitSize: 16, isProportional: false };
/** A fan or a second row has to enlarge the pieces by this factor. */
const MIN_GAIN = 1.2;
/** The shares of the width, which keep the borders still while pieces come and go. */
const COLUMN_WEIGHTS = [1, 1.5, 2, 2, 1.2, 1.2, 1.2] as const;
/** Where `minColumnWidth` is too much, a column keeps this share of the mean width. */
const MIN_WIDTH_SHARE = 0.8;
const BISECTION_STEP_COUNT = 8;
const PADDING_RATIO = 0.06;
const MAX_PADDING = 14;

/** Less where columns are small, since their pieces need the room. */
export function getColumnPadding(size: Size, columnCount: number): number {
  const columnEdge = Math.min(size.width / columnCount, size.height);
  return Math.min(columnEdge * PADDING_RATIO, MAX_PADDING);
}

/** The largest value that `isAccepted`, or `minimum` if there is none. */
function findLargestValue(
  minimum: number,
  maximum: number,
  isAccepted: (value: number) => boolean,
): number {
  if (isAccepted(maximum)) return maximum;
  let [low, high] = [minimum, maximum];
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (low + high) / 2;
    if (isAccepted(middle)) low = middle;
    else high = middle;
  }
  return low;
}

function sumWidths(widths: readonly number[]): number {
  return widths.reduce((sum, width) => sum + width + COLUMN_GAP, -COLUMN_GAP);
}

function getRowHeight({ size }: LayoutOptions, rowCount: number): number {
  return (size.height - (rowCount - 1) * COLUMN_GAP) / rowCount;
}

function getContentHeight(options: LayoutOptions, rowCount: number): number {
  return getRowHeight(options, rowCount) - options.headerHeight - 2 * options.padding;
}

interface Fit extends PieceScale {
  rows: readonly Row[];
  allowsFans: boolean;
}

/** The arrangements that are low enough, with their size in points. */
function listFittingArrangements(
  options: LayoutOptions,
  fit: Fit,
  placeValue: PlaceValue,
): Arrangement[] {
  const factor = getScaleFactor(placeValue, fit);
  const maxHeight = getContentHeight(options, fit.rows.length) / factor;
  return listArrangements(placeValue, options.counts[placeValue], fit.isProportional)
    .filter(({ height, pattern }) => height <= maxHeight && (fit.allowsFans || !pattern.isFan))
    .map(({ pattern, width, height }) => ({
      pattern,
      width: width * factor,
      height: height * factor,
    }));
}

/** Infinity for a column whose pieces are too tall in every arrangement. */
function listMinWidths(options: LayoutOptions, fit: Fit, row: Row): number[] {
  const equalWidth = (options.size.width + COLUMN_GAP) / row.length - COLUMN_GAP;
  return row.map((placeValue) => {
    const widths = listFittingArrangements(options, fit, placeValue).map(({ width }) => width);
    return Math.max(
      Math.min(...widths) + 2 * options.padding,
      Math.min(options.minColumnWidth, equalWidth * MIN_WIDTH_SHARE),
    );
  });
}

function fitRows(options: LayoutOptions, rows: readonly Row[], allowsFans: boolean): Fit {
  const { isProportional } = options.maxScale;
  // Room for a rod is always kept, so that the cubes stay the same when the first rod forms.
  const rodLength = getPieceSize(1, { unitSize: 1, isProportional }).height;
  const rodUnitSize = getContentHeight(options, rows.length) / (rodLength + 0.5);
  const maxUnitSize = Math.max(Math.min(options.maxScale.unitSize, rodUnitSize), MIN_UNIT_SIZE);
  const createFit = (unitSize: number): Fit => ({ rows, unitSize, isProportional, allowsFans });
  const isFitting = (unitSize: number): boolean =>
    rows.every(
      (row) => sumWidths(listMinWidths(options, createFit(unitSize), row)) <= options.size.width,
    );
  return createFit(findLargestValue(MIN_UNIT_SIZE, maxUnitSize, isFitting));
}

function fitPieces(options: LayoutOptions, rows: readonly Row[]): Fit {
  const separateFit = fitRows(options, rows, false);
  if (separateFit.unitSize >= LEGIBLE_UNIT_SIZE) return separateFit;
  const fanFit = fitRows(options, rows, true);
  return fanFit.unitSize > separateFit.unitSize * MIN_GAIN ? fanFit : separateFit;
}

/** One row, or two that break at the thousands gap. */
function chooseRows(options: LayoutOptions): Fit {
  const { placeValues } = options;
  const singleRowFit = fitPieces(options, [placeValues]);
  const upperRow = placeValues.filter((placeValue) => placeValue >= 3);
  const lowerRow = placeValues.filter((placeValue) => placeValue < 3);
  if (upperRow.length < 2 || lowerRow.length === 0) return singleRowFit;
  const doubleRowFit = fitPieces(options, [upperRow, lowerRow]);
  const isTooNarrow =
    options.size.width < placeValues.length * options.minColumnWidth * MIN_WIDTH_SHARE;
  const isLarger = doubleRowFit.unitSize > singleRowFit.unitSize * MIN_GAIN;
  return isTooNarrow || isLarger ? doubleRowFit : singleRowFit;
}

/** True proportions, unless they leave the pieces too small to count. */
function chooseFit(options: LayoutOptions): Fit {
  const fit = chooseRows(options);
  const hasThousands = options.placeValues.some((placeValue) => placeValue >= 3);
  const countableSize =
    COUNTABLE_UNIT_SIZE[fit.allowsFans && hasThousands ? 'fannedThousands' : 'regular'];
  const isCountable = fit.unitSize >= Math.min(countableSize, options.maxScale.unitSize);
  if (isCountable || !fit.isProportional) return fit;
  return chooseRows({ ...options, maxScale: MAX_SYMBOL_SCALE });
}

function stretchWidths(row: Row, minWidths: readonly number[], totalWidth: number): number[] {
  const listWidths = (share: number): number[] =>
    row.map((placeValue, index) =>
      Math.max(minWidths[index] ?? 0, COLUMN_WEIGHTS[placeValue] * share),
    );
  const widths = listWidths(
    findLargestValue(0, totalWidth, (share) => sumWidths(listWidths(share)) <= totalWidth),
  );
  const remainder = (totalWidth - sumWidths(widths)) / row.length;
  return widths.map((width) => width + remainder);
}

function layOutRow(options: LayoutOptions, fit: Fit, row: Row, rowIndex: number): ColumnLayout[] {
  const { counts, size, headerHeight, padding, isStretched } = options;
  const minWidths = listMinWidths(options, fit, row);
  if (!minWidths.every(Number.isFinite)) return [];
  const maxWidths = stretchWidths(row, minWidths, size.width);
  const arrangements = row.map((placeValue, index) =>
    listFittingArrangements(options, fit, placeValue).find(
      ({ width }) => width + 2 * padding <= Math.max(maxWidths[index] ?? 0, minWidths[index] ?? 0),
    ),
  );
  const widths = maxWidths.map((maxWidth, index) => {
    const contentWidth = (arrangements[index]?.width ?? 0) + 2 * padding + fit.unitSize;
    return isStretched ? maxWidth : clampValue(contentWidth, options.minColumnWidth, maxWidth);
  });

  const height = getRowHeight(options, fit.rows.length);
  const y = rowIndex * (height + COLUMN_GAP);
  const left = (size.width - sumWidths(widths)) / 2;
  return row.flatMap((placeValue, index) => {
    const arrangement = arrangements[index];
    if (!arrangement) return [];
    const x = left + sumWidths(widths.slice(0, index)) + COLUMN_GAP;
    const width = widths[index] ?? 0;
    const centre = { x: x + width / 2, y: y + (height + headerHeight) / 2 };
    const origin = createCentredRect(centre, arrangement);
    const pieceSize = getPieceSize(placeValue, fit);
    const factor = getScaleFactor(placeValue, fit);
    const pieceRects = Array.from({ length: counts[placeValue] }, (_, pieceIndex) => {
      const offset = getPieceOffset(arrangement.pattern, pieceIndex);
      return { x: origin.x + offset.x * factor, y: origin.y + offset.y * factor, ...pieceSize };
    });
    return { placeValue, rect: { x, y, width, height }, pieceRects };
  });
}

/** Positions every piece, as large as `options.size` allows. */
export function layOutMaterial(options: LayoutOptions): MaterialLayout {
  const fit = chooseFit(options);
  return {
    scale: { unitSize: fit.unitSize, isProportional: fit.isProportional },
    columns: fit.rows.flatMap((row, rowIndex) => layOutRow(options, fit, row, rowIndex)),
  };
}
