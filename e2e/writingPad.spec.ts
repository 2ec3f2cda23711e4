import { expect, test, type Page } from '@playwright/test';

import { getCentre } from '../src/domain/geometry';
import { getBounds } from './support/touch';
import { openTask } from './support/practice';
import { getPadFrames, writeDigits } from './support/writing';

async function getFirstFrameCentre(page: Page) {
  const [frame] = await getPadFrames(page);
  if (!frame) throw new Error('the pad has no frame');
  return getCentre(frame);
}

test('ink follows the finger from the first touch point, before it lifts', async ({ page }) => {
  await openTask(page, 'hear_write', 47);
  const { x, y } = await getFirstFrameCentre(page);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchMove',
    touchPoints: [{ x: x + 30, y: y + 60 }],
  });

  const surface = await getBounds(page.getByTestId('writing-surface'));
  const liveInk = page.getByTestId('live-ink');
  await expect(liveInk).toHaveAttribute('d', /Q/);
  const [startX = NaN, startY = NaN] = (await liveInk.getAttribute('d'))?.match(/[\d.]+/g) ?? [];
  expect(surface.x + Number(startX)).toBeCloseTo(x, 0);
  expect(surface.y + Number(startY)).toBeCloseTo(y, 0);
});

test('a finger writes while a palm rests on the pad', async ({ page }) => {
  await openTask(page, 'hear_write', 47);
  const { x, y } = await getFirstFrameCentre(page);
  const palm = { id: 0, x: x + 150, y: y + 80 };
  const getFinger = (offsetY: number) => ({ id: 1, x, y: y + offsetY });
  const session = await page.context().newCDPSession(page);
  for (const [type, touchPoints] of [
    ['touchStart', [palm]],
    ['touchStart', [palm, getFinger(-60)]],
    ['touchMove', [{ ...palm, x: palm.x + 18 }, getFinger(0)]],
    ['touchMove', [{ ...palm, x: palm.x + 18 }, getFinger(60)]],
    ['touchEnd', [getFinger(60)]],
    ['touchEnd', []],
  ] as const) {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [...touchPoints] });
  }
  await expect(page.getByLabel('Schreibfeld Zehner: 1')).toBeVisible();
  await expect(page.getByTestId('ink-stroke')).toHaveCount(1);
});

test('a stylus writes like a finger', async ({ page }) => {
  await openTask(page, 'hear_write', 47);
  const { x, y } = await getFirstFrameCentre(page);
  const session = await page.context().newCDPSession(page);
  for (const [type, offsetY] of [
    ['mousePressed', -60],
    ['mouseMoved', 0],
    ['mouseMoved', 60],
    ['mouseReleased', 60],
  ] as const) {
    const pen = { pointerType: 'pen', button: 'left', buttons: 1 } as const;
    await session.send('Input.dispatchMouseEvent', { type, x, y: y + offsetY, ...pen });
  }
  await expect(page.getByLabel('Schreibfeld Zehner: 1')).toBeVisible();
});

test('the free line reads six digits that are written out of order', async ({ page }) => {
  await openTask(page, 'hear_write', 475_819, { helpMode: 3 });
  await writeDigits(page, '475819', [0, 2, 1, 3, 5, 4]);
  await expect(page.getByLabel('Schreiblinie: 4, 7, 5, 8, 1, 9')).toBeVisible();
});
