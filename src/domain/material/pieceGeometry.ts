import { createCentredRect, getCentre, type Rect, type Size } from '../geometry';
import type { PlaceValue } from '../numbers/placeValue';
import { BUNDLE_SIZE } from './materialCounts';

type PieceKind = 'cube' | 'rod' | 'plate' | 'block' | 'card';

const PIECE_KINDS = ['cube', 'rod', 'plate', 'block', 'card', 'card', 'card'] as const;

/** How far the top and the side of a thousand block recede, in cube edges. */
export const BLOCK_DEPTH = 3;

export interface PieceScale {
  /** The edge of a cube. */
  unitSize: number;
  /** False for symbols, which stay countable where true proportions would give tiny cubes. */
  isProportional: boolean;
}

/** Width and height in cube edges. */
type PieceSizes = Record<PieceKind, readonly [number, number]>;

const BLOCK_EDGE = BUNDLE_SIZE + BLOCK_DEPTH;
const PROPORTIONAL_SIZES: PieceSizes = {
  cube: [1, 1],
  rod: [1, BUNDLE_SIZE],
  plate: [BUNDLE_SIZE, BUNDLE_SIZE],
  block: [BLOCK_EDGE, BLOCK_EDGE],
  card: [10, 4],
};
const SYMBOL_SIZES: PieceSizes = {
  cube: [1, 1],
  rod: [0.65, 2.4],
  plate: [2.4, 2.4],
  block: [2.7, 2.7],
  card: [4.9, 1.7],
};
const MAX_CARD_WIDTH = 110;

export function getPieceKind(placeValue: PlaceValue): PieceKind {
  return PIECE_KINDS[placeValue];
}

/** The points per cube edge for `placeValue`. A card stops growing once it is easy to read. */
export function getScaleFactor(placeValue: PlaceValue, scale: PieceScale): number {
  if (getPieceKind(placeValue) !== 'card') return scale.unitSize;
  const [cardWidth] = (scale.isProportional ? PROPORTIONAL_SIZES : SYMBOL_SIZES).card;
  return Math.min(scale.unitSize, MAX_CARD_WIDTH / cardWidth);
}

export function getPieceSize(placeValue: PlaceValue, scale: PieceScale): Size {
  const sizes = scale.isProportional ? PROPORTIONAL_SIZES : SYMBOL_SIZES;
  const [width, height] = sizes[getPieceKind(placeValue)];
  const factor = getScaleFactor(placeValue, scale);
  return { width: width * factor, height: height * factor };
}

/** Where the part at `partIndex` (0 to 9) lies inside the piece of `placeValue` at `rect`. */
export function getPartRect(placeValue: PlaceValue, rect: Rect, partIndex: number): Rect {
  switch (getPieceKind(placeValue)) {
    case 'rod': {
      const step = (rect.height - rect.width) / (BUNDLE_SIZE - 1);
      return { ...rect, y: rect.y + partIndex * step, height: rect.width };
    }
    case 'plate': {
      const width = rect.width / BUNDLE_SIZE;
      return { ...rect, x: rect.x + partIndex * width, width };
    }
    case 'block': {
      const edge = (rect.width * BUNDLE_SIZE) / BLOCK_EDGE;
      const depth = rect.width - edge;
      const offset = (depth * partIndex) / (BUNDLE_SIZE - 1);
      return { x: rect.x + depth - offset, y: rect.y + offset, width: edge, height: edge };
    }
    default:
      return createCentredRect(getCentre(rect), { width: rect.height, height: rect.height });
  }
}
