import { expect, test, type Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { getButton, openHome, tapTab } from '../support/openApp';

async function captureSetup(page: Page, name: string) {
  await tapTab(page, 'Üben');
  await captureScreen(page, name);
  await expect(getButton(page, 'Los geht’s')).toBeInViewport({ ratio: 1 });
}

test('setup with the default settings', async ({ page }) => {
  await openHome(page);
  await captureSetup(page, 'setup-default');
});

test('setup with all four ranges', async ({ page }) => {
  await openHome(page, { range: 1_000_000, helpMode: 1 });
  await captureSetup(page, 'setup-1000000');

  const sheetButton = getButton(page, 'Zahlenraum und Hilfe');
  if (await sheetButton.isVisible()) {
    await sheetButton.tap();
    await captureScreen(page, 'setup-difficulty-sheet');
  }
});

test('setup with the microphone denied', async ({ page }) => {
  await openHome(page, { range: 20 }, { microphone: 'denied' });
  await captureSetup(page, 'setup-denied');
});

test('setup with nothing selected', async ({ page }) => {
  await openHome(page, { directions: ['hear_write', 'read_aloud'] }, { microphone: 'unavailable' });
  await tapTab(page, 'Üben');
  await page.getByRole('checkbox', { name: 'Hören und schreiben' }).tap();
  await captureSetup(page, 'setup-nothing-selected');
});

test('setup with no usable direction', async ({ page }) => {
  await openHome(page, { directions: ['read_aloud'], micEnabled: false });
  await captureSetup(page, 'setup-nothing-usable');
});
