import { layOutSeparateCards, layOutStackedCards } from './cardLayout';

const CELL_ASPECT_RATIO = 0.5;

test('the stacked card 7 covers the zero of the card 40', () => {
  const size = { width: 300, height: 80 };

  expect(
    layOutStackedCards({ placeValues: [1, 0], size, cellAspectRatio: CELL_ASPECT_RATIO }),
  ).toEqual({
    cardHeight: 80,
    centres: [
      { x: 150, y: 40 },
      { x: 170, y: 40 },
    ],
  });
});

test.each([
  { size: { width: 900, height: 40 }, lineCount: 1 },
  { size: { width: 280, height: 70 }, lineCount: 2 },
  { size: { width: 200, height: 400 }, lineCount: 6 },
])('six separate cards take $lineCount lines in $size', ({ size, lineCount }) => {
  const { centres } = layOutSeparateCards({
    placeValues: [5, 4, 3, 2, 1, 0],
    size,
    cellAspectRatio: CELL_ASPECT_RATIO,
  });

  expect(new Set(centres.map(({ y }) => y)).size).toBe(lineCount);
});
