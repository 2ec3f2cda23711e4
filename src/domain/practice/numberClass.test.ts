import { classifyNumber } from './numberClass';

describe('classifyNumber', () => {
  it.each([
    ['single', [0, 9]],
    ['teen', [11, 19]],
    ['decade', [10, 20, 90]],
    ['two_digit_mixed', [21, 44, 99]],
    ['with_zero_inner', [305, 4007, 47_023, 100_010]],
    ['three_digit', [100, 190, 999]],
    ['large', [1000, 3426, 47_000, 1_000_000]],
  ])('gives %s for %j', (expectedClass, values) => {
    expect(values.map(classifyNumber)).toEqual(values.map(() => expectedClass));
  });
});
