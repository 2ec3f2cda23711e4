import type { Stroke } from '../domain/ink/stroke';
import { findWritingOrder } from './findWritingOrder';
import type { WrittenDigit } from './inkReading';

/** `order` lists the indices of `answer` in writing order; a space is an empty box. */
function findOrder(target: number, answer: string, order: number[], hasBoxes = true) {
  const strokes = [...answer].map((_, index): Stroke => ({
    points: [],
    digitSlot: hasBoxes ? index : null,
  }));
  const digits = [...answer].flatMap((digit, index): WrittenDigit[] =>
    digit === ' '
      ? []
      : [{ digit: Number(digit), isMirrored: false, strokes: strokes.slice(index, index + 1) }],
  );
  const writtenStrokes = order.flatMap((index) => strokes.slice(index, index + 1));
  return findWritingOrder({ status: 'read', answer, digits }, writtenStrokes, target);
}

describe.each([
  ['in boxes', true],
  ['on the free line', false],
])('%s', (_, hasBoxes) => {
  it.each([
    [47, '47', [0, 1], false],
    [47, '47', [1, 0], true],
    [47, '74', [0, 1], true],
    [44, '44', [0, 1], false],
    [44, '44', [1, 0], true],
    [747, '747', [0, 1, 2], false],
    [347, '347', [0, 2, 1], false],
    [47, '4', [0], false],
  ])('%i written as %s in order %j has unitsWrittenFirst %s', (target, answer, order, expected) => {
    expect(findOrder(target, answer, order, hasBoxes).unitsWrittenFirst).toBe(expected);
  });

  it.each([
    [347, '347', [0, 1, 2], false],
    [347, '347', [0, 2, 1], true],
    [347, '374', [0, 1, 2], true],
    [347, '377', [0, 1, 2], false],
    [305, '351', [0, 1, 2], false],
    [344, '344', [0, 1, 2], false],
    [47, '47', [1, 0], null],
  ])('%i written as %s in order %j has unitsBeforeTens %s', (target, answer, order, expected) => {
    expect(findOrder(target, answer, order, hasBoxes).unitsBeforeTens).toBe(expected);
  });
});

it('reports no order for a target of one digit', () => {
  expect(findOrder(7, '7', [0])).toEqual({ unitsWrittenFirst: null, unitsBeforeTens: null });
});

it('does not count a stray mark in the units box as the first stroke', () => {
  expect(findOrder(47, '4 ', [1, 0]).unitsWrittenFirst).toBe(false);
});

it('does not take the hundreds for an empty tens box', () => {
  expect(findOrder(305, '3 5', [2, 0]).unitsBeforeTens).toBe(false);
});
