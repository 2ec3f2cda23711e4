import type { Rect, Size } from '../geometry';
import { listPlaceValues, PLACE_VALUES, type PlaceValue } from '../numbers/placeValue';
import { HEADER_HEIGHTS } from './columnHeader';
import type { MaterialCounts } from './materialCounts';
import { getColumnPadding, layOutMaterial, type MaterialLayout } from './materialLayout';

interface SupplyLayout {
  /** The area of the columns; a piece dropped outside it is off the board. */
  dropRect: Rect;
  tiles: { placeValue: PlaceValue; rect: Rect }[];
  bundleRect: Rect;
  clearRect: Rect;
}

const MIN_TILE_SIZE = 48;
const LARGE_TILE_SIZE = 56;
const MIN_HEIGHT_FOR_LARGE_TILES = 300;
const BUNDLE_BUTTON_WIDTH = 60;
const TILE_GAP = 5;
const MAX_UNIT_SIZE = 26;
/** Up to three columns stay wide enough for "4 Zehner"; more need the room for their pieces. */
const NAMED_COLUMN_WIDTH = 76;

function layOutTiles(placeValues: readonly PlaceValue[], rowRect: Rect): SupplyLayout['tiles'] {
  const width = (rowRect.width + TILE_GAP) / placeValues.length - TILE_GAP;
  return placeValues.map((placeValue, index) => ({
    placeValue,
    rect: { ...rowRect, x: index * (width + TILE_GAP), width },
  }));
}

/** The supply is one row, or two that break at the thousands gap where one is too narrow. */
export function layOutSupply(
  size: Size,
  supplyPlaceValues: readonly PlaceValue[],
  hasBundleButton: boolean,
): SupplyLayout {
  const placeValues = [...supplyPlaceValues].sort((first, second) => second - first);
  const height = size.height >= MIN_HEIGHT_FOR_LARGE_TILES ? LARGE_TILE_SIZE : MIN_TILE_SIZE;
  const singleRowWidth =
    placeValues.length * (MIN_TILE_SIZE + TILE_GAP) + BUNDLE_BUTTON_WIDTH + TILE_GAP + height;
  const isWrapped = singleRowWidth > size.width && placeValues.length > 3;
  const lowerY = size.height - height;
  const upperY = isWrapped ? lowerY - TILE_GAP - height : lowerY;

  const clearWidth = isWrapped ? BUNDLE_BUTTON_WIDTH : height;
  const clearRect = { x: size.width - clearWidth, y: lowerY, width: clearWidth, height };
  const bundleX = isWrapped ? clearRect.x : clearRect.x - TILE_GAP - BUNDLE_BUTTON_WIDTH;
  const bundleRect = { x: bundleX, y: upperY, width: BUNDLE_BUTTON_WIDTH, height };
  const rowWidth = (hasBundleButton ? bundleRect.x : clearRect.x) - TILE_GAP;
  const upperRow = isWrapped ? placeValues.slice(0, -3) : [];
  return {
    dropRect: { x: 0, y: 0, width: size.width, height: upperY - TILE_GAP - 1 },
    tiles: [
      ...layOutTiles(upperRow, { x: 0, y: upperY, width: rowWidth, height }),
      ...layOutTiles(placeValues.slice(upperRow.length), {
        x: 0,
        y: lowerY,
        width: rowWidth,
        height,
      }),
    ],
    bundleRect,
    // Without the bundle button above it, the clear button spans both rows.
    clearRect: hasBundleButton
      ? clearRect
      : { ...clearRect, y: upperY, height: size.height - upperY },
  };
}

/** Tens and units always have a column; a higher one appears with its first piece. */
export function layOutColumns(size: Size, counts: MaterialCounts): MaterialLayout {
  const highestPlaceValue = Math.max(1, ...PLACE_VALUES.filter((index) => counts[index] > 0));
  const columnCount = highestPlaceValue + 1;
  const padding = getColumnPadding(size, columnCount);
  return layOutMaterial({
    counts,
    placeValues: listPlaceValues(columnCount),
    size,
    headerHeight: HEADER_HEIGHTS.name - padding / 2,
    padding,
    minColumnWidth: columnCount <= 3 ? NAMED_COLUMN_WIDTH : MIN_TILE_SIZE,
    maxScale: { unitSize: MAX_UNIT_SIZE, isProportional: true },
    isStretched: true,
  });
}
