import { sumValues } from '../math';

/** `count` of `base` tasks. */
export interface Ratio {
  count: number;
  base: number;
}

export function createRatio(): Ratio {
  return { count: 0, base: 0 };
}

/** One ratio of 0 in 0 for each key. */
export function createRatios<Key extends string>(keys: readonly Key[]): Record<Key, Ratio> {
  return Object.fromEntries(keys.map((key) => [key, createRatio()])) as Record<Key, Ratio>;
}

/** Adds one task to `ratio` in place. */
export function countInRatio(ratio: Ratio, isCounted: boolean): void {
  ratio.base += 1;
  if (isCounted) ratio.count += 1;
}

export function sumRatios(ratios: readonly Ratio[]): Ratio {
  return {
    count: sumValues(ratios.map((ratio) => ratio.count)),
    base: sumValues(ratios.map((ratio) => ratio.base)),
  };
}

/** From 0 to 1; 0 where the base is empty. */
export function getShare({ count, base }: Ratio): number {
  return base === 0 ? 0 : count / base;
}
