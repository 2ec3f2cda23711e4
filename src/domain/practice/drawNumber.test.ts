import { computeShare, drawSamples, listDistinctNumbers } from '../../../test/sampling';
import { MAX_NUMBER, type NumberRange } from '../numbers/numberRange';
import { countDigits } from '../numbers/placeValue';
import { createClassStats } from './classStats';
import { drawCandidates, drawNumber } from './drawNumber';
import { classifyNumber, NUMBER_CLASSES, type NumberClass } from './numberClass';

function sampleCandidates(numberClass: NumberClass, range: NumberRange): number[] {
  return drawSamples(2000, (random) => drawCandidates(random, numberClass, range)).flat();
}

function sampleNumbers(range: NumberRange, excludedNumbers: number[] = []): number[] {
  return drawSamples(5000, (random) =>
    drawNumber(random, range, createClassStats(), excludedNumbers),
  );
}

describe('drawCandidates', () => {
  it.each(NUMBER_CLASSES)('gives only numbers of class %s', (numberClass) => {
    const classes = sampleCandidates(numberClass, MAX_NUMBER).map(classifyNumber);
    expect(new Set(classes)).toEqual(new Set([numberClass]));
  });

  it.each([100, 1000] as const)('puts the maximum of range %i with the decades', (range) => {
    const expectedNumbers = [10, 20, 30, 40, 50, 60, 70, 80, 90, range];
    expect(listDistinctNumbers(sampleCandidates('decade', range))).toEqual(expectedNumbers);
  });

  it.each([4, 5, 6])('gives a third of the large numbers %i digits', (digitCount) => {
    const numbers = sampleCandidates('large', MAX_NUMBER);
    const share = computeShare(numbers, (value) => Math.min(countDigits(value), 6) === digitCount);
    expect(share).toBeCloseTo(1 / 3, 1);
  });

  it.each([190, 47_000, MAX_NUMBER])('gives the round number %i', (value) => {
    expect(sampleCandidates(classifyNumber(value), MAX_NUMBER)).toContain(value);
  });
});

describe('drawNumber', () => {
  it.each([20, 100] as const)('reaches exactly the numbers from 0 to %i', (range) => {
    const expectedNumbers = Array.from({ length: range + 1 }, (_, index) => index);
    expect(listDistinctNumbers(sampleNumbers(range))).toEqual(expectedNumbers);
  });

  it('draws 100 as one of ten decades in one of four classes', () => {
    expect(computeShare(sampleNumbers(100), (value) => value === 100)).toBeCloseTo(1 / 40, 2);
  });

  it('never draws an excluded number, even from a class of two', () => {
    expect(sampleNumbers(20, [10])).not.toContain(10);
  });
});
