import type { RandomSource } from '../../src/domain/random';

export function drawUniform(random: RandomSource, minimum: number, maximum: number): number {
  return minimum + random() * (maximum - minimum);
}

/** Bell-shaped around 0 with standard deviation `deviation`, and bounded by three times that. */
export function drawNoise(random: RandomSource, deviation: number): number {
  return (random() + random() + random() - 1.5) * 2 * deviation;
}
