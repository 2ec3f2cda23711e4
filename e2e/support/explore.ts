import { expect, type Locator, type Page } from '@playwright/test';

import { getBounds, touchPath } from './touch';

const DRAG_STEP_COUNT = 8;
const LONG_PRESS_MS = 800;

export async function getCentre(locator: Locator) {
  const { x, y, width, height } = await getBounds(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

export async function listDragPoints(source: Locator, target: Locator) {
  const [start, end] = [await getCentre(source), await getCentre(target)];
  return Array.from({ length: DRAG_STEP_COUNT + 1 }, (_, step) => ({
    x: start.x + ((end.x - start.x) * step) / DRAG_STEP_COUNT,
    y: start.y + ((end.y - start.y) * step) / DRAG_STEP_COUNT,
  }));
}

export async function dragTo(page: Page, source: Locator, target: Locator) {
  await touchPath(page, await listDragPoints(source, target));
}

export async function longPress(page: Page, locator: Locator) {
  await touchPath(page, [await getCentre(locator)], LONG_PRESS_MS);
}

/** Selects a panel on a phone. A tablet has no tabs, since it shows every panel. */
export async function showPanel(page: Page, name: string) {
  const tab = page.getByRole('radio', { name, exact: true });
  if (await tab.isVisible()) await tab.tap();
}

/** Replaces the number through the digit pad, which stays open. */
export async function typeNumber(page: Page, value: number) {
  await showPanel(page, 'Tippen');
  const pad = page.getByTestId('digit-panel');
  const clearKey = pad.getByRole('button', { name: 'Alles weg', exact: true });
  if (await clearKey.isEnabled()) await clearKey.tap();
  for (const digit of String(value)) await pad.getByRole('button', { name: digit }).tap();
}

export async function expectNumber(page: Page, value: number) {
  const digits = page.getByTestId('explore-number').getByRole('group').first();
  await expect(digits).toHaveAttribute('aria-label', String(value));
}
