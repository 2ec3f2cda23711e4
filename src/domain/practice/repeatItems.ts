import { drawElement, type RandomSource } from '../random';
import type { Direction } from './direction';
import type { PracticeOptions } from './practiceOptions';
import type { PracticeTask } from './task';

export const REPEAT_POSITIONS = [1, 2, 3] as const;

/** A missed number that returns in the same direction. A list of them is ordered oldest first. */
export interface RepeatItem {
  profileId: string;
  number: number;
  direction: Direction;
  /** 1 is the next task. Null while the item waits for a free position. */
  dueAfterTasks: (typeof REPEAT_POSITIONS)[number] | null;
}

/** What the running session knows about repeats. */
export interface RepeatScope {
  options: PracticeOptions;
  /** The answered tasks of the session. */
  tasks: readonly PracticeTask[];
}

type Exercise = Pick<RepeatItem, 'number' | 'direction'>;

/** Without this limit, a child who always reverses would cycle through three numbers. */
const MAX_MISSES_PER_SESSION = 2;
/** Such a child adds items faster than they leave, and every save writes the whole list. */
const MAX_ITEM_COUNT = 100;

function isSameExercise(left: Exercise, right: Exercise): boolean {
  return left.number === right.number && left.direction === right.direction;
}

function isRepeatable(exercise: Exercise, { options, tasks }: RepeatScope): boolean {
  if (exercise.number > options.range || !options.directions.includes(exercise.direction)) {
    return false;
  }
  const misses = tasks.filter((task) => !task.correct && isSameExercise(task, exercise));
  return misses.length < MAX_MISSES_PER_SESSION;
}

export function findDueItem(
  items: readonly RepeatItem[],
  scope: RepeatScope,
): RepeatItem | undefined {
  return items.find((item) => item.dueAfterTasks === 1 && isRepeatable(item, scope));
}

export function findWaitingItem(
  items: readonly RepeatItem[],
  scope: RepeatScope,
): RepeatItem | undefined {
  return items.find((item) => item.dueAfterTasks === null && isRepeatable(item, scope));
}

function advanceItem(item: RepeatItem, scope: RepeatScope): RepeatItem {
  if (item.dueAfterTasks === null) return item;
  if (!isRepeatable(item, scope)) return { ...item, dueAfterTasks: null };
  return { ...item, dueAfterTasks: item.dueAfterTasks === 3 ? 2 : 1 };
}

/** Moves every item one position on, and removes or queues `task`, the last of `scope.tasks`. */
export function addTaskToRepeatItems(
  items: readonly RepeatItem[],
  task: PracticeTask,
  scope: RepeatScope,
  random: RandomSource,
): RepeatItem[] {
  const otherItems = items
    .filter((item) => !isSameExercise(item, task))
    .map((item) => advanceItem(item, scope));
  if (task.correct) return otherItems;

  // Position 3 is always free here, since every item has just moved on.
  const freePositions = REPEAT_POSITIONS.filter((position) =>
    otherItems.every((item) => item.dueAfterTasks !== position),
  );
  const { profileId, number, direction } = task;
  const dueAfterTasks = isRepeatable(task, scope) ? drawElement(random, freePositions) : null;
  return [...otherItems, { profileId, number, direction, dueAfterTasks }].slice(-MAX_ITEM_COUNT);
}
