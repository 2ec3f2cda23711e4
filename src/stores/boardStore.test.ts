import { layOutColumns } from '../domain/material/boardLayout';
import {
  countScenePieces,
  positionPieces,
  type PositionedPiece,
} from '../domain/material/boardScene';
import { createMaterialCounts, getMaterialValue } from '../domain/material/materialCounts';
import type { PlaceValue } from '../domain/numbers/placeValue';
import { createBoardStore, isBundling, type BoardStore } from './boardStore';

const ORIGIN = { x: 0, y: 0, width: 10, height: 10 };

function getPiece(store: BoardStore, placeValue: PlaceValue): PositionedPiece {
  const { scene } = store.getState();
  const layout = layOutColumns({ width: 340, height: 240 }, countScenePieces(scene));
  const piece = positionPieces(scene, layout).find((each) => each.placeValue === placeValue);
  if (!piece) throw new Error(`no piece with placeValue ${placeValue}`);
  return piece;
}

function createBundlingStore(): BoardStore {
  const store = createBoardStore(createMaterialCounts(9));
  store.getState().addPiece(0, ORIGIN, 100);
  return store;
}

test('the counts are bundled at once, while the scene still shows ten cubes', () => {
  const { counts, scene } = createBundlingStore().getState();

  expect(counts).toEqual(createMaterialCounts(10));
  expect(countScenePieces(scene)).toMatchObject({ 1: 0, 0: 10 });
});

test('a cube that is added while ten slide together is kept', () => {
  const store = createBundlingStore();
  store.getState().advanceScene();

  store.getState().addPiece(0, ORIGIN, 100);

  expect(countScenePieces(store.getState().scene)).toEqual(createMaterialCounts(11));
});

test('a cube that is removed just before the bundling leaves nine', () => {
  const store = createBundlingStore();

  store.getState().removePiece(getPiece(store, 0).id);

  expect(store.getState().counts).toEqual(createMaterialCounts(9));
  expect(isBundling(store.getState())).toBe(false);
});

test('removing a piece that was cleared meanwhile spares the piece that took its position', () => {
  const store = createBoardStore(createMaterialCounts(1));
  const clearedCube = getPiece(store, 0);
  store.getState().showCounts(createMaterialCounts(0));
  store.getState().addPiece(0, ORIGIN, 100);

  store.getState().removePiece(clearedCube.id);

  expect(getMaterialValue(store.getState().counts)).toBe(1);
});

test('the same rod splits only once', () => {
  const store = createBoardStore(createMaterialCounts(20));
  const rod = getPiece(store, 1);

  store.getState().splitPiece(rod);
  store.getState().splitPiece(rod);

  expect(store.getState().counts).toMatchObject({ 1: 1, 0: 10 });
});
