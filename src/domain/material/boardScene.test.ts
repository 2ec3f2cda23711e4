import { layOutColumns } from './boardLayout';
import {
  addScenePieces,
  advanceScene,
  countScenePieces,
  createScene,
  matchScene,
  positionPieces,
  splitScenePiece,
  type BoardScene,
  type PositionedPiece,
} from './boardScene';
import { createMaterialCounts, getMaterialValue } from './materialCounts';

function addCube(value: number): BoardScene {
  return addScenePieces(createScene(createMaterialCounts(value)), 0, [{ kind: 'appear' }]);
}

function listPositionedPieces(scene: BoardScene): PositionedPiece[] {
  return positionPieces(scene, layOutColumns({ width: 340, height: 240 }, countScenePieces(scene)));
}

test('a carry bundles one ten at a time and keeps the total at every step', () => {
  const targetCounts = createMaterialCounts(1000);
  const firstStep = advanceScene(addCube(999), targetCounts);
  const secondStep = advanceScene(firstStep, targetCounts);
  const thirdStep = advanceScene(secondStep, targetCounts);
  const stepCounts = [firstStep, secondStep, thirdStep].map(countScenePieces);

  expect(stepCounts).toMatchObject([{ 2: 9, 1: 10, 0: 0 }, { 2: 10, 1: 0 }, targetCounts]);
  expect(stepCounts.map(getMaterialValue)).toEqual([1000, 1000, 1000]);
});

test('ten merging cubes fill the new rod exactly', () => {
  const [rod, ...cubes] = listPositionedPieces(advanceScene(addCube(9), createMaterialCounts(10)));
  const { x = 0, y = 0, width = 0 } = rod?.rect ?? {};

  expect(cubes.map(({ rect }) => rect)).toEqual(
    Array.from({ length: 10 }, (_, index) => ({ x, y: y + index * width, width, height: width })),
  );
});

test('the step after the last merge drops the merged pieces', () => {
  const targetCounts = createMaterialCounts(10);
  const scene = advanceScene(advanceScene(addCube(9), targetCounts), targetCounts);

  expect(listPositionedPieces(scene)).toMatchObject([{ placeValue: 1, mergeIndex: null }]);
});

test('the parts of a split rod start inside it', () => {
  const scene = createScene(createMaterialCounts(10));
  const [rod] = listPositionedPieces(scene);
  if (!rod) throw new Error('expected a rod');

  const { pieces } = splitScenePiece(scene, rod);

  expect(pieces).toHaveLength(10);
  expect(pieces[0]?.entrance).toMatchObject({ origin: { x: rod.rect.x, y: rod.rect.y } });
});

test('matchScene keeps the identity of the pieces that remain', () => {
  const scene = createScene(createMaterialCounts(47));

  expect(scene.pieces).toEqual(
    expect.arrayContaining([...matchScene(scene, createMaterialCounts(25)).pieces]),
  );
});
