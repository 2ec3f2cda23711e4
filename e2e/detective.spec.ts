import { expect, test } from '@playwright/test';

import { playRound, startRound } from './support/detective';
import { getButton, tapButton } from './support/openApp';
import { getBounds } from './support/touch';

test('a Detective round ends with its score and counts for today', async ({ page }) => {
  await playRound(page, 2);
  await expect(page.getByLabel('8 von 10 richtig')).toBeVisible();

  await tapButton(page, 'Fertig');

  await expect(page.getByText('10 heute').last()).toBeVisible();
});

test('a double tap on "Weiter" does not judge the next pair', async ({ page }) => {
  await startRound(page, 100, 1);
  await tapButton(page, 'passt');
  await getButton(page, 'Weiter').tap({ trial: true });
  const { x, y, width, height } = await getBounds(getButton(page, 'Weiter'));

  await page.mouse.dblclick(x + width / 4, y + height / 2);

  await expect(page.getByLabel('Aufgabe 2 von 10')).toBeVisible();
  await expect(getButton(page, 'passt')).toBeVisible();
});
