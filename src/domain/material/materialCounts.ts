import { sumValues } from '../math';
import { getDigit, PLACE_VALUES, type PlaceValue } from '../numbers/placeValue';

/** The number of pieces per place value. A count above 9 means loose pieces. */
export type MaterialCounts = Readonly<Record<PlaceValue, number>>;

export const BUNDLE_SIZE = 10;
export const MAX_PIECE_COUNT = 29;

export function mapPlaceValues(getCount: (placeValue: PlaceValue) => number): MaterialCounts {
  return {
    0: getCount(0),
    1: getCount(1),
    2: getCount(2),
    3: getCount(3),
    4: getCount(4),
    5: getCount(5),
    6: getCount(6),
  };
}

/** The fully bundled material for `value`. */
export function createMaterialCounts(value: number): MaterialCounts {
  return mapPlaceValues((placeValue) => getDigit(value, placeValue));
}

export function getMaterialValue(counts: MaterialCounts): number {
  return sumValues(PLACE_VALUES.map((placeValue) => counts[placeValue] * 10 ** placeValue));
}

export function areCountsEqual(first: MaterialCounts, second: MaterialCounts): boolean {
  return PLACE_VALUES.every((placeValue) => first[placeValue] === second[placeValue]);
}

export function hasLoosePieces(counts: MaterialCounts): boolean {
  return PLACE_VALUES.some((placeValue) => counts[placeValue] >= BUNDLE_SIZE);
}

export function bundlePieces(counts: MaterialCounts): MaterialCounts {
  return createMaterialCounts(getMaterialValue(counts));
}

/** Adds one piece and bundles every ten. Null if the value would exceed `maxValue`. */
export function addPiece(
  counts: MaterialCounts,
  placeValue: PlaceValue,
  maxValue: number,
): MaterialCounts | null {
  const value = getMaterialValue(counts) + 10 ** placeValue;
  return value > maxValue ? null : createMaterialCounts(value);
}

/** Null if there is no such piece. */
export function removePiece(counts: MaterialCounts, placeValue: PlaceValue): MaterialCounts | null {
  return counts[placeValue] === 0 ? null : { ...counts, [placeValue]: counts[placeValue] - 1 };
}

/** Exchanges one piece for ten loose ones. Null for a cube, or above `MAX_PIECE_COUNT` pieces. */
export function splitPiece(counts: MaterialCounts, placeValue: PlaceValue): MaterialCounts | null {
  const lowerPlaceValue = PLACE_VALUES[placeValue - 1];
  const remainingCounts = removePiece(counts, placeValue);
  if (lowerPlaceValue === undefined || !remainingCounts) return null;
  const looseCount = counts[lowerPlaceValue] + BUNDLE_SIZE;
  return looseCount > MAX_PIECE_COUNT
    ? null
    : { ...remainingCounts, [lowerPlaceValue]: looseCount };
}
