import * as fc from 'fast-check';

import { listCardValues, listOfferedPlaceValues } from '../domain/explore/cardChoice';
import { layOutColumns } from '../domain/material/boardLayout';
import { countScenePieces, positionPieces } from '../domain/material/boardScene';
import { MAX_PIECE_COUNT } from '../domain/material/materialCounts';
import { sumValues } from '../domain/math';
import { NUMBER_RANGES, type NumberRange } from '../domain/numbers/numberRange';
import { formatNumberWord } from '../domain/numbers/numberWord';
import { parseTranscript } from '../domain/numbers/parseTranscript';
import { getCardValue, listNonzeroPlaceValues } from '../domain/numbers/placeValue';
import { createBoardStore, type BoardState } from './boardStore';
import { createExploreStore, selectValue, type ExploreState } from './exploreStore';

interface States {
  explore: ExploreState;
  board: BoardState;
}

type Operation = (states: States) => unknown;

const ORIGIN = { x: 0, y: 0, width: 10, height: 10 };

function listVisiblePieces({ scene }: BoardState) {
  const layout = layOutColumns({ width: 288, height: 180 }, countScenePieces(scene));
  return positionPieces(scene, layout).filter(({ mergeIndex }) => mergeIndex === null);
}

function mapToOperation<T>(
  inputs: fc.Arbitrary<T>,
  operate: (input: T, states: States) => unknown,
): fc.Arbitrary<Operation> {
  return inputs.map((input) => (states) => operate(input, states));
}

function createOperationArbitrary(range: NumberRange): fc.Arbitrary<Operation> {
  const placeValues = listOfferedPlaceValues(range);
  const cardValues = placeValues.flatMap((placeValue) => listCardValues(placeValue, range));
  const pickPiece = (board: BoardState, index: number) => {
    const pieces = listVisiblePieces(board);
    return pieces[index % pieces.length];
  };
  return fc.oneof(
    mapToOperation(fc.nat(9), (digit, { explore }) => explore.appendDigit(digit)),
    mapToOperation(fc.nat(2 * range), (value, { explore }) => explore.setValue(value)),
    mapToOperation(fc.nat(2 * range), (value, { explore }) => explore.setWrittenValue(value)),
    mapToOperation(fc.constantFrom(...cardValues), (card, { explore }) => explore.toggleCard(card)),
    mapToOperation(fc.constantFrom(...placeValues), (placeValue, { board }) =>
      board.addPiece(placeValue, ORIGIN, range),
    ),
    mapToOperation(fc.nat(), (index, { board }) => {
      const piece = pickPiece(board, index);
      return piece && board.removePiece(piece.id);
    }),
    mapToOperation(fc.nat(), (index, { board }) => {
      const piece = pickPiece(board, index);
      return piece && board.splitPiece(piece);
    }),
    fc.constantFrom<Operation[]>(
      ({ explore }) => explore.deleteDigit(),
      ({ board }) => board.bundlePieces(),
      ({ board }) => board.advanceScene(),
    ),
  );
}

/** The states after each of `operations`, with the stores linked as on the screen. */
function applyOperations(operations: readonly Operation[], range: NumberRange): States[] {
  const exploreStore = createExploreStore(range);
  const boardStore = createBoardStore(exploreStore.getState().counts);
  exploreStore.subscribe(({ counts }) => boardStore.getState().showCounts(counts));
  boardStore.subscribe(({ counts }) => exploreStore.getState().setCounts(counts));
  const getStates = () => ({ explore: exploreStore.getState(), board: boardStore.getState() });
  return operations.map((operate) => {
    operate(getStates());
    return getStates();
  });
}

describe.each(NUMBER_RANGES)('after random operations in range %i', (range) => {
  const operationLists = fc.array(createOperationArbitrary(range), {
    minLength: 20,
    maxLength: 40,
  });
  const states = fc
    .sample(operationLists, { seed: 1, numRuns: 40 })
    .flatMap((operations) => applyOperations(operations, range));

  test('all panels agree', () => {
    for (const { explore, board } of states) {
      const value = selectValue(explore);
      const placeValues = listNonzeroPlaceValues(value);
      expect({
        material: sumValues(listVisiblePieces(board).map(({ placeValue }) => 10 ** placeValue)),
        cards: sumValues(placeValues.map((placeValue) => getCardValue(value, placeValue))),
        word: parseTranscript(formatNumberWord(value)),
      }).toEqual({ material: value, cards: value, word: value });
    }
  });

  test('the value stays in range', () => {
    expect(states.filter(({ explore }) => selectValue(explore) > range)).toEqual([]);
  });

  test('every count stays within its limits', () => {
    const counts = states.flatMap(({ explore }) => Object.values(explore.counts));
    expect(counts.filter((count) => count < 0 || count > MAX_PIECE_COUNT)).toEqual([]);
  });
});
