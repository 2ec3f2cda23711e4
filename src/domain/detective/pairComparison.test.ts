import { splitNumberWord } from '../numbers/numberWord';
import {
  listTeenTyNumbers,
  listDifferingPlaceValues,
  listDifferingSegmentIndexes,
} from './pairComparison';

describe('listDifferingSegmentIndexes', () => {
  it.each([
    [47, 47, []],
    [347, 374, ['sieben', 'vierzig']],
    [314, 340, ['zehn']],
    [30, 13, ['dreißig']],
    [407, 47, ['vierhundert']],
    [47_000, 407_000, ['vierzig']],
  ])('tells %i from %i by %j', (value, otherValue, expectedTexts) => {
    const segments = splitNumberWord(value);
    const texts = listDifferingSegmentIndexes(value, otherValue).map(
      (index) => segments[index]?.text,
    );
    expect(texts).toEqual(expectedTexts);
  });
});

describe('listDifferingPlaceValues', () => {
  it.each([
    [47_023, 74_023, [4, 3]],
    [2894, 20_894, [3]],
    [60_168, 16_168, [4]],
  ])('tells %i from %i by the cards of %j', (value, otherValue, expectedPlaceValues) => {
    expect(listDifferingPlaceValues(value, otherValue)).toEqual(expectedPlaceValues);
  });
});

describe('listTeenTyNumbers', () => {
  it.each([
    [40, 14],
    [314, 340],
    [40_023, 14_023],
  ])('finds 14 and 40 in %i and %i', (number, wordNumber) => {
    expect(listTeenTyNumbers({ number, wordNumber })).toEqual([14, 40]);
  });
});
