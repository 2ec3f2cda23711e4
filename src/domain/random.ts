import { sumValues } from './math';

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** Mulberry32: the same `seed` gives the same sequence on every engine. */
export function createSeededRandom(seed: number): RandomSource {
  let state = seed >>> 0;
  return () => {
    state = (state + 0x6d2b79f5) >>> 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return ((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Draws uniformly from `minimum` to `maximum`, both inclusive. */
export function drawInteger(random: RandomSource, minimum: number, maximum: number): number {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}

export function drawElement<T>(random: RandomSource, elements: readonly T[]): T {
  const element = elements[drawInteger(random, 0, elements.length - 1)];
  if (element === undefined) throw new RangeError('elements must not be empty');
  return element;
}

export function shuffleElements<T>(random: RandomSource, elements: readonly T[]): T[] {
  const shuffled: T[] = [];
  for (const element of elements) {
    shuffled.splice(drawInteger(random, 0, shuffled.length), 0, element);
  }
  return shuffled;
}

/** Draws each element with a probability proportional to its weight. */
export function drawWeightedElement<T>(
  random: RandomSource,
  elements: readonly T[],
  getWeight: (element: T) => number,
): T {
  const totalWeight = sumValues(elements.map(getWeight));
  let remainingWeight = random() * totalWeight;
  for (const [index, element] of elements.entries()) {
    remainingWeight -= getWeight(element);
    // The last element absorbs rounding errors.
    if (remainingWeight < 0 || index === elements.length - 1) return element;
  }
  throw new RangeError('elements must not be empty');
}

/** Draws a seed for `createSeededRandom`. */
export function drawSeed(random: RandomSource): number {
  return drawInteger(random, 0, 2 ** 32 - 1);
}
