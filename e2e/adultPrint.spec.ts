import { expect, test, type Page } from '@playwright/test';

import { createDemoClass } from '../dev/demoClass';
import { LEARNERS, type Learner } from '../dev/simulatedLearners';
import { simulateHistory } from '../dev/simulateHistory';
import type { Task } from '../src/domain/practice/task';
import { drawElement } from '../src/domain/random';
import { PATTERNS } from '../src/domain/review/pattern';
import { addTasksToTally, createReview, createReviewTally } from '../src/domain/review/review';
import { renderReviewPage } from '../src/screens/adult/print/renderReviewPage';
import { createPracticeTask } from '../test/practiceFixtures';

const NOW = new Date(2026, 2, 20);
/** WebKit prints a CSS pixel as 0.8 points, Chromium as 0.75. */
const WEBKIT_SCALE = 0.8 / 0.75;

const mixedLearner: Learner = {
  getWrongAnswer: (prompt) =>
    drawElement(prompt.random, Object.values<Learner>(LEARNERS)).getWrongAnswer(prompt),
};

function reviewTasks(tasks: readonly Task[]) {
  const tally = createReviewTally('all', NOW);
  addTasksToTally(tally, tasks);
  return createReview(tally);
}

async function countPdfPages(page: Page, fileName: string, scale = 1) {
  const path = test.info().outputPath(fileName);
  const pdf = await page.pdf({ path, scale, preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

test('the fullest Review fits one A4 page', async ({ page }) => {
  const longAnswers = Array.from({ length: 500 }, () =>
    createPracticeTask({
      number: 727_727,
      direction: 'build_word',
      answer: 'siebenundzwanzig'.repeat(5),
      correct: false,
      errorType: 'other',
    }),
  );
  const history = simulateHistory({
    learner: mixedLearner,
    range: 1_000_000,
    sessionCount: 5000,
    dayCount: 56,
    endDate: NOW,
    seed: 1,
  });
  const review = reviewTasks([...history, ...longAnswers]);
  const [firstPattern, ...otherPatterns] = PATTERNS;
  review.assessment = { kind: 'patterns', patterns: [firstPattern, ...otherPatterns] };
  review.comparison.result = 'place_value';
  for (const { reversals } of review.trend) reversals.count = reversals.base;
  await page.setContent(
    renderReviewPage({
      profile: { name: 'W'.repeat(20), range: 1_000_000 },
      review,
      isComplete: false,
    }),
  );

  expect(await countPdfPages(page, 'fullest.pdf')).toBe(1);
  expect(await countPdfPages(page, 'fullest-webkit-scale.pdf', WEBKIT_SCALE)).toBe(1);
});

test('the Review of each demo child fits one A4 page', async ({ page }) => {
  for (const { name, range = 100, tasks = [] } of createDemoClass(NOW)) {
    const review = reviewTasks(tasks.map((task) => ({ ...task, profileId: name })));
    await page.setContent(renderReviewPage({ profile: { name, range }, review, isComplete: true }));
    expect(await countPdfPages(page, `${name}.pdf`, WEBKIT_SCALE), name).toBe(1);
  }
});

test('markup in a name stays text', async ({ page }) => {
  const name = '</title><b>Mia & Co';
  await page.setContent(
    renderReviewPage({
      profile: { name, range: 100 },
      review: reviewTasks([createPracticeTask()]),
      isComplete: true,
    }),
  );
  await expect(page.locator('h1')).toHaveText(name);
  await expect(page).toHaveTitle(`Rückblick: ${name}`);
});
