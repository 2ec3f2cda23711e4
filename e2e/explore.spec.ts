import { expect, test, type Page } from '@playwright/test';

import {
  dragTo,
  expectNumber,
  getCentre,
  listDragPoints,
  longPress,
  showPanel,
  typeNumber,
} from './support/explore';
import { getButton, openHome, tapButton } from './support/openApp';

async function openBoard(page: Page, value: number) {
  await openHome(page);
  await typeNumber(page, value);
  await showPanel(page, 'Legen');
}

/** Starts a drag and leaves the finger down. */
async function holdDrag(page: Page, sourceId: string, targetId: string) {
  const points = await listDragPoints(page.getByTestId(sourceId), page.getByTestId(targetId));
  const session = await page.context().newCDPSession(page);
  for (const [index, point] of points.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
  }
  return session;
}

test('dragging a tenth cube forms a rod', async ({ page }) => {
  await openBoard(page, 9);

  await dragTo(page, page.getByTestId('supply-E'), page.getByTestId('column-E'));

  await expectNumber(page, 10);
  await expect(page.getByTestId('piece-Z')).toHaveCSS('opacity', '1');
  await expect(page.getByTestId('piece-E')).toHaveCount(0);
});

test('a tap on the supply adds exactly one piece', async ({ page }) => {
  await openHome(page);

  await tapButton(page, 'Zehnerstange dazulegen');
  await tapButton(page, 'Einerwürfel dazulegen');

  await expectNumber(page, 11);
});

test('a long-press splits a rod, and "Bündeln" joins the cubes again', async ({ page }) => {
  await openBoard(page, 47);

  await longPress(page, page.getByTestId('piece-Z').first());
  await expect(page.getByTestId('piece-E')).toHaveCount(17);
  await tapButton(page, 'Bündeln');

  await expect(page.getByTestId('piece-E')).toHaveCount(7);
  await expect(getButton(page, 'Bündeln')).toBeHidden();
  await expectNumber(page, 47);
});

test('dragging a rod off the board removes it', async ({ page }) => {
  await openBoard(page, 47);

  await dragTo(page, page.getByTestId('piece-Z').first(), page.getByTestId('explore-number'));

  await expectNumber(page, 37);
});

test('a dragged rod follows the finger', async ({ page }) => {
  await openBoard(page, 10);
  const finger = await getCentre(page.getByTestId('column-E'));

  await holdDrag(page, 'piece-Z', 'column-E');

  const ghost = page.getByTestId('drag-ghost-Z').first();
  await expect(ghost).toHaveCSS('opacity', '1');
  await expect
    .poll(() => getCentre(ghost))
    .toEqual({ x: expect.closeTo(finger.x, -0.5), y: expect.closeTo(finger.y, -0.5) });
});

test('a touch that the system cancels off the board returns its rod', async ({ page }) => {
  await openBoard(page, 10);
  const session = await holdDrag(page, 'piece-Z', 'explore-number');
  await expect(page.getByTestId('piece-Z')).toHaveCSS('opacity', '0');

  await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });

  await expect(page.getByTestId('piece-Z')).toHaveCSS('opacity', '1');
  await expectNumber(page, 10);
});

test('a card slides over the zero of the card below it', async ({ page }) => {
  await openHome(page);
  await showPanel(page, 'Karten');

  await page.getByRole('checkbox', { name: 'Karte 40', exact: true }).tap();
  await page.getByRole('checkbox', { name: 'Karte 7', exact: true }).tap();

  const stack = page.getByTestId('card-stack');
  await expect(async () => {
    const zero = await getCentre(stack.getByText('0'));
    const seven = await getCentre(stack.getByText('7'));
    expect(Math.hypot(zero.x - seven.x, zero.y - seven.y)).toBeLessThan(1);
  }).toPass();
  await expectNumber(page, 47);
});
