import { fireEvent, screen } from '@testing-library/react-native';

import {
  countVisibleGhosts,
  countVisiblePieces,
  dragPiece,
  getNumberCard,
  longPressColumn,
  OFF_BOARD,
  ON_BOARD,
  PHONE,
  pressLabel,
  renderExplore,
  settleBoard,
  startDrag,
  typeDigits,
} from '../../../test/explore';
import { advanceTime } from '../../../test/renderApp';
import { EXPLORE_SENTENCES } from '../../domain/speech/sentences/exploreSentences';

async function renderBoard(digits: string, options: Parameters<typeof renderExplore>[0] = {}) {
  const app = await renderExplore(options);
  typeDigits(digits);
  await settleBoard();
  return app;
}

function countRodsAndCubes(): number[] {
  return [countVisiblePieces('Z'), countVisiblePieces('E')];
}

function countGestureHints(): number {
  return screen.queryAllByTestId('gesture-hint', { includeHiddenElements: true }).length;
}

function performAction(label: string, actionName: string): void {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('gestures', () => {
  test('a piece that is dragged off the board is removed', async () => {
    await renderBoard('47');

    await dragPiece('column-Z', OFF_BOARD);

    expect(getNumberCard().digits).toBe('37');
  });

  test('a piece that is released on the board returns to its column', async () => {
    await renderBoard('47');

    await dragPiece('column-Z', ON_BOARD);
    await settleBoard();

    expect(countRodsAndCubes()).toEqual([4, 7]);
  });

  test('a supply piece that is released off the board adds nothing', async () => {
    await renderBoard('47');

    await dragPiece('supply-E', OFF_BOARD);

    expect(getNumberCard().digits).toBe('47');
  });

  test('a piece beyond the range returns to the supply, and the owl names the limit', async () => {
    await renderBoard('13', { range: 20 });

    await dragPiece('supply-Z', ON_BOARD);
    await settleBoard();

    expect([countVisiblePieces('Z'), countVisibleGhosts('Z')]).toEqual([1, 0]);
    expect(screen.getByText(EXPLORE_SENTENCES.limit20)).toBeOnTheScreen();
  });

  test('a long-press breaks a rod into ten cubes that stay loose', async () => {
    await renderBoard('47');

    await longPressColumn('Z');
    await settleBoard();

    expect(countRodsAndCubes()).toEqual([3, 17]);
  });

  test('"Bündeln" joins loose cubes and then disappears', async () => {
    await renderBoard('47');
    await longPressColumn('Z');

    await pressLabel('Bündeln');
    await settleBoard();

    expect(countRodsAndCubes()).toEqual([4, 7]);
    expect(screen.queryByLabelText('Bündeln')).toBeNull();
  });

  test('a double tap on "Bündeln" does not reach the supply', async () => {
    await renderBoard('47');
    await longPressColumn('Z');

    await pressLabel('Bündeln');
    await advanceTime(300);
    await pressLabel('Bündeln');
    await settleBoard();

    expect(countRodsAndCubes()).toEqual([4, 7]);
  });

  test('a split beyond 29 cubes is refused with a sentence', async () => {
    await renderBoard('50');

    for (let count = 0; count < 3; count++) await longPressColumn('Z');

    expect(screen.getByLabelText('20 Einerwürfel')).toBeOnTheScreen();
    expect(screen.getByText(EXPLORE_SENTENCES.tooManyLoosePieces)).toBeOnTheScreen();
  });

  test('a screen reader can remove a piece', async () => {
    await renderBoard('47');

    performAction('7 Einerwürfel', 'remove');

    expect(getNumberCard().digits).toBe('46');
  });

  test('a screen reader can split a piece', async () => {
    await renderBoard('47');

    performAction('4 Zehnerstangen', 'split');

    expect(screen.getByLabelText('17 Einerwürfel')).toBeOnTheScreen();
  });

  test('the drag hint shows until the first drag', async () => {
    await renderExplore({ seenGestures: ['write', 'long_press'] });
    expect(countGestureHints()).toBe(1);

    await dragPiece('supply-E', ON_BOARD);
    await pressLabel('Alles wegräumen');

    expect(countGestureHints()).toBe(0);
  });

  test('the long-press hint shows from the first rod until the first split', async () => {
    await renderBoard('20', { seenGestures: ['write', 'drag'] });
    expect(countGestureHints()).toBe(1);

    await longPressColumn('Z');

    expect(countGestureHints()).toBe(0);
  });
});

describe('faults that similar apps have shipped', () => {
  test('the total never changes while pieces bundle', async () => {
    await renderBoard('99');
    const shownNumbers = new Set<string>();

    await pressLabel('Einerwürfel dazulegen');
    for (let frame = 0; frame < 25; frame++) {
      shownNumbers.add(getNumberCard().digits);
      await advanceTime(100);
    }

    expect([...shownNumbers]).toEqual(['100']);
    expect([countVisiblePieces('H'), ...countRodsAndCubes()]).toEqual([1, 0, 0]);
  });

  test.each(['column-Z', 'supply-Z'])(
    'a piece from %s that is swiped off the screen is neither lost nor stuck',
    async (targetId) => {
      await renderBoard('47');
      const drag = await startDrag(targetId);
      expect(countVisibleGhosts('Z')).toBe(1);

      await drag.cancelAt({ x: 5000, y: 100 });
      await settleBoard();

      expect(countRodsAndCubes()).toEqual([4, 7]);
      expect(countVisibleGhosts('Z')).toBe(0);
    },
  );

  test("clearing during another finger's drag leaves no invisible piece", async () => {
    await renderBoard('3');
    const drag = await startDrag('column-E');

    await pressLabel('Alles wegräumen');
    await pressLabel('Einerwürfel dazulegen');
    await drag.releaseAt(OFF_BOARD);
    await settleBoard();

    expect(getNumberCard().digits).toBe('1');
    expect([countVisiblePieces('E'), countVisibleGhosts('E')]).toEqual([1, 0]);
  });

  test('changing the panel during a drag keeps the piece', async () => {
    await renderExplore({ windowSize: PHONE });
    await pressLabel('Zehnerstange dazulegen');
    const drag = await startDrag('column-Z');

    await pressLabel('Karten');
    await drag.releaseAt(OFF_BOARD);
    await pressLabel('Legen');

    expect(getNumberCard().digits).toBe('10');
    expect([countVisiblePieces('Z'), countVisibleGhosts('Z')]).toEqual([1, 0]);
  });
});
