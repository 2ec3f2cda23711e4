export const PLACE_VALUES = [0, 1, 2, 3, 4, 5, 6] as const;

/** The exponent of ten: 0 is units, 1 is tens, 6 is millions. */
export type PlaceValue = (typeof PLACE_VALUES)[number];

export const PLACE_VALUE_LABELS = ['E', 'Z', 'H', 'T', 'ZT', 'HT', 'M'] as const;

export const PLACE_VALUE_NAMES = [
  'Einer',
  'Zehner',
  'Hunderter',
  'Tausender',
  'Zehntausender',
  'Hunderttausender',
  'Million',
] as const;

/** The place values of a number with `digitCount` digits, in written order. */
export function listPlaceValues(digitCount: number): PlaceValue[] {
  return PLACE_VALUES.slice(0, digitCount).reverse();
}

export function countDigits(value: number): number {
  return String(value).length;
}

export function getDigit(value: number, placeValue: PlaceValue): number {
  return Math.floor(value / 10 ** placeValue) % 10;
}

/** The place-value card of `value` for `placeValue`: 40 for the tens of 47. */
export function getCardValue(value: number, placeValue: PlaceValue): number {
  return getDigit(value, placeValue) * 10 ** placeValue;
}

/** The place values whose digit in `value` is not 0, in written order. */
export function listNonzeroPlaceValues(value: number): PlaceValue[] {
  return listPlaceValues(countDigits(value)).filter(
    (placeValue) => getDigit(value, placeValue) > 0,
  );
}
