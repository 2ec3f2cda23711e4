import { BUNDLE_SIZE } from '../numbers/material';
import type { PlaceValue } from '../numbers/placeValue';
import { createCentredRect, getCentre, type Rect, type Size } from './geometry';

export type PieceKind = 'cube' | 'rod' | 'plate' | 'block' | 'card';

const PIECE_KINDS = ['cube', 'rod', 'plate', 'block', 'card', 'card', 'card'] as const;

/** How far the top and the side of a thousand block recede, in cube edges. */
export const BLOCK_DEPTH = 3;

/** Below it, cubes and rods give up their true proportions, since they could not be counted. */
const LEGIBLE_THICKNESS = 4.5;
const CARD_ASPECT_RATIO = 2.5;
const CARD_WIDTH_IN_UNITS = 12;
const LEGIBLE_CARD_WIDTH = 44;
const MAX_CARD_WIDTH = 110;

export function getPieceKind(placeValue: PlaceValue): PieceKind {
  return PIECE_KINDS[placeValue];
}

/** `unitCount` cube edges, enlarged up to twofold where that is less than `legibleLength`. */
export function scaleLength(unitSize: number, unitCount: number, legibleLength: number): number {
  const length = unitCount * unitSize;
  return Math.max(length, Math.min(legibleLength, 2 * length));
}

/** `unitSize` is the edge of a cube. */
export function getPieceSize(placeValue: PlaceValue, unitSize: number): Size {
  const edge = BUNDLE_SIZE * unitSize;
  const thickness = scaleLength(unitSize, 1, LEGIBLE_THICKNESS);
  switch (getPieceKind(placeValue)) {
    case 'cube':
      return { width: thickness, height: thickness };
    case 'rod':
      return { width: thickness, height: edge };
    case 'plate':
      return { width: edge, height: edge };
    case 'block':
      return { width: edge + BLOCK_DEPTH * unitSize, height: edge + BLOCK_DEPTH * unitSize };
    case 'card': {
      const legibleWidth = scaleLength(unitSize, CARD_WIDTH_IN_UNITS, LEGIBLE_CARD_WIDTH);
      const width = Math.min(legibleWidth, MAX_CARD_WIDTH);
      return { width, height: width / CARD_ASPECT_RATIO };
    }
  }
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
      const edge = (rect.width * BUNDLE_SIZE) / (BUNDLE_SIZE + BLOCK_DEPTH);
      const depth = rect.width - edge;
      const offset = (depth * partIndex) / (BUNDLE_SIZE - 1);
      return { x: rect.x + depth - offset, y: rect.y + offset, width: edge, height: edge };
    }
    default:
      return createCentredRect(getCentre(rect), { width: rect.height, height: rect.height });
  }
}
