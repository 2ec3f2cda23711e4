import type { PlaceValue } from '../numbers/placeValue';
import type { MaterialCounts } from './materialCounts';

const PIECE_NAMES = [
  { singular: 'Einerwürfel', plural: 'Einerwürfel' },
  { singular: 'Zehnerstange', plural: 'Zehnerstangen' },
  { singular: 'Hunderterplatte', plural: 'Hunderterplatten' },
  { singular: 'Tausenderwürfel', plural: 'Tausenderwürfel' },
  { singular: 'Zehntausenderkarte', plural: 'Zehntausenderkarten' },
  { singular: 'Hunderttausenderkarte', plural: 'Hunderttausenderkarten' },
  { singular: 'Millionenkarte', plural: 'Millionenkarten' },
] as const;

export function getPieceName(placeValue: PlaceValue): string {
  return PIECE_NAMES[placeValue].singular;
}

/** "1 Zehnerstange", "4 Zehnerstangen". */
export function describePieces(placeValue: PlaceValue, count: number): string {
  return `${count} ${PIECE_NAMES[placeValue][count === 1 ? 'singular' : 'plural']}`;
}

export function describeMaterial(
  counts: MaterialCounts,
  placeValues: readonly PlaceValue[],
): string {
  if (placeValues.length === 0) return 'Kein Material';
  return placeValues.map((placeValue) => describePieces(placeValue, counts[placeValue])).join(', ');
}
