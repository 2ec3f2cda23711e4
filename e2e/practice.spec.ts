import { expect, test } from '@playwright/test';

import { DIRECTIONS } from '../src/domain/practice/direction';
import { getButton, openHome, tapButton } from './support/openApp';
import { openTask, solveSession, startPractice } from './support/practice';
import { writeDigits } from './support/writing';

test('74 drawn by touch for 47 leads through the Correction to the contrast task', async ({
  page,
}) => {
  await openTask(page, 'hear_write', 47);

  await writeDigits(page, '74');
  await tapButton(page, 'Prüfen');
  await expect(page.getByLabel('Aus 74 wird 47')).toBeVisible();
  await tapButton(page, 'Weiter');

  await expect(getButton(page, 'Ziffern 4, 7')).toBeVisible();
  await expect(getButton(page, 'Ziffern 7, 4')).toBeVisible();
});

test('a mixed session has all five directions', async ({ page }) => {
  await openHome(page);
  await startPractice(page);

  const directions = await solveSession(page);

  expect(new Set(directions)).toEqual(new Set(DIRECTIONS));
});

test('an answered task is still counted after a restart', async ({ page }) => {
  await openTask(page, 'hear_write', 47);
  await writeDigits(page, '47');
  await tapButton(page, 'Prüfen');
  await expect(page.getByText('Richtig!')).toBeVisible();

  await page.reload();
  await tapButton(page, 'Mia');

  await expect(page.getByText('1 heute')).toBeVisible();
});
