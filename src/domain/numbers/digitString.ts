export const DIGITS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9] as const;

/** The longest answer that the app accepts. */
export const MAX_ANSWER_DIGIT_COUNT = 16;

const MIN_GROUPED_DIGIT_COUNT = 5;
const NARROW_NO_BREAK_SPACE = '\u202F';

export function isDigitString(text: string): boolean {
  return /^\d+$/.test(text);
}

/** Whether a thousands gap precedes the digit at `index` of a number with `digitCount` digits. */
export function hasGapBefore(index: number, digitCount: number): boolean {
  return digitCount >= MIN_GROUPED_DIGIT_COUNT && index > 0 && (digitCount - index) % 3 === 0;
}

/** Groups digits in threes from five digits up: "47 023". A string keeps its leading zeros. */
export function formatDigits(value: number | string): string {
  const digits = [...String(value)];
  return digits
    .map((digit, index) =>
      hasGapBefore(index, digits.length) ? NARROW_NO_BREAK_SPACE + digit : digit,
    )
    .join('');
}
