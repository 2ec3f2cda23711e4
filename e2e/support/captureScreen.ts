import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const ANIMATION_TIMEOUT_MS = 600;

/** Saves screenshots/<viewport>/<name>.png and fails on a serious or critical axe finding. */
export async function captureScreen(page: Page, name: string, waitMs = ANIMATION_TIMEOUT_MS) {
  const viewportName = test.info().project.name.replace('screenshots-', '');
  await page.waitForTimeout(waitMs);
  await page.screenshot({ path: `screenshots/${viewportName}/${name}.png` });

  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousFindings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(seriousFindings, `axe findings on ${name}`).toEqual([]);
}
