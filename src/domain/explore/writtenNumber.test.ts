import { countWritingBoxes, getWrittenValue } from './writtenNumber';

function createDigit(digit: number, digitSlot: number | null) {
  return { digit, strokes: [{ points: [], digitSlot }] };
}

test('a 4 alone in the tens box is 40', () => {
  expect(getWrittenValue([createDigit(4, 0)], 2)).toBe(40);
});

test('an empty box between two digits is a zero', () => {
  expect(getWrittenValue([createDigit(3, 0), createDigit(5, 2)], 3)).toBe(305);
});

test('digits on the free line are read from left to right', () => {
  expect(getWrittenValue([createDigit(4, null), createDigit(7, null)], null)).toBe(47);
});

test('range 100 has a hundreds box only for 100', () => {
  expect([countWritingBoxes(47, 100), countWritingBoxes(100, 100)]).toEqual([2, 3]);
});
