import { expect, test } from '@playwright/test';

import { DIRECTIONS } from '../../src/domain/practice/direction';
import { captureScreen } from '../support/captureScreen';
import { getButton, tapButton } from '../support/openApp';
import { enterAnswer, openTask, sayTranscript, solveSession } from '../support/practice';
import { writeDigits } from '../support/writing';

const SWAP_TIMEOUT_MS = 3000;
const SPOKEN_PROMPT_SEED = '2';

const TASK_VARIANTS = [
  { target: 47, helpMode: 1, range: 100 },
  { target: 13, helpMode: 2, range: 20 },
  { target: 386, helpMode: 3, range: 1000 },
  { target: 727_727, helpMode: 1, range: 1_000_000 },
] as const;

for (const direction of DIRECTIONS) {
  for (const { target, helpMode, range } of TASK_VARIANTS) {
    const name = `task-${direction}-${target}-level-${helpMode}`;
    test(name, async ({ page }) => {
      await openTask(page, direction, target, { helpMode, range });
      await captureScreen(page, `${name}-a-question`);
      await enterAnswer(page, direction, target);
      await captureScreen(page, `${name}-b-answered`);
      await tapButton(page, 'Prüfen');
      await captureScreen(page, `${name}-c-correct`);
    });
  }
}

for (const [target, answer] of [
  [47, '74'],
  [40, '04'],
  [347, '374'],
  [727_745, '772754'],
] as const) {
  test(`reversal of ${target}`, async ({ page }) => {
    await openTask(page, 'hear_write', target);
    await writeDigits(page, answer);
    await tapButton(page, 'Prüfen');
    await captureScreen(page, `reversal-${target}-a-correction`, SWAP_TIMEOUT_MS);
    await tapButton(page, 'Weiter');
    await captureScreen(page, `reversal-${target}-b-contrast`);
    await tapButton(page, `Ziffern ${[...(target === 47 ? '47' : answer)].join(', ')}`);
    await captureScreen(page, `reversal-${target}-c-chosen`);
  });
}

for (const [target, answer] of [
  [14, 40],
  [305, 35],
  [727_727, 123_456],
]) {
  test(`${answer} for ${target}`, async ({ page }) => {
    await openTask(page, 'identify_material', target);
    await enterAnswer(page, 'identify_material', answer);
    await tapButton(page, 'Prüfen');
    await captureScreen(page, `state-wrong-${target}`);
  });
}

for (const target of [47, 727_727]) {
  test(`muted dictation of ${target}`, async ({ page }) => {
    await openTask(page, 'hear_write', target);
    await tapButton(page, 'Ton ausschalten');
    await captureScreen(page, `state-muted-${target}`);
  });
}

for (const [name, readings] of Object.entries({ unsure: '1/7', unreadable: 'x', mirrored: '7m' })) {
  test(`${name} handwriting`, async ({ page }) => {
    await openTask(page, 'hear_write', 7, {}, { readings });
    await writeDigits(page, '7');
    await tapButton(page, 'Prüfen');
    await captureScreen(page, `state-${name}`);
  });
}

for (const target of [47, 727_727]) {
  test(`spoken build_word prompt for ${target}`, async ({ page }) => {
    await openTask(page, 'build_word', target, {}, { seed: SPOKEN_PROMPT_SEED });
    await expect(getButton(page, 'Noch mal')).toBeVisible();
    await captureScreen(page, `state-spoken-word-${target}`);
  });
}

test('first dictation', async ({ page }) => {
  await openTask(page, 'hear_write', 47, { seenGestures: [] });
  await captureScreen(page, 'state-first-dictation', 1400);
});

test('listening', async ({ page }) => {
  await openTask(page, 'read_aloud', 86);
  await page.addStyleTag({ content: '[data-testid="simulated-listener"] { display: none }' });
  await tapButton(page, 'Zahl sagen');
  await captureScreen(page, 'state-listening');
});

test('no number heard', async ({ page }) => {
  await openTask(page, 'read_aloud', 86);
  await sayTranscript(page, 'Waschmaschine');
  await captureScreen(page, 'state-no-number');
});

test('leaving a session', async ({ page }) => {
  await openTask(page, 'identify_material', 47);
  await enterAnswer(page, 'identify_material', 74);
  await tapButton(page, 'Prüfen');
  await tapButton(page, 'Runde beenden');
  await captureScreen(page, 'state-leaving');
});

test('session end', async ({ page }) => {
  await openTask(page, 'identify_material', 47);
  await solveSession(page);
  await captureScreen(page, 'state-session-end', 1500);
});
