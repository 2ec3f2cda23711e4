import { expect, test, type Page } from '@playwright/test';

import {
  createSeededRandom,
  drawElement,
  drawInteger,
  type RandomSource,
} from '../src/domain/random';
import { passAdultGate } from './support/adult';
import { getButton, openApp } from './support/openApp';
import { touchPath } from './support/touch';

const STEP_COUNT = 2000;
const MAX_RETURN_STEP_COUNT = 40;

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];
const TRANSCRIPTS = ['47', 'vierundsiebzig', 'vierzig und sieben', 'Waschmaschine', '2 Millionen'];
// Tapped more often than other controls, so that the run gets deep into sessions.
const FORWARD_LABELS = /^(Prüfen|Weiter|Weitermachen|Los geht’s|Üben|Detektiv|passt)$/;
const RETURN_LABELS =
  /^(Aufhören|Verwerfen|Schließen|Runde beenden|Fertig|Zurück|.*Kind wechseln)$/;

/** The enabled controls that a finger would hit at their centre. */
function listReachableControls(page: Page) {
  return page.evaluate(() =>
    [
      ...document.querySelectorAll(
        'button, [role=tab], [role=radio], [role=checkbox], [role=switch]',
      ),
    ]
      .filter((element) => element.getAttribute('aria-disabled') !== 'true')
      .flatMap((element) => {
        const { left, top, width, height } = element.getBoundingClientRect();
        const [x, y] = [left + width / 2, top + height / 2];
        const label = element.getAttribute('aria-label') ?? '';
        return element.contains(document.elementFromPoint(x, y)) ? [{ x, y, label }] : [];
      }),
  );
}

async function waitForControls(page: Page) {
  let controls = [];
  await expect
    .poll(async () => (controls = await listReachableControls(page)).length, 'dead end: no control')
    .toBeGreaterThan(0);
  return controls;
}

async function drawRandomStroke(page: Page, random: RandomSource) {
  const { width, height } = page.viewportSize();
  const points = Array.from({ length: drawInteger(random, 2, 4) }, () => ({
    x: drawInteger(random, 0, width - 1),
    y: drawInteger(random, height / 4, (height * 3) / 4),
  }));
  await touchPath(page, points);
}

async function tapRandomControl(page: Page, random: RandomSource) {
  const controls = await waitForControls(page);
  const forwardControls = controls.filter(({ label }) => FORWARD_LABELS.test(label));
  const isForward = forwardControls.length > 0 && random() < 0.3;
  const { x, y, label } = drawElement(random, isForward ? forwardControls : controls);
  await page.touchscreen.tap(x, y);
  return label;
}

async function answerOpenQuestion(page: Page, random: RandomSource) {
  const transcriptField = page.getByLabel('Simulated transcript');
  if (await transcriptField.isVisible()) {
    await transcriptField.fill(drawElement(random, TRANSCRIPTS));
    await page.keyboard.press('Enter');
  } else if (random() < 0.3 && (await page.getByText(/^\d+ × \d+$/).isVisible())) {
    await passAdultGate(page);
  }
}

async function returnToPicker(page: Page) {
  for (let step = 0; step < MAX_RETURN_STEP_COUNT; step += 1) {
    if (await getButton(page, 'Erwachsene').isVisible()) return;
    const exits = (await waitForControls(page)).filter(({ label }) => RETURN_LABELS.test(label));
    const exit = exits.find(({ label }) => /Aufhören|Verwerfen/.test(label)) ?? exits[0];
    if (exit) await page.touchscreen.tap(exit.x, exit.y);
    await page.waitForTimeout(400);
  }
}

test('2,000 random taps, strokes and rotations cause no crash and no dead end', async ({
  page,
}) => {
  test.setTimeout(900_000);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  const ranges = [20, 100, 1000, 1_000_000] as const;
  await openApp(page, { profiles: ranges.map((range) => ({ name: `Kind ${range}`, range })) });
  // Otherwise a horizontal stroke makes Chromium leave the page.
  await page.addStyleTag({ content: 'html, body { overscroll-behavior: none }' });
  const random = createSeededRandom(Number(process.env.RANDOM_INPUT_SEED ?? 1));
  const tappedLabels = new Set();

  for (let step = 0; step < STEP_COUNT; step += 1) {
    const draw = random();
    if (draw < 0.02) await page.setViewportSize(drawElement(random, VIEWPORTS));
    else if (draw < 0.14) await drawRandomStroke(page, random);
    else tappedLabels.add(await tapRandomControl(page, random));
    await answerOpenQuestion(page, random);
    expect(errors, `errors after step ${step}`).toEqual([]);
  }
  await returnToPicker(page);

  await expect(getButton(page, 'Erwachsene')).toBeVisible();
  expect([...tappedLabels]).toEqual(expect.arrayContaining(['Los geht’s', 'Erwachsene']));
});
