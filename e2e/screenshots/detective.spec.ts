import { test } from '@playwright/test';

import { findTrapType, type TrapType } from '../../src/domain/detective/trap';
import type { NumberRange } from '../../src/domain/numbers/numberRange';
import { formatNumberWord } from '../../src/domain/numbers/numberWord';
import { findRoundSeed, getJudgementLabel, getRound } from '../../test/detectiveRounds';
import { captureScreen } from '../support/captureScreen';
import { playRound, startRound } from '../support/detective';
import { openHome, tapButton, tapTab } from '../support/openApp';

interface Scenario {
  range: NumberRange;
  trapType: TrapType | null;
  isCorrect: boolean;
  /** Picks a long word, which is the hardest to fit. */
  minWordLength?: number;
}

const SCENARIOS: Scenario[] = [
  { range: 20, trapType: 'reversal', isCorrect: false },
  { range: 20, trapType: 'zero_misplaced', isCorrect: true },
  { range: 100, trapType: 'teen_ty', isCorrect: true },
  { range: 100, trapType: null, isCorrect: true, minWordLength: 16 },
  { range: 1000, trapType: 'reversal', isCorrect: true, minWordLength: 28 },
  { range: 1_000_000, trapType: 'reversal', isCorrect: true, minWordLength: 60 },
  { range: 1_000_000, trapType: 'teen_ty', isCorrect: false, minWordLength: 45 },
  { range: 1_000_000, trapType: 'zero_misplaced', isCorrect: false },
  { range: 1_000_000, trapType: null, isCorrect: false, minWordLength: 60 },
];

test('Detective start', async ({ page }) => {
  await openHome(page);
  await tapTab(page, 'Detektiv');
  await captureScreen(page, 'detective-start');
});

for (const { range, trapType, isCorrect, minWordLength = 0 } of SCENARIOS) {
  const name = `detective-${range}-${trapType ?? 'match'}`;
  test(name, async ({ page }) => {
    const seed = findRoundSeed(
      range,
      (pair) =>
        findTrapType(pair) === trapType &&
        formatNumberWord(pair.wordNumber).length >= minWordLength,
    );
    await startRound(page, range, seed);
    await captureScreen(page, `${name}-question`);
    await tapButton(page, getJudgementLabel(getRound(range, seed)[0], isCorrect));
    await captureScreen(page, `${name}-${isCorrect ? 'correct' : 'wrong'}`);
  });
}

test('Detective muted', async ({ page }) => {
  await startRound(page, 100, 1);
  await tapButton(page, 'Ton ausschalten');
  await tapButton(page, 'Wort anhören');
  await captureScreen(page, 'detective-muted', 150);
});

test('Detective end', async ({ page }) => {
  await playRound(page, 1);
  await captureScreen(page, 'detective-end', 1500);
});
