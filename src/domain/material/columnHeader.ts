import type { Rect } from '../geometry';
import { PLACE_VALUE_NAMES, type PlaceValue } from '../numbers/placeValue';

/** "4 Zehner", "4 Z", or "4 Z" in small type. */
export type HeaderVariant = 'name' | 'letter' | 'small';

export const HEADER_HEIGHTS: Record<HeaderVariant, number> = { name: 26, letter: 26, small: 20 };

const LETTER_WIDTH = 8;
const COUNT_WIDTH = 26;
const MIN_LETTER_HEADER_WIDTH = 46;

/** One variant for all columns, so that their headers match. */
export function chooseHeaderVariant(
  columns: readonly { placeValue: PlaceValue; rect: Rect }[],
): HeaderVariant {
  const areNamesFitting = columns.every(
    ({ placeValue, rect }) =>
      PLACE_VALUE_NAMES[placeValue].length * LETTER_WIDTH + COUNT_WIDTH <= rect.width,
  );
  if (areNamesFitting) return 'name';
  return columns.every(({ rect }) => rect.width >= MIN_LETTER_HEADER_WIDTH) ? 'letter' : 'small';
}
