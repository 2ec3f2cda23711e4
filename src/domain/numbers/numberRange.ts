import { countDigits } from './placeValue';

export const MAX_NUMBER = 1_000_000;

export const NUMBER_RANGES = [20, 100, 1000, MAX_NUMBER] as const;

/** The largest number that a child meets. */
export type NumberRange = (typeof NUMBER_RANGES)[number];

export const RANGE_LABELS: Record<NumberRange, string> = {
  20: '20',
  100: '100',
  1000: '1000',
  [MAX_NUMBER]: '1 Mio.',
};

/** The place values to show for `value`. That of the range maximum appears only with that number. */
export function countShownPlaceValues(value: number, range: NumberRange): number {
  return countDigits(Math.max(value, range - 1));
}
