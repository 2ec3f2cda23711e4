import { expect, test, type Page } from '@playwright/test';

import { typeNumber } from './support/explore';
import { openHome, tapButton, tapTab } from './support/openApp';
import { openTask } from './support/practice';

const CLIP_URL_PATTERN = /\.wav/;

/** Collects the name of each clip that the browser has played to its end. */
async function recordPlayedClips(page: Page) {
  const clipNames: string[] = [];
  await page.exposeFunction('reportPlayedClip', (url: string) => {
    clipNames.push(decodeURIComponent(url).match(/voice\/(\w+)/)?.[1] ?? url);
  });
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      const url = this.src;
      this.addEventListener('ended', () => Reflect.get(window, 'reportPlayedClip')(url));
      return play.call(this);
    };
  });
  return clipNames;
}

async function openExplore(page: Page, value: number) {
  await openHome(page);
  await tapTab(page, 'Entdecken');
  await typeNumber(page, value);
}

test('a dictation plays the clip of its number and shows no caption', async ({ page }) => {
  const clipNames = await recordPlayedClips(page);
  await openTask(page, 'hear_write', 47);

  await expect.poll(() => clipNames).toContain('siebenundvierzig');
  await expect(page.getByTestId('caption')).toBeHidden();
});

test('split playback plays the pieces with pauses between them', async ({ page }) => {
  const clipNames = await recordPlayedClips(page);
  await openExplore(page, 47);
  await tapButton(page, 'In Teilen');

  await expect
    .poll(() => clipNames.join(' '))
    .toContain('sieben silent_pause und silent_pause vierzig');
});

test('a caption stands in until the clips load again', async ({ page }) => {
  await page.route(CLIP_URL_PATTERN, (route) => route.abort());
  await openTask(page, 'hear_write', 47);
  await expect(page.getByTestId('caption')).toBeVisible();

  await page.unroute(CLIP_URL_PATTERN);
  await tapButton(page, 'In Teilen');

  await expect(page.getByTestId('caption')).toBeHidden();
});

test('replacing a playback that is still loading raises no error', async ({ page }) => {
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  await page.route(CLIP_URL_PATTERN, () => undefined);
  await openExplore(page, 47);

  await tapButton(page, 'Hören');
  await tapButton(page, 'In Teilen');

  await expect(page.getByTestId('lit-word-segment')).toBeVisible();
  expect(errors).toEqual([]);
});
