import { expect, test, type Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { longPress, showPanel, typeNumber } from '../support/explore';
import { openHome, tapButton, tapTab } from '../support/openApp';
import { writeDigits } from '../support/writing';

async function captureBoard(page: Page, value: number) {
  await typeNumber(page, value);
  await showPanel(page, 'Legen');
  await captureScreen(page, `explore-material-${value}`);
}

async function captureSeparateCards(page: Page, name: string) {
  await page.getByRole('button', { name: /auseinanderziehen/ }).tap();
  await captureScreen(page, `${name}-apart`, 800);
  await page.getByRole('button', { name: /übereinanderlegen/ }).tap();
}

async function captureReversal(page: Page, value: number) {
  const toggle = page.getByRole('switch', { name: 'Umkehrzahl' });
  await typeNumber(page, value);
  await toggle.tap();
  await captureScreen(page, `explore-reversal-${value}`);
  await toggle.tap();
}

test('material in range 100', async ({ page }) => {
  await openHome(page, { seenGestures: [] });
  await captureScreen(page, 'explore-material-0', 1200);
  await captureBoard(page, 47);
  await captureBoard(page, 100);
});

test('loose cubes', async ({ page }) => {
  await openHome(page);
  await typeNumber(page, 59);
  await showPanel(page, 'Legen');
  await longPress(page, page.getByTestId('column-Z'));
  await longPress(page, page.getByTestId('column-Z'));
  await expect(page.getByLabel('29 Einerwürfel')).toBeVisible();
  await captureScreen(page, 'explore-material-29-loose');
  await longPress(page, page.getByTestId('column-Z'));
  await captureScreen(page, 'explore-split-refused');
});

test('panels in range 100', async ({ page }) => {
  await openHome(page, { speechRate: 0.5 });
  await showPanel(page, 'Schreiben');
  await writeDigits(page, '47');
  await captureScreen(page, 'explore-writing-47');
  await showPanel(page, 'Karten');
  await captureScreen(page, 'explore-cards-47');
  await captureSeparateCards(page, 'explore-cards-47');
  await showPanel(page, 'Legen');
  await tapButton(page, 'In Teilen');
  await expect(page.getByTestId('lit-material-E')).toBeVisible();
  await captureScreen(page, 'explore-spoken-sieben', 0);
});

test('range 20', async ({ page }) => {
  await openHome(page, { range: 20, micEnabled: false });
  await captureBoard(page, 13);
  await showPanel(page, 'Karten');
  await captureScreen(page, 'explore-cards-13');
  await typeNumber(page, 135);
  await captureScreen(page, 'explore-digit-refused');
  await captureReversal(page, 13);
});

test('range 1000', async ({ page }) => {
  await openHome(page, { range: 1000 });
  await captureBoard(page, 247);
  await showPanel(page, 'Karten');
  await captureScreen(page, 'explore-cards-247');
  await captureSeparateCards(page, 'explore-cards-247');
  await captureReversal(page, 247);
});

test('range 1 000 000', async ({ page }) => {
  await openHome(page, { range: 1_000_000 });
  await captureBoard(page, 9999);
  await captureBoard(page, 1_000_000);
  await captureBoard(page, 727_727);
  await showPanel(page, 'Karten');
  await page.getByRole('radio', { name: 'Hunderttausender' }).tap();
  await captureSeparateCards(page, 'explore-cards-727727');
  await showPanel(page, 'Schreiben');
  await captureScreen(page, 'explore-writing-line');
  await captureReversal(page, 47_023);
  await captureReversal(page, 727_727);
});

test('Umkehrzahl', async ({ page }) => {
  await openHome(page);
  await captureReversal(page, 40);
  await captureReversal(page, 44);
  await captureReversal(page, 47);
  await showPanel(page, 'Legen');
  await page.getByRole('switch', { name: 'Umkehrzahl' }).tap();
  await captureScreen(page, 'explore-reversal-47-material');
});

test('listening and muted', async ({ page }) => {
  await openHome(page);
  await typeNumber(page, 47);
  await tapButton(page, 'Zahl sagen');
  const hidingStyle = await page.addStyleTag({
    content: '[data-testid="simulated-listener"] { display: none }',
  });
  await captureScreen(page, 'explore-listening');
  await hidingStyle.evaluate((style: Element) => style.remove());

  await tapTab(page, 'Detektiv');
  await tapButton(page, 'Fallen suchen');
  await page.getByRole('button', { name: /Ton aus/ }).tap();
  await page
    .getByRole('button', { name: /beenden/i })
    .first()
    .tap();
  await tapTab(page, 'Entdecken');
  await tapButton(page, 'In Teilen');
  await expect(page.getByTestId('lit-word-segment')).toBeVisible();
  await captureScreen(page, 'explore-muted', 0);
});
