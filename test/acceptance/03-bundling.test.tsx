import { screen } from '@testing-library/react-native';

import {
  countVisiblePieces,
  dragPiece,
  getNumberCard,
  ON_BOARD,
  pressLabel,
  renderExplore,
  settleBoard,
} from '../explore';

test('acceptance check 3: Bundling', async () => {
  await renderExplore();
  for (let count = 0; count < 9; count++) await pressLabel('Einerwürfel dazulegen');
  expect(countVisiblePieces('E')).toBe(9);

  await dragPiece('supply-E', ON_BOARD);
  await settleBoard();

  expect([countVisiblePieces('Z'), countVisiblePieces('E')]).toEqual([1, 0]);
  expect(screen.getByLabelText('1 Zehnerstange')).toBeOnTheScreen();
  expect(getNumberCard()).toEqual({ digits: '10', word: 'zehn' });
  expect(screen.getByRole('button', { name: 'Karte 10 anhören' })).toBeOnTheScreen();
});
