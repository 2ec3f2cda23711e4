import { findReversedDigits } from './reversal';

describe('findReversedDigits', () => {
  it.each([
    [47, '74'],
    [305, '350'],
    [47_023, '47032'],
  ])('swaps the last two digits of %i', (value, expectedDigits) => {
    expect(findReversedDigits(value)).toBe(expectedDigits);
  });

  it('keeps the leading zero that 40 gives', () => {
    expect(findReversedDigits(40)).toBe('04');
  });

  it('swaps the thousands pair where the last two digits are equal', () => {
    expect(findReversedDigits(47_000)).toBe('74000');
  });

  it.each([0, 7, 44, 100, 7000, 44_011, 1_000_000])('finds none for %i', (value) => {
    expect(findReversedDigits(value)).toBeNull();
  });
});
