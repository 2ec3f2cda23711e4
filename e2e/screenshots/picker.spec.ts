import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { openApp, openHome, tapButton } from '../support/openApp';

const LONG_NAME = 'Maximiliane-Wilhelma';

test('empty picker', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'picker-empty');
});

test('picker with five children', async ({ page }) => {
  const names = ['Mia', 'Emre', 'Lotte', 'Jonas', 'Yara'];
  await openApp(page, { profiles: names.map((name) => ({ name })) });
  await captureScreen(page, 'picker-five');
});

test('picker with 30 children and a long name', async ({ page }) => {
  const names = [LONG_NAME, ...Array.from({ length: 29 }, (_, index) => `Kind ${index + 2}`)];
  await openApp(page, { profiles: names.map((name) => ({ name })) });
  await captureScreen(page, 'picker-thirty');
});

test('Home with a long name', async ({ page }) => {
  await openHome(page, { name: LONG_NAME, range: 1_000_000 });
  await captureScreen(page, 'home-long-name');
});

test('error screen', async ({ page }) => {
  await openApp(page, { profiles: [{ name: 'Mia' }] });
  // Home reads the date while it renders.
  await page.evaluate(() => {
    window.Date = class extends Date {
      getDate(): number {
        throw new Error('getDate is broken');
      }
    } as DateConstructor;
  });
  await tapButton(page, 'Mia');
  await expect(page.getByText('Hoppla!')).toBeVisible();
  await captureScreen(page, 'error');
});
