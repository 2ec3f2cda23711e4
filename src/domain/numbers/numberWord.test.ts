import * as fc from 'fast-check';

import { MAX_NUMBER } from './numberRange';
import { formatNumberWord, splitNumberWord } from './numberWord';
import { listNonzeroPlaceValues, PLACE_VALUE_LABELS } from './placeValue';

function describeSegments(value: number): string {
  return splitNumberWord(value)
    .map(({ text, placeValues }) =>
      [text, ...placeValues.map((placeValue) => PLACE_VALUE_LABELS[placeValue])].join(' '),
    )
    .join(' · ');
}

describe('formatNumberWord', () => {
  it.each([
    [0, 'null'],
    [1, 'eins'],
    [10, 'zehn'],
    [12, 'zwölf'],
    [17, 'siebzehn'],
    [21, 'einundzwanzig'],
    [30, 'dreißig'],
    [66, 'sechsundsechzig'],
    [77, 'siebenundsiebzig'],
    [100, 'einhundert'],
    [101, 'einhunderteins'],
    [1000, 'eintausend'],
    [1001, 'eintausendeins'],
    [1100, 'eintausendeinhundert'],
    [101_000, 'einhunderteintausend'],
    [727_727, 'siebenhundertsiebenundzwanzigtausendsiebenhundertsiebenundzwanzig'],
    [1_000_000, 'eine Million'],
  ])('writes %i as %s', (value, expectedWord) => {
    expect(formatNumberWord(value)).toBe(expectedWord);
  });

  it.each([-1, 1.5, NaN, MAX_NUMBER + 1])('rejects %d', (value) => {
    expect(() => formatNumberWord(value)).toThrow(RangeError);
  });
});

describe('splitNumberWord', () => {
  it.each([
    [47, 'sieben E · und · vierzig Z'],
    [16, 'sech E · zehn Z'],
    [11, 'elf Z E'],
    [305, 'dreihundert H · fünf E'],
    [47_000, 'sieben T · und · vierzig ZT · tausend ZT T'],
    [305_000, 'dreihundert HT · fünf T · tausend HT ZT T'],
  ])('splits %i into %s', (value, expectedSegments) => {
    expect(describeSegments(value)).toBe(expectedSegments);
  });

  it('has a segment for every nonzero digit', () => {
    const property = fc.property(fc.integer({ min: 1, max: MAX_NUMBER }), (value) => {
      const placeValues = splitNumberWord(value).flatMap((segment) => segment.placeValues);
      expect(placeValues).toEqual(expect.arrayContaining(listNonzeroPlaceValues(value)));
    });
    fc.assert(property, { seed: 1 });
  });
});
