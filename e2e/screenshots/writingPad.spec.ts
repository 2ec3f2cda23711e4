import { test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { tapButton } from '../support/openApp';
import { openTask } from '../support/practice';
import { writeDigits } from '../support/writing';

test('two boxes, with the hint and with ink', async ({ page }) => {
  await openTask(page, 'hear_write', 47, { seenGestures: [] });
  await captureScreen(page, 'writing-hint', 1200);
  await writeDigits(page, '47');
  await captureScreen(page, 'writing-two-boxes');
});

test('seven boxes', async ({ page }) => {
  await openTask(page, 'hear_write', 1_000_000);
  await writeDigits(page, '1000000');
  await captureScreen(page, 'writing-seven-boxes');
});

test('the free line', async ({ page }) => {
  await openTask(page, 'hear_write', 235_689, { helpMode: 3 });
  await writeDigits(page, '235689');
  await captureScreen(page, 'writing-free-line');
});

test('an unsure digit', async ({ page }) => {
  await openTask(page, 'hear_write', 27, {}, { readings: '2,1/7' });
  await writeDigits(page, '21');
  await tapButton(page, 'Prüfen');
  await captureScreen(page, 'writing-digit-choice');
});
