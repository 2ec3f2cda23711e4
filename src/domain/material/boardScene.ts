import type { Rect } from '../geometry';
import { PLACE_VALUES, type PlaceValue } from '../numbers/placeValue';
import { BUNDLE_SIZE, mapPlaceValues, type MaterialCounts } from './materialCounts';
import type { MaterialLayout } from './materialLayout';
import { getPartRect } from './pieceGeometry';

export type PieceEntrance =
  | { kind: 'none' | 'appear' | 'bundle' }
  | { kind: 'slide'; origin: Rect }
  | { kind: 'split'; origin: Rect; partIndex: number };

interface ScenePiece {
  id: number;
  placeValue: PlaceValue;
  entrance: PieceEntrance;
}

/**
 * The pieces that the board shows, each with an identity so that it can move. The scene always has
 * the value of the board's counts, but follows a bundling one ten at a time.
 */
export interface BoardScene {
  pieces: readonly ScenePiece[];
  /** The ten pieces that are sliding into the piece with `targetId`. */
  merge: { targetId: number; pieces: readonly ScenePiece[] } | null;
  nextId: number;
}

export interface PositionedPiece extends ScenePiece {
  rect: Rect;
  /** Its position among the ten pieces that slide into a larger one; null while it rests. */
  mergeIndex: number | null;
}

const EMPTY_SCENE: BoardScene = { pieces: [], merge: null, nextId: 0 };

function listPieces(scene: BoardScene, placeValue: PlaceValue): ScenePiece[] {
  return scene.pieces.filter((piece) => piece.placeValue === placeValue);
}

export function countScenePieces(scene: BoardScene): MaterialCounts {
  return mapPlaceValues((placeValue) => listPieces(scene, placeValue).length);
}

export function addScenePieces(
  scene: BoardScene,
  placeValue: PlaceValue,
  entrances: readonly PieceEntrance[],
): BoardScene {
  const addedPieces = entrances.map((entrance, index) => ({
    id: scene.nextId + index,
    placeValue,
    entrance,
  }));
  return {
    ...scene,
    pieces: [...scene.pieces, ...addedPieces],
    nextId: scene.nextId + entrances.length,
  };
}

export function removeScenePiece(scene: BoardScene, id: number): BoardScene {
  return { ...scene, pieces: scene.pieces.filter((piece) => piece.id !== id) };
}

/** Replaces `piece` with its ten parts, which start where they lay inside it. */
export function splitScenePiece(scene: BoardScene, piece: PositionedPiece): BoardScene {
  const lowerPlaceValue = PLACE_VALUES[piece.placeValue - 1];
  if (lowerPlaceValue === undefined) return scene;
  const entrances = Array.from({ length: BUNDLE_SIZE }, (_, partIndex) => ({
    kind: 'split' as const,
    origin: getPartRect(piece.placeValue, piece.rect, partIndex),
    partIndex,
  }));
  return addScenePieces(removeScenePiece(scene, piece.id), lowerPlaceValue, entrances);
}

/** Adds and drops pieces until the scene shows exactly `counts`. */
export function matchScene(
  scene: BoardScene,
  counts: MaterialCounts,
  entrance: PieceEntrance = { kind: 'appear' },
): BoardScene {
  const pieces = PLACE_VALUES.flatMap((placeValue) =>
    listPieces(scene, placeValue).slice(0, counts[placeValue]),
  );
  return PLACE_VALUES.reduce<BoardScene>(
    (matchedScene, placeValue) => {
      const missingCount = counts[placeValue] - listPieces(matchedScene, placeValue).length;
      const entrances = Array.from({ length: missingCount }, () => entrance);
      return addScenePieces(matchedScene, placeValue, entrances);
    },
    { pieces, merge: null, nextId: scene.nextId },
  );
}

export function createScene(counts: MaterialCounts): BoardScene {
  return matchScene(EMPTY_SCENE, counts, { kind: 'none' });
}

/** One step towards `counts`, which has the scene's value: bundles the lowest surplus ten. */
export function advanceScene(scene: BoardScene, counts: MaterialCounts): BoardScene {
  const placeValue = PLACE_VALUES.find(
    (candidate) => listPieces(scene, candidate).length - counts[candidate] >= BUNDLE_SIZE,
  );
  const higherPlaceValue = placeValue === undefined ? undefined : PLACE_VALUES[placeValue + 1];
  if (placeValue === undefined || higherPlaceValue === undefined) return matchScene(scene, counts);

  const mergedPieces = listPieces(scene, placeValue).slice(0, BUNDLE_SIZE);
  const remainingScene = {
    ...scene,
    pieces: scene.pieces.filter((piece) => !mergedPieces.includes(piece)),
    merge: { targetId: scene.nextId, pieces: mergedPieces },
  };
  return addScenePieces(remainingScene, higherPlaceValue, [{ kind: 'bundle' }]);
}

/** The pieces in drawing order. `layout` is that of `countScenePieces(scene)`. */
export function positionPieces(scene: BoardScene, layout: MaterialLayout): PositionedPiece[] {
  const restingPieces = layout.columns.flatMap(({ placeValue, pieceRects }) =>
    listPieces(scene, placeValue).flatMap((piece, index) => {
      const rect = pieceRects[index];
      return rect ? { ...piece, rect, mergeIndex: null } : [];
    }),
  );
  const target = restingPieces.find((piece) => piece.id === scene.merge?.targetId);
  if (!scene.merge || !target) return restingPieces;
  const mergingPieces = scene.merge.pieces.map((piece, partIndex) => ({
    ...piece,
    rect: getPartRect(target.placeValue, target.rect, partIndex),
    mergeIndex: partIndex,
  }));
  return [...restingPieces, ...mergingPieces];
}
