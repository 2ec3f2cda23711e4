import {
  createPracticeOptions,
  createPracticeTask,
  createRepeatItem,
} from '../../../test/practiceFixtures';
import { drawSamples } from '../../../test/sampling';
import { createSeededRandom } from '../random';
import { addTaskToRepeatItems, type RepeatItem } from './repeatItems';
import type { PracticeTask } from './task';

const CORRECT_TASK = createPracticeTask({ number: 5 });
const MISSED_TASK = createPracticeTask({ number: 63, correct: false });

function applyTask(
  items: RepeatItem[],
  task: PracticeTask,
  { earlierTasks = [] as PracticeTask[], random = createSeededRandom(1) } = {},
): RepeatItem[] {
  const scope = { options: createPracticeOptions(), tasks: [...earlierTasks, task] };
  return addTaskToRepeatItems(items, task, scope, random);
}

function collectQueuedPositions(items: RepeatItem[]): Set<unknown> {
  return new Set(
    drawSamples(50, (random) => applyTask(items, MISSED_TASK, { random }).at(-1)?.dueAfterTasks),
  );
}

describe('addTaskToRepeatItems', () => {
  it('queues a missed number in its direction', () => {
    expect(applyTask([], MISSED_TASK)).toMatchObject([{ number: 63, direction: 'hear_write' }]);
  });

  it('queues it at any of the next three positions', () => {
    expect(collectQueuedPositions([])).toEqual(new Set([1, 2, 3]));
  });

  it('leaves out a position that another item holds', () => {
    expect(collectQueuedPositions([createRepeatItem({ dueAfterTasks: 3 })])).toEqual(
      new Set([1, 3]),
    );
  });

  it('moves the other items one position on', () => {
    const items = [createRepeatItem({ dueAfterTasks: 3 })];
    expect(applyTask(items, CORRECT_TASK)).toMatchObject([{ dueAfterTasks: 2 }]);
  });

  it('removes an item that is answered correctly', () => {
    expect(applyTask([createRepeatItem({ number: 5 })], CORRECT_TASK)).toEqual([]);
  });

  it('keeps an item whose number is answered correctly in another direction', () => {
    const items = [createRepeatItem({ number: 5, direction: 'build_word' })];
    expect(applyTask(items, CORRECT_TASK)).toHaveLength(1);
  });

  it('holds a number that is missed again only once', () => {
    expect(applyTask([createRepeatItem({ number: 63 })], MISSED_TASK)).toHaveLength(1);
  });

  it('drops the oldest item beyond 100', () => {
    const items = Array.from({ length: 100 }, (_, number) =>
      createRepeatItem({ number, direction: 'build_word', dueAfterTasks: null }),
    );
    expect(applyTask(items, MISSED_TASK).slice(0, -1)).toEqual(items.slice(1));
  });

  it('lets an item wait after its second miss in the session', () => {
    expect(applyTask([], MISSED_TASK, { earlierTasks: [MISSED_TASK] })).toMatchObject([
      { dueAfterTasks: null },
    ]);
  });

  it.each([
    ['direction is not selected', createRepeatItem({ direction: 'build_word' })],
    ['number is out of range', createRepeatItem({ number: 347 })],
  ])('lets an item wait whose %s', (_, item) => {
    expect(applyTask([item], CORRECT_TASK)).toEqual([{ ...item, dueAfterTasks: null }]);
  });
});
