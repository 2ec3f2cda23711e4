import type { Page } from '@playwright/test';

import type { NumberRange } from '../../src/domain/numbers/numberRange';
import { getJudgementLabel, getRound } from '../../test/detectiveRounds';
import { openHome, tapButton, tapTab } from './openApp';

export async function startRound(page: Page, range: NumberRange, seed: number) {
  await openHome(page, { range }, { seed: String(seed) });
  await tapTab(page, 'Detektiv');
  await tapButton(page, 'Fallen suchen');
}

/** Plays a whole round in range 100, in which the first `missCount` judgements are wrong. */
export async function playRound(page: Page, missCount: number) {
  await startRound(page, 100, 1);
  for (const [index, pair] of getRound(100, 1).entries()) {
    await tapButton(page, getJudgementLabel(pair, index >= missCount));
    await tapButton(page, 'Weiter');
  }
}
