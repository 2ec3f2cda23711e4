import { getDigit, listNonzeroPlaceValues, listPlaceValues } from './placeValue';

describe('listPlaceValues', () => {
  it('lists them in written order', () => {
    expect(listPlaceValues(3)).toEqual([2, 1, 0]);
  });
});

describe('getDigit', () => {
  it('reads the digit of each place value', () => {
    const digits = listPlaceValues(5).map((placeValue) => getDigit(47_023, placeValue));
    expect(digits).toEqual([4, 7, 0, 2, 3]);
  });

  it('gives 0 above the leading digit', () => {
    expect(getDigit(47, 2)).toBe(0);
  });
});

describe('listNonzeroPlaceValues', () => {
  it('skips zeros', () => {
    expect(listNonzeroPlaceValues(305)).toEqual([2, 0]);
  });

  it('is empty for 0', () => {
    expect(listNonzeroPlaceValues(0)).toEqual([]);
  });
});
