import * as fc from 'fast-check';

import { MAX_NUMBER } from '../numbers/numberRange';
import { classifyAnswer } from './classifyAnswer';

describe('classifyAnswer', () => {
  it('finds no error in the digits of the target', () => {
    const property = fc.property(fc.integer({ min: 0, max: MAX_NUMBER }), (target) => {
      expect(classifyAnswer(target, String(target))).toBe('none');
    });
    fc.assert(property, { seed: 1, examples: [[47]] });
  });

  it.each([
    [47, '74'],
    [13, '31'],
    [40, '04'],
    [305, '350'],
    [347, '374'],
    [47_023, '74023'],
    [47_023, '47032'],
    [47_023, '74032'],
    [40_000, '04000'],
  ])('calls %i → %s a reversal', (target, answer) => {
    expect(classifyAnswer(target, answer)).toBe('reversal');
  });

  it.each([
    [14, '40'],
    [70, '17'],
    [314, '340'],
    [16_000, '60000'],
    [16_040, '16014'],
    [16_040, '60014'],
  ])('calls %i → %s a teen/ty confusion', (target, answer) => {
    expect(classifyAnswer(target, answer)).toBe('teen_ty');
  });

  it.each([
    [47, '407'],
    [47, '704'],
    [40, '4'],
    [7, '70'],
    [47, '047'],
    [0, '00'],
    [305, '35'],
    [123, '10023'],
    [642, '600402'],
    [3426, '3000400620'],
    [47_023, '7400032'],
    [1_000_000, '100000'],
  ])('calls %i → %s a misplaced zero', (target, answer) => {
    expect(classifyAnswer(target, answer)).toBe('zero_misplaced');
  });

  it.each([
    [46, '56'],
    [12, '20'],
    [347, '437'],
    [347, '743'],
    [642, '610042'],
    [47, '9999999999999999'],
    [47, 'siebenvierzig'],
  ])('calls %i → %s another error', (target, answer) => {
    expect(classifyAnswer(target, answer)).toBe('other');
  });

  it('calls a reversal in one group with a teen/ty confusion in the other another error', () => {
    expect(classifyAnswer(47_014, '74040')).toBe('other');
  });
});
