import * as fc from 'fast-check';

import { NUMBER_RANGES } from '../numbers/numberRange';
import { findReversedDigits } from '../numbers/reversal';
import { createNumberLineScale, getLineFraction, positionMarkerLabels } from './numberLine';

describe('createNumberLineScale', () => {
  test.each([
    { values: [47, 74], range: 100, start: 0, end: 100 },
    { values: [10, 1], range: 20, start: 0, end: 20 },
    { values: [13, 31], range: 20, start: 0, end: 40 },
    { values: [100], range: 100, start: 0, end: 100 },
    { values: [47_023, 47_032], range: 1_000_000, start: 47_000, end: 47_100 },
    { values: [47_000, 74_000], range: 1_000_000, start: 0, end: 100_000 },
  ] as const)('$values in range $range lie on $start to $end', ({ values, range, start, end }) => {
    expect(createNumberLineScale(values, range)).toMatchObject({ start, end });
  });

  test.each(NUMBER_RANGES)('both markers are on the line and apart in range %i', (range) => {
    fc.assert(
      fc.property(fc.nat(range), (value) => {
        const reversedDigits = findReversedDigits(value);
        fc.pre(reversedDigits !== null);
        const values = [value, Number(reversedDigits)];
        const scale = createNumberLineScale(values, range);
        const fractions = values.map((markedValue) => getLineFraction(scale, markedValue));

        expect(Math.min(...fractions)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...fractions)).toBeLessThanOrEqual(1);
        expect(Math.max(...fractions) - Math.min(...fractions)).toBeGreaterThan(0.08);
      }),
      { seed: 1 },
    );
  });
});

describe('positionMarkerLabels', () => {
  test('distant labels are centred on their markers', () => {
    expect(positionMarkerLabels([200, 100], 40, 300)).toEqual([180, 80]);
  });

  test('close labels move apart', () => {
    expect(positionMarkerLabels([140, 160], 60, 300)).toEqual([90, 150]);
  });

  test('labels stay inside the line', () => {
    expect(positionMarkerLabels([5, 25], 60, 300)).toEqual([0, 60]);
  });
});
