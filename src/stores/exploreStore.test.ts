import * as fc from 'fast-check';

import { listCardValues, listOfferedPlaceValues } from '../domain/explore/cardChoice';
import { layOutColumns } from '../domain/material/boardLayout';
import { countScenePieces, positionPieces } from '../domain/material/boardScene';
import { getMaterialValue, MAX_PIECE_COUNT } from '../domain/material/materialCounts';
import { sumValues } from '../domain/math';
import { NUMBER_RANGES, type NumberRange } from '../domain/numbers/numberRange';
import { formatNumberWord } from '../domain/numbers/numberWord';
import { parseTranscript } from '../domain/numbers/parseTranscript';
import { getCardValue, listNonzeroPlaceValues } from '../domain/numbers/placeValue';
import { createBoardStore, type BoardState } from './boardStore';
import { createExploreStore, selectValue, type ExploreState } from './exploreStore';

type Operation = (explore: ExploreState, board: BoardState) => unknown;

const ORIGIN = { x: 0, y: 0, width: 10, height: 10 };

function listVisiblePieces({ scene }: BoardState) {
  const layout = layOutColumns({ width: 288, height: 180 }, countScenePieces(scene));
  return positionPieces(scene, layout).filter(({ mergeIndex }) => mergeIndex === null);
}

function createOperationArbitrary(range: NumberRange): fc.Arbitrary<Operation> {
  const placeValues = listOfferedPlaceValues(range);
  const cardValues = placeValues.flatMap((placeValue) => listCardValues(placeValue, range));
  const pickPiece = (board: BoardState, index: number) => {
    const pieces = listVisiblePieces(board);
    return pieces[index % pieces.length];
  };
  return fc.oneof(
    fc.nat(9).map(
      (digit): Operation =>
        (explore) =>
          explore.appendDigit(digit),
    ),
    fc.nat(2 * range).map(
      (value): Operation =>
        (explore) =>
          explore.setValue(value),
    ),
    fc.nat(2 * range).map(
      (value): Operation =>
        (explore) =>
          explore.setWrittenValue(value),
    ),
    fc.constantFrom(...cardValues).map(
      (card): Operation =>
        (explore) =>
          explore.toggleCard(card),
    ),
    fc.constantFrom(...placeValues).map(
      (placeValue): Operation =>
        (_, board) =>
          board.addPiece(placeValue, ORIGIN, range),
    ),
    fc.nat().map(
      (index): Operation =>
        (_, board) =>
          board.removePiece(pickPiece(board, index)?.id ?? -1),
    ),
    fc.nat().map((index): Operation => (_, board) => {
      const piece = pickPiece(board, index);
      return piece && board.splitPiece(piece);
    }),
    fc.constantFrom<Operation[]>(
      (explore) => explore.deleteDigit(),
      (_, board) => board.bundlePieces(),
      (_, board) => board.advanceScene(),
    ),
  );
}

test.each(NUMBER_RANGES)('after random operations all panels agree, within range %i', (range) => {
  const operationsArbitrary = fc.array(createOperationArbitrary(range), {
    minLength: 20,
    maxLength: 40,
  });
  fc.assert(
    fc.property(operationsArbitrary, (operations) => {
      const exploreStore = createExploreStore(range);
      const boardStore = createBoardStore(exploreStore.getState().counts);
      exploreStore.subscribe(({ counts }) => boardStore.getState().showCounts(counts));
      boardStore.subscribe(({ counts }) => exploreStore.getState().setCounts(counts));

      for (const operate of operations) {
        operate(exploreStore.getState(), boardStore.getState());

        const { counts } = exploreStore.getState();
        const value = getMaterialValue(counts);
        const pieces = listVisiblePieces(boardStore.getState());
        expect({
          material: sumValues(pieces.map(({ placeValue }) => 10 ** placeValue)),
          cards: sumValues(listNonzeroPlaceValues(value).map((each) => getCardValue(value, each))),
          word: parseTranscript(formatNumberWord(value)),
        }).toEqual({ material: value, cards: value, word: value });
        expect(value).toBeLessThanOrEqual(range);
        expect(Math.min(...Object.values(counts))).toBeGreaterThanOrEqual(0);
        expect(Math.max(...Object.values(counts))).toBeLessThanOrEqual(MAX_PIECE_COUNT);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a digit that would exceed the range keeps the number and shows the limit', () => {
  const store = createExploreStore(100);
  store.getState().setValue(47);

  store.getState().appendDigit(3);

  expect(selectValue(store.getState())).toBe(47);
  expect(store.getState().notice).toMatchObject({ limit: 100 });
});

test('an accepted change hides the notice', () => {
  const store = createExploreStore(20);
  store.getState().setValue(21);

  store.getState().appendDigit(2);

  expect(store.getState().notice).toBeNull();
});

test('only a change from another panel outdates the ink', () => {
  const store = createExploreStore(100);

  store.getState().setWrittenValue(47);
  expect(store.getState().inkRevision).toBe(0);

  store.getState().deleteDigit();
  expect(store.getState().inkRevision).toBe(1);
});
