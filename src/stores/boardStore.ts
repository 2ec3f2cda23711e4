import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Rect } from '../domain/geometry';
import {
  addScenePieces,
  advanceScene,
  countScenePieces,
  createScene,
  matchScene,
  removeScenePiece,
  splitScenePiece,
  type BoardScene,
  type PositionedPiece,
} from '../domain/material/boardScene';
import {
  addPiece,
  areCountsEqual,
  bundlePieces,
  hasLoosePieces,
  removePiece,
  splitPiece,
  type MaterialCounts,
} from '../domain/material/materialCounts';
import type { PlaceValue } from '../domain/numbers/placeValue';

/** An action that returns false has changed nothing. */
export interface BoardState {
  /** Changes at once; `scene` follows a bundling step by step. */
  counts: MaterialCounts;
  scene: BoardScene;
  /** Whether "Bündeln", not an added piece, started the latest bundling. */
  isBundlingRequested: boolean;
  showCounts: (counts: MaterialCounts) => void;
  advanceScene: () => void;
  addPiece: (placeValue: PlaceValue, origin: Rect, maxValue: number) => boolean;
  removePiece: (pieceId: number) => boolean;
  splitPiece: (piece: PositionedPiece) => boolean;
  bundlePieces: () => void;
}

export type BoardStore = StoreApi<BoardState>;

export function isBundling({ scene, counts }: BoardState): boolean {
  return !areCountsEqual(countScenePieces(scene), counts);
}

/** The button stays until its pieces have joined, or a double tap would hit the supply below it. */
export function hasBundleButton({ counts, scene, isBundlingRequested }: BoardState): boolean {
  return hasLoosePieces(counts) || (isBundlingRequested && scene.merge !== null);
}

/**
 * The pieces of one board. Gestures end in any order and between renders, so they act on this
 * store and name their piece by id, never on the props of the render that they started in.
 */
export function createBoardStore(initialCounts: MaterialCounts): BoardStore {
  return createStore<BoardState>((set, get) => ({
    counts: initialCounts,
    scene: createScene(initialCounts),
    isBundlingRequested: false,

    showCounts: (counts) => {
      if (!areCountsEqual(counts, get().counts)) {
        set({ counts, scene: matchScene(get().scene, counts) });
      }
    },

    advanceScene: () => set(({ scene, counts }) => ({ scene: advanceScene(scene, counts) })),

    addPiece: (placeValue, origin, maxValue) => {
      const counts = addPiece(get().counts, placeValue, maxValue);
      if (!counts) return false;
      const scene = addScenePieces(get().scene, placeValue, [{ kind: 'slide', origin }]);
      set({ counts, scene, isBundlingRequested: false });
      return true;
    },

    removePiece: (pieceId) => {
      const { scene } = get();
      const piece = scene.pieces.find(({ id }) => id === pieceId);
      const counts = piece && removePiece(countScenePieces(scene), piece.placeValue);
      if (!counts) return false;
      set({
        counts: isBundling(get()) ? bundlePieces(counts) : counts,
        scene: removeScenePiece(scene, pieceId),
      });
      return true;
    },

    splitPiece: (piece) => {
      const { scene } = get();
      const counts = splitPiece(countScenePieces(scene), piece.placeValue);
      if (!counts || !scene.pieces.some(({ id }) => id === piece.id)) return false;
      set({ counts, scene: splitScenePiece(scene, piece) });
      return true;
    },

    bundlePieces: () => {
      if (!hasLoosePieces(get().counts)) return;
      const counts = bundlePieces(get().counts);
      set({ counts, scene: advanceScene(get().scene, counts), isBundlingRequested: true });
    },
  }));
}
