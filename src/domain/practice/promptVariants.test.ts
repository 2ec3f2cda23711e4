import { computeShare } from '../../../test/sampling';
import { isMaterialOrderReversed, isWordPromptSpoken } from './promptVariants';

const SEEDS = Array.from({ length: 1000 }, (_, seed) => seed);

it('speaks half the build_word prompts', () => {
  expect(computeShare(SEEDS, (seed) => isWordPromptSpoken({ seed, helpLevel: 1 }))).toBeCloseTo(
    0.5,
    1,
  );
});

it('never puts the cubes left of the rods at level 1', () => {
  expect(computeShare(SEEDS, (seed) => isMaterialOrderReversed({ seed, helpLevel: 1 }))).toBe(0);
});

it.each([2, 3] as const)('puts them there half the time at level %i', (helpLevel) => {
  expect(computeShare(SEEDS, (seed) => isMaterialOrderReversed({ seed, helpLevel }))).toBeCloseTo(
    0.5,
    1,
  );
});
