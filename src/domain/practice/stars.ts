const MIN_CORRECT_FOR_TWO_STARS = 6;
const MIN_CORRECT_FOR_THREE_STARS = 9;

/** Finishing a session always earns one star. */
export function countStars(correctCount: number): 1 | 2 | 3 {
  if (correctCount >= MIN_CORRECT_FOR_THREE_STARS) return 3;
  return correctCount >= MIN_CORRECT_FOR_TWO_STARS ? 2 : 1;
}
