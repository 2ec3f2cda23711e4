import { computeShare, drawSamples, listDistinctNumbers } from '../../test/sampling';
import {
  createSeededRandom,
  drawElement,
  drawInteger,
  drawWeightedElement,
  shuffleElements,
} from './random';

function takeValues(seed: number): number[] {
  return Array.from({ length: 1000 }, createSeededRandom(seed));
}

describe('createSeededRandom', () => {
  it('repeats its sequence for the same seed', () => {
    expect(takeValues(7)).toEqual(takeValues(7));
  });

  it('gives another sequence for another seed', () => {
    expect(takeValues(7)).not.toEqual(takeValues(8));
  });

  it('stays in [0, 1)', () => {
    expect(takeValues(7).filter((value) => value < 0 || value >= 1)).toEqual([]);
  });
});

describe('drawInteger', () => {
  it('includes both bounds and nothing beyond', () => {
    const samples = drawSamples(200, (random) => drawInteger(random, 3, 6));
    expect(listDistinctNumbers(samples)).toEqual([3, 4, 5, 6]);
  });
});

describe('drawElement', () => {
  it('can draw 0', () => {
    expect(drawElement(createSeededRandom(1), [0])).toBe(0);
  });

  it('rejects an empty list', () => {
    expect(() => drawElement(createSeededRandom(1), [])).toThrow(RangeError);
  });
});

describe('drawWeightedElement', () => {
  it('draws in proportion to the weights', () => {
    const samples = drawSamples(5000, (random) =>
      drawWeightedElement(random, [1, 3], (weight) => weight),
    );
    expect(computeShare(samples, (sample) => sample === 3)).toBeCloseTo(0.75, 1);
  });

  it('rejects an empty list', () => {
    expect(() => drawWeightedElement(createSeededRandom(1), [], () => 1)).toThrow(RangeError);
  });
});

describe('shuffleElements', () => {
  it('gives every permutation and nothing else', () => {
    const samples = drawSamples(200, (random) =>
      Number(shuffleElements(random, [1, 2, 3]).join('')),
    );
    expect(listDistinctNumbers(samples)).toEqual([123, 132, 213, 231, 312, 321]);
  });
});
