import { LEARNERS } from '../../../dev/simulatedLearners';
import { simulateHistory, type HistoryOptions } from '../../../dev/simulateHistory';
import { assessTotals } from './assessment';
import type { Pattern, PatternRatios } from './pattern';
import type { Ratio } from './ratio';
import { addTaskToTotals, createReviewTotals } from './reviewTotals';

const SEEDS = [1, 2, 3, 4, 5];

function listPatterns(options: Pick<HistoryOptions, 'learner' | 'range' | 'seed'>): Pattern[] {
  const endDate = new Date(2026, 2, 20);
  const tasks = simulateHistory({ sessionCount: 40, dayCount: 30, endDate, ...options });
  const assessment = assessTotals(tasks.reduce(addTaskToTotals, createReviewTotals()));
  return assessment.kind === 'patterns' ? [...assessment.patterns].sort() : [];
}

function assessRatios(correct: Ratio, patterns: Partial<PatternRatios>) {
  return assessTotals({ correct, patterns: { ...createReviewTotals().patterns, ...patterns } });
}

describe('simulated learners', () => {
  test.each([
    ['reversesInDictation', 100, ['reversal_dictation']],
    ['reversesInDictation', 1000, ['reversal_dictation']],
    ['reversesWords', 100, ['reversal_dictation', 'reversal_word']],
    ['reversesEverywhere', 100, ['reversal_dictation', 'reversal_material', 'reversal_word']],
    ['confusesTeenTy', 20, ['teen_ty']],
    ['confusesTeenTy', 1_000_000, ['teen_ty']],
    ['addsZeros', 100, ['zero_added']],
    ['addsZeros', 1_000_000, ['zero_added']],
    ['omitsZeros', 1000, ['zero_omitted']],
    ['writesUnitsFirst', 100, ['units_first']],
    ['writesUnitsFirst', 1000, ['units_first']],
    ['guesses', 20, []],
    ['guesses', 100, []],
    ['guesses', 1_000_000, []],
    ['flawless', 100, []],
  ] as const)('%s in range %d shows exactly %j', (learnerName, range, expectedPatterns) => {
    const results = SEEDS.map((seed) =>
      listPatterns({ learner: LEARNERS[learnerName], range, seed }),
    );
    expect(results).toEqual(SEEDS.map(() => expectedPatterns));
  });
});

describe('thresholds', () => {
  const correct = { count: 30, base: 40 };

  test.each([
    [3, 10, 'patterns'],
    [3, 15, 'patterns'],
    [3, 16, 'no_pattern'],
    [2, 10, 'no_pattern'],
    [9, 9, 'too_few_tasks'],
  ])('%d of %d possible tasks gives %s', (count, base, expectedKind) => {
    expect(assessRatios(correct, { teen_ty: { count, base } }).kind).toBe(expectedKind);
  });

  test('a frequent error with a small base is not reported as "no pattern"', () => {
    const patterns = { reversal_dictation: { count: 5, base: 6 }, teen_ty: { count: 0, base: 20 } };
    expect(assessRatios(correct, patterns).kind).toBe('too_few_tasks');
  });

  test('ten correct tasks give "no errors"', () => {
    expect(assessRatios({ count: 10, base: 10 }, {}).kind).toBe('no_errors');
  });

  test('nine correct tasks are too few', () => {
    expect(assessRatios({ count: 9, base: 9 }, {}).kind).toBe('too_few_tasks');
  });

  test('error patterns come by falling share, before the writing order', () => {
    const assessment = assessRatios(correct, {
      units_first: { count: 10, base: 10 },
      reversal_dictation: { count: 3, base: 10 },
      teen_ty: { count: 5, base: 10 },
    });
    expect(assessment).toEqual({
      kind: 'patterns',
      patterns: ['teen_ty', 'reversal_dictation', 'units_first'],
    });
  });
});
