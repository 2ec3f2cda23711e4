import { drawElement, type RandomSource } from '../random';
import type { ClassStats } from './classStats';
import { isMaterialDirection, type Direction } from './direction';
import { drawNumber } from './drawNumber';
import { findDueItem, findWaitingItem, type RepeatItem, type RepeatScope } from './repeatItems';
import { SESSION_TASK_COUNT } from './task';

export interface Choice {
  number: number;
  direction: Direction;
  source: 'drawn' | 'due_repeat' | 'waiting_repeat';
}

export interface ChooserInput extends RepeatScope {
  /** The choices behind `tasks`, in the same order. */
  choices: readonly Choice[];
  classStats: ClassStats;
  repeatItems: readonly RepeatItem[];
}

const MAX_WAITING_REPEATS_PER_SESSION = 3;

function countChoices(choices: readonly Choice[], source: Choice['source']): number {
  return choices.filter((choice) => choice.source === source).length;
}

/** Waiting items alternate with drawn numbers, so that a backlog never fills a whole session. */
function canRepeatWaitingItem(choices: readonly Choice[]): boolean {
  const waitingCount = countChoices(choices, 'waiting_repeat');
  return (
    waitingCount < MAX_WAITING_REPEATS_PER_SESSION && waitingCount <= countChoices(choices, 'drawn')
  );
}

function getBlockDirection({ options, choices }: ChooserInput): Direction {
  const { directions } = options;
  const direction =
    directions[Math.floor((choices.length * directions.length) / SESSION_TASK_COUNT)];
  if (!direction) throw new RangeError(`no direction for task index ${choices.length}`);
  return direction;
}

/** Draws among the least used directions other than the previous one. */
function drawMixedDirection(random: RandomSource, { options, choices }: ChooserInput): Direction {
  const previousDirection = choices[choices.length - 1]?.direction;
  const candidates = options.directions.filter(
    (direction) => direction !== previousDirection || options.directions.length === 1,
  );
  const useCounts = candidates.map(
    (direction) => choices.filter((choice) => choice.direction === direction).length,
  );
  const minUseCount = Math.min(...useCounts);
  return drawElement(
    random,
    candidates.filter((_, index) => useCounts[index] === minUseCount),
  );
}

function drawChoice(random: RandomSource, input: ChooserInput): Choice {
  const { options, choices, classStats } = input;
  const direction = options.mixDirections
    ? drawMixedDirection(random, input)
    : getBlockDirection(input);
  const excludedNumbers = choices.slice(-1).map((choice) => choice.number);
  if (isMaterialDirection(direction)) excludedNumbers.push(0);
  const number = drawNumber(random, options.range, classStats, excludedNumbers);
  return { number, direction, source: 'drawn' };
}

/** Takes the due RepeatItem, else a waiting one, else draws a number. */
export function chooseTask(random: RandomSource, input: ChooserInput): Choice {
  const dueItem = findDueItem(input.repeatItems, input);
  if (dueItem) {
    return { number: dueItem.number, direction: dueItem.direction, source: 'due_repeat' };
  }
  const waitingItem = findWaitingItem(input.repeatItems, input);
  if (waitingItem && canRepeatWaitingItem(input.choices)) {
    return {
      number: waitingItem.number,
      direction: waitingItem.direction,
      source: 'waiting_repeat',
    };
  }
  return drawChoice(random, input);
}
