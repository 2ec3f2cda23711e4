import { LEARNERS, type Learner } from '../../../dev/simulatedLearners';
import { simulateHistory } from '../../../dev/simulateHistory';
import { createDetectiveTask, createPracticeTask } from '../../../test/practiceFixtures';
import { classifyAnswer } from '../practice/classifyAnswer';
import type { PracticeTask, Task } from '../practice/task';
import { addTasksToTally, createReview, createReviewTally } from './review';
import type { ReviewPeriod } from './reviewPeriod';
import { addTaskToTotals, createReviewTotals } from './reviewTotals';

// A Friday.
const NOW = new Date(2026, 2, 20, 12);

function reviewPages(pages: Task[][], period: ReviewPeriod = 'all') {
  const tally = createReviewTally(period, NOW);
  for (const page of pages) addTasksToTally(tally, page);
  return createReview(tally);
}

function reviewTasks(tasks: Task[], period?: ReviewPeriod) {
  return reviewPages([tasks], period);
}

function createAnswer(number: number, answer: string, fields: Partial<PracticeTask> = {}) {
  const errorType = classifyAnswer(number, answer);
  return createPracticeTask({
    number,
    answer,
    errorType,
    correct: errorType === 'none',
    ...fields,
  });
}

function createReversalAt(date: Date) {
  return createAnswer(47, '74', { at: date.toISOString() });
}

function simulateTasks(learner: Learner) {
  return simulateHistory({ learner, sessionCount: 40, dayCount: 70, endDate: NOW, seed: 1 });
}

test('the totals equal those that the class overview stores', () => {
  const tasks = simulateTasks(LEARNERS.reversesEverywhere);
  expect(reviewTasks(tasks).totals).toEqual(tasks.reduce(addTaskToTotals, createReviewTotals()));
});

test('the order of the pages changes no figure', () => {
  const tasks = simulateTasks(LEARNERS.guesses);
  expect(reviewPages([tasks.slice(155), tasks.slice(0, 155)])).toEqual(reviewTasks(tasks));
});

test('the error counts add up to the wrong practice answers', () => {
  const { errorsByType, totals } = reviewTasks(simulateTasks(LEARNERS.guesses));
  const errorCount = Object.values(errorsByType).reduce((sum, { count }) => sum + count, 0);
  expect(errorCount).toBe(totals.correct.base - totals.correct.count);
});

test('the base of an error type holds only the tasks that allowed it', () => {
  const tasks = [createAnswer(47, '74'), createAnswer(44, '44'), createAnswer(14, '14')];
  expect(reviewTasks(tasks).errorsByType).toEqual({
    reversal: { count: 1, base: 2 },
    teen_ty: { count: 0, base: 1 },
    zero_misplaced: { count: 0, base: 0 },
    other: { count: 0, base: 3 },
  });
});

test('an error counts in its own direction', () => {
  const { errorsByDirection } = reviewTasks([createAnswer(47, '74', { direction: 'build_word' })]);
  expect(errorsByDirection.build_word.reversal).toEqual({ count: 1, base: 1 });
  expect(errorsByDirection.hear_write.reversal).toEqual({ count: 0, base: 0 });
});

test('"Einer zuerst" is a share of all dictation tasks that record the order', () => {
  const review = reviewTasks([
    createAnswer(47, '74', { unitsWrittenFirst: true }),
    createAnswer(347, '347', { unitsWrittenFirst: false, unitsBeforeTens: true }),
    createAnswer(7, '7'),
  ]);
  expect(review.unitsFirst).toEqual({ count: 1, base: 2 });
  expect(review.unitsBeforeTens).toEqual({ count: 1, base: 1 });
});

test.each([
  ['reversesInDictation', 'language'],
  ['reversesWords', 'language'],
  ['reversesEverywhere', 'place_value'],
  ['guesses', 'few_reversals'],
] as const)('words beside material: %s gives %s', (learnerName, expectedResult) => {
  expect(reviewTasks(simulateTasks(LEARNERS[learnerName])).comparison.result).toBe(expectedResult);
});

test('words beside material needs material tasks', () => {
  const tasks = Array.from({ length: 20 }, () => createAnswer(47, '74'));
  expect(reviewTasks(tasks).comparison.result).toBe('too_few_tasks');
});

describe('periods', () => {
  test.each([
    ['7_days', new Date(2026, 2, 14)],
    ['4_weeks', new Date(2026, 1, 21)],
  ] as const)('%s begins at local midnight of its first day', (period, start) => {
    const tasks = [createReversalAt(new Date(start.getTime() - 1)), createReversalAt(start)];
    expect(reviewTasks(tasks, period).taskCount).toBe(1);
  });
});

describe('trend', () => {
  test('a week begins on Monday', () => {
    const tasks = [new Date(2026, 2, 15, 23, 59), new Date(2026, 2, 16)].map(createReversalAt);
    const weekStarts = reviewTasks(tasks).trend.map((week) => new Date(week.startMs));
    expect(weekStarts).toEqual([new Date(2026, 2, 9), new Date(2026, 2, 16)]);
  });

  test('it keeps the latest eight weeks', () => {
    const { trend } = reviewTasks(simulateTasks(LEARNERS.reversesEverywhere));
    expect(trend).toHaveLength(8);
    expect(trend.at(-1)?.startMs).toBe(new Date(2026, 2, 16).getTime());
  });

  test('it reaches back before a short period', () => {
    const tasks = simulateTasks(LEARNERS.reversesEverywhere);
    expect(reviewTasks(tasks, '7_days').trend).toEqual(reviewTasks(tasks).trend);
  });
});

describe('missed numbers', () => {
  const tasks = [
    createAnswer(16, '60'),
    ...['74', '46', '74', '47'].map((answer) => createAnswer(47, answer)),
    createAnswer(5, '5'),
  ];

  test('the most missed comes first, with its commonest answer', () => {
    expect(reviewTasks(tasks).missedNumbers).toEqual([
      { number: 47, misses: { count: 3, base: 4 }, answer: '74', answerCount: 2 },
      { number: 16, misses: { count: 1, base: 1 }, answer: '60', answerCount: 1 },
    ]);
  });

  test('the hundred chart shades a number by its misses', () => {
    const cells = reviewTasks(tasks).hundredChart.filter(({ state }) => state !== 'not_practised');
    expect(cells).toEqual([
      { number: 5, state: 'correct' },
      { number: 16, state: 'few_misses' },
      { number: 47, state: 'many_misses' },
    ]);
  });
});

describe('Detective', () => {
  const tasks = [
    createDetectiveTask({ wordNumber: 74, correct: false, errorType: 'reversal' }),
    createDetectiveTask({ wordNumber: 74, answer: 'mismatch' }),
    createDetectiveTask({ answer: 'mismatch', correct: false, errorType: 'other' }),
  ];

  test('a missed trap is counted against the traps of its type', () => {
    expect(reviewTasks(tasks).detective.errorsByPairType).toMatchObject({
      reversal: { count: 1, base: 2 },
      match: { count: 1, base: 1 },
    });
  });

  test('it stays out of the practice figures', () => {
    expect(reviewTasks(tasks)).toMatchObject({
      errorsByType: { reversal: { count: 0, base: 0 } },
      missedNumbers: [],
      trend: [],
    });
  });
});
