import { countStars } from './stars';

describe('countStars', () => {
  it.each([
    [0, 1],
    [5, 1],
    [6, 2],
    [8, 2],
    [9, 3],
    [10, 3],
  ])('rewards %i correct answers with %i', (correctCount, expectedStarCount) => {
    expect(countStars(correctCount)).toBe(expectedStarCount);
  });
});
