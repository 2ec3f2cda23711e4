import { createDetectiveTask, createPracticeTask } from '../../../test/practiceFixtures';
import { classifyAnswer } from '../practice/classifyAnswer';
import type { PracticeTask } from '../practice/task';
import { PATTERNS } from './pattern';
import { addTaskToTotals, createReviewTotals } from './reviewTotals';

function countTask(number: number, answer: string, fields: Partial<PracticeTask> = {}) {
  const errorType = classifyAnswer(number, answer);
  const correct = errorType === 'none';
  const task = createPracticeTask({ number, answer, errorType, correct, ...fields });
  return addTaskToTotals(createReviewTotals(), task).patterns;
}

test.each([
  [47, '74', 'hear_write', ['reversal_dictation']],
  [40, '04', 'hear_write', ['reversal_dictation']],
  [47, '74', 'read_aloud', ['reversal_word']],
  [47, '74', 'build_word', ['reversal_word']],
  [47, '74', 'identify_material', ['reversal_material']],
  [47_023, '74023', 'hear_write', ['reversal_thousands']],
  [47_023, '74032', 'hear_write', ['reversal_dictation', 'reversal_thousands']],
  [16_000, '60000', 'hear_write', ['teen_ty']],
  [210, '20010', 'hear_write', ['zero_added']],
  [305, '35', 'hear_write', ['zero_omitted']],
  [4007, '4700', 'hear_write', ['zero_omitted']],
  [47, 'siebenvierzig', 'build_word', []],
] as const)('%d answered as %s in %s counts for %j', (number, answer, direction, expected) => {
  const patterns = countTask(number, answer, { direction });
  expect(PATTERNS.filter((pattern) => patterns[pattern].count > 0)).toEqual(expected);
});

test('boxes make an added zero impossible', () => {
  expect(countTask(210, '210', { helpLevel: 2 }).zero_added.base).toBe(0);
  expect(countTask(210, '210', { helpLevel: 3 }).zero_added.base).toBe(1);
});

test('a number with one part stays out of the added-zero pattern', () => {
  expect(countTask(40, '40', { helpLevel: 3 }).zero_added.base).toBe(0);
});

test('a correct answer with the units first counts for the writing order', () => {
  const patterns = countTask(47, '47', { unitsWrittenFirst: true });
  expect(patterns.units_first).toEqual({ count: 1, base: 1 });
});

test('a reversal stays out of the writing-order pattern', () => {
  const patterns = countTask(47, '74', { unitsWrittenFirst: true });
  expect(patterns.units_first).toEqual({ count: 0, base: 0 });
});

test('a Detective task changes nothing', () => {
  const task = createDetectiveTask({ wordNumber: 74, correct: false, errorType: 'reversal' });
  expect(addTaskToTotals(createReviewTotals(), task)).toEqual(createReviewTotals());
});

test('the previous totals stay unchanged', () => {
  const totals = createReviewTotals();
  addTaskToTotals(totals, createPracticeTask());
  expect(totals).toEqual(createReviewTotals());
});
