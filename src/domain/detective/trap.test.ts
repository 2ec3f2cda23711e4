import { listDistractors } from './trap';

describe('listDistractors', () => {
  it.each([
    [47, 'reversal', [74]],
    [47_023, 'reversal', [47_032, 74_023]],
    [40, 'teen_ty', [14]],
    [47, 'zero_misplaced', [407, 470]],
  ] as const)('gives %i the %s distractors %j', (number, trapType, expectedNumbers) => {
    expect(listDistractors(number, trapType, 1_000_000)).toEqual(expectedNumbers);
  });

  it('gives no reversal that needs a leading zero', () => {
    expect(listDistractors(40, 'reversal', 100)).toEqual([]);
  });

  it('gives no moved zero that is a reversal', () => {
    expect(listDistractors(305, 'zero_misplaced', 1000)).toEqual([35]);
  });

  it('gives none above the maximum', () => {
    expect(listDistractors(47, 'zero_misplaced', 100)).toEqual([]);
  });
});
