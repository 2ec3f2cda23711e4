import { drawInteger, type RandomSource } from '../random';

const DELAY_SECONDS = 10;

const MIN_FACTOR = 12;
const MAX_FACTOR = 19;
const CHOICE_COUNT = 3;

interface GateQuestion {
  factors: [number, number];
  product: number;
  /** Ascending. All end in the same digit, so the last digit gives no clue. */
  choices: number[];
}

export function createGateQuestion(random: RandomSource): GateQuestion {
  const factors: [number, number] = [
    drawInteger(random, MIN_FACTOR, MAX_FACTOR),
    drawInteger(random, MIN_FACTOR, MAX_FACTOR),
  ];
  const product = factors[0] * factors[1];
  // The product is the smallest, the middle or the largest choice equally often.
  const productIndex = drawInteger(random, 0, CHOICE_COUNT - 1);
  const step = 10 * drawInteger(random, 1, 3);
  const choices = Array.from(
    { length: CHOICE_COUNT },
    (_, index) => product + (index - productIndex) * step,
  );
  return { factors, product, choices };
}

/** The rest of the delay after a wrong choice, rounded up. */
export function countRemainingSeconds(wrongChoiceAtMs: number | null, nowMs: number): number {
  // A clock that was set back ends the delay instead of extending it.
  if (wrongChoiceAtMs === null || nowMs < wrongChoiceAtMs) return 0;
  return Math.max(0, Math.ceil(DELAY_SECONDS - (nowMs - wrongChoiceAtMs) / 1000));
}
