import { expect, test, type Page } from '@playwright/test';

import { createDemoClass } from '../../dev/demoClass';
import { LEARNERS } from '../../dev/simulatedLearners';
import { simulateHistory } from '../../dev/simulateHistory';
import { createDetectiveTask, createPracticeTask } from '../../test/practiceFixtures';
import {
  getGateProduct,
  getNameField,
  openAdultArea,
  openProfile,
  tapRadio,
} from '../support/adult';
import { captureScreen } from '../support/captureScreen';
import { openApp, tapButton } from '../support/openApp';

const LONG_NAME = 'Maximiliane-Wilhelma';
const MORE_NAMES =
  'Änne Ali Anton Clara David Ela Finn Greta Hanna Ida Jakob Karl Leon Mats Nele Ömer Paul Ronja Theo Юлия 🦊Zoe';

/** Captures the top of the screen, then each further page of its scrolling content. */
async function captureScrolled(page: Page, name: string, maxPageCount = Infinity) {
  const scrollView = page.getByTestId('adult-content').filter({ visible: true });
  await scrollView.evaluate((element) => (element.scrollTop = 0));
  await captureScreen(page, name);
  for (let pageNumber = 2; pageNumber <= maxPageCount; pageNumber += 1) {
    const hasScrolled = await scrollView.evaluate((element) => {
      const previousTop = element.scrollTop;
      element.scrollTop += 0.9 * element.clientHeight;
      return element.scrollTop > previousTop + 1;
    });
    if (!hasScrolled) return;
    await captureScreen(page, `${name}-page-${pageNumber}`, 100);
  }
}

async function openDemoChild(page: Page, name: string, devOptions?: Record<string, string>) {
  const profiles = createDemoClass(new Date()).filter((child) => child.name === name);
  await openApp(page, { profiles, devOptions });
  await openAdultArea(page);
  await openProfile(page, name);
}

test('gate', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Erwachsene');
  await captureScreen(page, 'adult-gate');
  const product = String(await getGateProduct(page));
  await page.getByRole('button', { name: /^\d+$/ }).filter({ hasNotText: product }).first().tap();
  await captureScreen(page, 'adult-gate-delay');
});

test('adding profiles', async ({ page }) => {
  await openApp(page);
  await openAdultArea(page);
  await captureScreen(page, 'adult-overview-empty');
  await tapButton(page, 'Kind anlegen');
  await getNameField(page).fill('Mia');
  await captureScrolled(page, 'adult-add');
  await getNameField(page).fill(`Mia, Ben; Elif\nmia\n${LONG_NAME} Schmidt`);
  await captureScrolled(page, 'adult-add-list');
  await tapButton(page, '3 Kinder anlegen');
  await tapButton(page, 'Zurück');
  await captureScreen(page, 'adult-add-discard');
});

for (const [state, names] of Object.entries({ child: LONG_NAME, class: 'Mia, Ben, Elif' })) {
  test(`next step after adding a ${state}`, async ({ page }) => {
    await openApp(page);
    await openAdultArea(page);
    await tapButton(page, 'Kind anlegen');
    await getNameField(page).fill(names);
    await page.getByRole('button', { name: /^(Anlegen|3 Kinder anlegen)$/ }).tap();
    await captureScreen(page, `adult-overview-new-${state}`);
  });
}

test('class of 30', async ({ page }) => {
  const moreChildren = MORE_NAMES.split(' ').map((name) => ({ name }));
  await openApp(page, { profiles: [...createDemoClass(new Date()), ...moreChildren] });
  await openAdultArea(page);
  await captureScreen(page, 'adult-overview');
  await tapRadio(page, 'Nach Muster');
  await captureScrolled(page, 'adult-overview-by-pattern', 3);
  await tapButton(page, `${LONG_NAME} bearbeiten`);
  await getNameField(page).fill('ben');
  await captureScrolled(page, 'adult-edit-duplicate');
  await tapButton(page, 'Profil löschen');
  await captureScreen(page, 'adult-delete');
});

test('pending writes', async ({ page }) => {
  await openDemoChild(page, 'Mia');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage is full');
    };
  });
  await tapRadio(page, 'Einstellungen');
  await tapRadio(page, '1000');
  await tapButton(page, 'Zurück');
  await captureScreen(page, 'adult-overview-pending-writes');
});

const REVIEW_STATES = [
  { name: 'Mia', state: 'reversals', maxPageCount: Infinity },
  { name: LONG_NAME, state: 'million', maxPageCount: Infinity },
  { name: 'Jonas', state: 'no-errors', maxPageCount: Infinity },
  { name: 'Sofia', state: 'too-few-tasks', maxPageCount: 2 },
  { name: 'Lina', state: 'no-pattern', maxPageCount: 2 },
  { name: 'Emil', state: 'empty', maxPageCount: 1 },
];

for (const { name, state, maxPageCount } of REVIEW_STATES) {
  test(`review: ${state}`, async ({ page }) => {
    await openDemoChild(page, name);
    await captureScrolled(page, `adult-review-${state}`, maxPageCount);
  });
}

test('review: period without tasks', async ({ page }) => {
  await openDemoChild(page, 'Lina');
  await tapRadio(page, '7 Tage');
  await captureScreen(page, 'adult-review-empty-period');
});

test('review: long answers', async ({ page }) => {
  const answers = ['727772', '7000002700070027', 'siebenvierzig', '437', '74'];
  const tasks = [727_727, 727_027, 47, 347, 48].map((number, index) =>
    createPracticeTask({
      id: `task-${index}`,
      number,
      answer: answers[index],
      correct: false,
      errorType: 'other',
    }),
  );
  await openApp(page, { profiles: [{ name: 'Mia', range: 1_000_000, tasks }] });
  await openAdultArea(page);
  await openProfile(page, 'Mia');
  await tapButton(page, 'Mehr Zahlen zeigen');
  await captureScreen(page, 'adult-review-long-answers');
});

test('review: only Detective', async ({ page }) => {
  await openApp(page, { profiles: [{ name: 'Mia', tasks: [createDetectiveTask()] }] });
  await openAdultArea(page);
  await openProfile(page, 'Mia');
  await captureScreen(page, 'adult-review-only-detective');
});

test('review: loading and damaged history', async ({ page }) => {
  const tasks = simulateHistory({
    learner: LEARNERS.reversesWords,
    sessionCount: 70,
    dayCount: 30,
    endDate: new Date(),
    seed: 1,
  });
  await page.clock.install();
  await openApp(page, { profiles: [{ name: 'Mia', tasks }] });
  await openAdultArea(page);
  await page.evaluate(() => {
    const pageKey = Object.keys(localStorage).find((key) => /^tasks:.+:/.test(key));
    if (pageKey) localStorage.setItem(pageKey, '{');
  });
  // The read waits for a timer between pages, so a paused clock holds it. Axe needs timers too.
  await page.clock.pauseAt(Date.now() + 60_000);
  await openProfile(page, 'Mia');
  await expect(page.getByRole('progressbar')).toBeVisible();
  const viewportName = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({ path: `screenshots/${viewportName}/adult-review-loading.png` });
  await page.clock.resume();
  await captureScreen(page, 'adult-review-damaged');
});

test('settings', async ({ page }) => {
  await openDemoChild(page, 'Mia', { microphone: 'denied' });
  await tapRadio(page, 'Einstellungen');
  await captureScrolled(page, 'adult-settings-denied');
});

test('settings without on-device recognition', async ({ page }) => {
  await openApp(page, {
    profiles: [{ name: 'Mia', directions: ['read_aloud'], helpMode: 2 }],
    devOptions: { microphone: 'unavailable', speaker: 'silent' },
  });
  await openAdultArea(page);
  await openProfile(page, 'Mia');
  await tapRadio(page, 'Einstellungen');
  await tapButton(page, 'Hörprobe abspielen');
  await captureScrolled(page, 'adult-settings-unavailable');
});

test('about', async ({ page }) => {
  await openApp(page);
  await openAdultArea(page);
  await tapButton(page, 'Über Zahlenkauz');
  await captureScrolled(page, 'adult-about');
});
