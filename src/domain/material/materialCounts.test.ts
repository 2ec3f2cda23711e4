import {
  addPiece,
  bundlePieces,
  createMaterialCounts,
  getMaterialValue,
  hasLoosePieces,
  removePiece,
  splitPiece,
  type MaterialCounts,
} from './materialCounts';

function createCounts(counts: Partial<MaterialCounts>): MaterialCounts {
  return { ...createMaterialCounts(0), ...counts };
}

const LOOSE_47 = createCounts({ 1: 3, 0: 17 });

test('3 rods and 17 cubes are 47', () => {
  expect(getMaterialValue(LOOSE_47)).toBe(47);
});

test('the tenth cube forms a rod', () => {
  expect(addPiece(createMaterialCounts(9), 0, 100)).toEqual(createCounts({ 1: 1 }));
});

test('bundling carries through every place value', () => {
  expect(addPiece(createMaterialCounts(999_999), 0, 1_000_000)).toEqual(createCounts({ 6: 1 }));
});

test('a piece that would exceed maxValue is refused', () => {
  expect(addPiece(createMaterialCounts(11), 1, 20)).toBeNull();
});

test('a split rod gives ten loose cubes', () => {
  expect(splitPiece(createMaterialCounts(47), 1)).toEqual(LOOSE_47);
});

test('a split may give 29 pieces of one kind', () => {
  expect(splitPiece(createCounts({ 1: 1, 0: 19 }), 1)).toEqual(createCounts({ 0: 29 }));
});

test('a split that would give 30 pieces of one kind is refused', () => {
  expect(splitPiece(createCounts({ 1: 1, 0: 20 }), 1)).toBeNull();
});

test('a cube cannot be split', () => {
  expect(splitPiece(createMaterialCounts(7), 0)).toBeNull();
});

test('pieces stay loose when one is removed', () => {
  expect(removePiece(LOOSE_47, 0)).toEqual(createCounts({ 1: 3, 0: 16 }));
});

test('a piece that is not there cannot be removed', () => {
  expect(removePiece(createMaterialCounts(40), 0)).toBeNull();
});

test('loose cubes bundle when a piece of any kind is added', () => {
  expect(addPiece(LOOSE_47, 1, 100)).toEqual(createMaterialCounts(57));
});

test('bundlePieces joins loose pieces and keeps the value', () => {
  expect(bundlePieces(LOOSE_47)).toEqual(createMaterialCounts(47));
});

test('pieces are loose from ten of one kind', () => {
  expect(hasLoosePieces(createCounts({ 0: 9 }))).toBe(false);
  expect(hasLoosePieces(createCounts({ 0: 10 }))).toBe(true);
});
