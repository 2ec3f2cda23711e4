import { isMaterialOrderReversed, isWordPromptSpoken } from './promptVariants';

const SEEDS = Array.from({ length: 1000 }, (_, seed) => seed);

function getShare(predicate) {
  return SEEDS.filter(predicate).length / SEEDS.length;
}

it('speaks half the build_word prompts', () => {
  expect(getShare((seed) => isWordPromptSpoken({ seed, helpLevel: 1 }))).toBeCloseTo(0.5, 1);
});

it('never puts the cubes left of the rods at level 1', () => {
  expect(getShare((seed) => isMaterialOrderReversed({ seed, helpLevel: 1 }))).toBe(0);
});

it.each([2, 3])('puts them there half the time at level %i', (helpLevel) => {
  expect(getShare((seed) => isMaterialOrderReversed({ seed, helpLevel }))).toBeCloseTo(0.5, 1);
});
