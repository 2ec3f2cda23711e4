import { countShownPlaceValues, type NumberRange } from '../numbers/numberRange';
import { countDigits, getCardValue, listPlaceValues, type PlaceValue } from '../numbers/placeValue';

/** The place values that Explore offers. The range maximum forms from ten of the highest. */
export function listOfferedPlaceValues(range: NumberRange): PlaceValue[] {
  return listPlaceValues(countShownPlaceValues(0, range));
}

/** The cards of `placeValue` within `range`. The maximum follows the highest ones: 90, 100. */
export function listCardValues(placeValue: PlaceValue, range: NumberRange): number[] {
  const cardValues = Array.from({ length: 10 }, (_, index) => (index + 1) * 10 ** placeValue);
  return cardValues.filter((cardValue, index) =>
    index < 9 ? cardValue <= range : cardValue === range,
  );
}

export function getCardPlaceValue(cardValue: number): PlaceValue {
  return listPlaceValues(countDigits(cardValue))[0] ?? 0;
}

export function hasCard(value: number, cardValue: number): boolean {
  return getCardValue(value, getCardPlaceValue(cardValue)) === cardValue;
}

/**
 * Lays `cardValue` over the card of its place value, or takes it away if `value` holds it. The card
 * of the range maximum allows no other, so it replaces all cards and gives way to any.
 */
export function toggleCard(value: number, cardValue: number, range: NumberRange): number {
  if (hasCard(value, cardValue)) return value - cardValue;
  if (cardValue === range || value === range) return cardValue;
  return value - getCardValue(value, getCardPlaceValue(cardValue)) + cardValue;
}
