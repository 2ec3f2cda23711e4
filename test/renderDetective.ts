import { createSeededRandom } from '../src/domain/random';
import { findRoundSeed } from './detectiveRounds';
import { pressControl, renderHome } from './renderApp';

/** Starts a Detective round in range 100 that opens with `number` beside the word of `wordNumber`. */
export async function renderDetectivePair(number: number, wordNumber: number) {
  const seed = findRoundSeed(
    100,
    (pair) => pair.number === number && pair.wordNumber === wordNumber,
  );
  const app = await renderHome({ range: 100 }, { random: createSeededRandom(seed) });
  await pressControl('Detektiv', 'tab');
  await pressControl('Fallen suchen');
  return app;
}
