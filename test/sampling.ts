import { createSeededRandom, type RandomSource } from '../src/domain/random';

/** Calls `draw` `sampleCount` times on one seeded random source. */
export function drawSamples<T>(sampleCount: number, draw: (random: RandomSource) => T): T[] {
  const random = createSeededRandom(1);
  return Array.from({ length: sampleCount }, () => draw(random));
}

export function computeShare<T>(samples: readonly T[], predicate: (sample: T) => boolean): number {
  return samples.filter(predicate).length / samples.length;
}

export function listDistinctNumbers(numbers: readonly number[]): number[] {
  return [...new Set(numbers)].sort((left, right) => left - right);
}
