import type { Locator, Page } from '@playwright/test';

import type { Point } from '../../src/domain/geometry';

/** A finger that lifts while it moves starts a fling, and Chromium then swallows the next tap. */
const FLING_TIMEOUT_MS = 100;

/** One finger touches down on the first point, rests for `holdMs`, follows the path and lifts. */
export async function touchPath(page: Page, points: readonly Point[], holdMs = 0) {
  const session = await page.context().newCDPSession(page);
  for (const [index, { x, y }] of points.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
    if (index === 0) await page.waitForTimeout(holdMs);
  }
  await page.waitForTimeout(FLING_TIMEOUT_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function getBounds(locator: Locator) {
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${locator} is not visible`);
  return bounds;
}
