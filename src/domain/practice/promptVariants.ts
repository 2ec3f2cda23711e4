import { createSeededRandom } from '../random';
import type { PracticePrompt } from './practiceSession';

type PromptSeed = Pick<PracticePrompt, 'seed' | 'helpLevel'>;

function drawBoolean(seed: number): boolean {
  return createSeededRandom(seed)() < 0.5;
}

/** Half the build_word prompts are spoken; the others show digits. */
export function isWordPromptSpoken({ seed }: PromptSeed): boolean {
  return drawBoolean(seed);
}

/** From level 2, cubes lie left of the rods half the time, so the child reads values, not positions. */
export function isMaterialOrderReversed({ seed, helpLevel }: PromptSeed): boolean {
  return helpLevel >= 2 && drawBoolean(seed);
}
