import { drawRound } from '../src/domain/detective/drawRound';
import type { NumberPair } from '../src/domain/detective/trap';
import type { NumberRange } from '../src/domain/numbers/numberRange';
import { createSeededRandom } from '../src/domain/random';

const MAX_SEED = 100_000;

/** The first Detective round of an app that starts with `seed`. */
export function getRound(range: NumberRange, seed: number): NumberPair[] {
  return drawRound(createSeededRandom(seed), range);
}

/** A seed whose first round starts with a pair for which `isExpected` is true. */
export function findRoundSeed(range: NumberRange, isExpected: (pair: NumberPair) => boolean) {
  for (let seed = 1; seed <= MAX_SEED; seed++) {
    const [firstPair] = getRound(range, seed);
    if (firstPair && isExpected(firstPair)) return seed;
  }
  throw new Error(`no seed up to ${MAX_SEED} starts with the expected pair in range ${range}`);
}

/** The label of the tile that judges `pair` correctly or, with `isCorrect` false, wrongly. */
export function getJudgementLabel({ number, wordNumber }: NumberPair, isCorrect = true): string {
  return (number === wordNumber) === isCorrect ? 'passt' : 'passt nicht';
}
