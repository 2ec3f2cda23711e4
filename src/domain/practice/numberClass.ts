export const NUMBER_CLASSES = [
  'single',
  'teen',
  'decade',
  'two_digit_mixed',
  'with_zero_inner',
  'three_digit',
  'large',
] as const;

export type NumberClass = (typeof NUMBER_CLASSES)[number];

export function classifyNumber(value: number): NumberClass {
  if (value < 10) return 'single';
  if (value < 100) {
    if (value % 10 === 0) return 'decade';
    return value < 20 ? 'teen' : 'two_digit_mixed';
  }
  if (/0[1-9]/.test(String(value))) return 'with_zero_inner';
  return value < 1000 ? 'three_digit' : 'large';
}
