import type { Page } from '@playwright/test';

import type { Rect } from '../../src/domain/geometry';
import type { Polyline } from '../../src/handwriting/polyline';
import { createPadPaths } from '../../test/digitShapes';
import { touchPath } from './touch';

/** The visible boxes from left to right, or the one line, in page coordinates. */
export async function getPadFrames(page: Page): Promise<Rect[]> {
  const frames = page.getByTestId('writing-frame').filter({ visible: true });
  // A trial click waits until the pad has stopped moving and nothing covers it.
  await frames.first().click({ trial: true });
  const boxes = await Promise.all((await frames.all()).map((frame) => frame.boundingBox()));
  return boxes.filter((box) => box !== null);
}

/** Draws each polyline as one stroke with touch events. */
async function drawPaths(page: Page, polylines: readonly Polyline[]): Promise<void> {
  for (const polyline of polylines) await touchPath(page, polyline);
}

/**
 * Writes `digits` on the pad; a space leaves a box empty. `order` lists the digits' indices in
 * writing order: `writeDigits(page, '47', [1, 0])` writes the 7 first.
 */
export async function writeDigits(
  page: Page,
  digits: string,
  order?: readonly number[],
): Promise<void> {
  const digitPaths = createPadPaths(digits, await getPadFrames(page));
  await drawPaths(page, order?.flatMap((index) => digitPaths[index] ?? []) ?? digitPaths.flat());
}
