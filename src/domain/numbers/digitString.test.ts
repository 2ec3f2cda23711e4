import { formatDigits, isDigitString } from './digitString';

describe('formatDigits', () => {
  it('leaves four digits ungrouped', () => {
    expect(formatDigits(4007)).toBe('4007');
  });

  it.each([
    [47_023, '47\u202F023'],
    [1_000_000, '1\u202F000\u202F000'],
  ])('groups %i in threes with a narrow gap', (value, expectedText) => {
    expect(formatDigits(value)).toBe(expectedText);
  });

  it('keeps the leading zeros of a string', () => {
    expect(formatDigits('04000')).toBe('04\u202F000');
  });
});

describe('isDigitString', () => {
  it('accepts leading zeros', () => {
    expect(isDigitString('047')).toBe(true);
  });

  it.each(['', '4 7', '-4', '4,7', 'siebenvierzig'])('rejects "%s"', (text) => {
    expect(isDigitString(text)).toBe(false);
  });
});
