import { createSeededRandom } from '../random';
import { countRemainingSeconds, createGateQuestion } from './adultGate';

const random = createSeededRandom(1);
const questions = Array.from({ length: 300 }, () => createGateQuestion(random));

test('the factors are 12 to 19', () => {
  const factors = new Set(questions.flatMap((question) => question.factors));
  expect([...factors].sort()).toEqual([12, 13, 14, 15, 16, 17, 18, 19]);
});

test('three different choices end in the digit of the product', () => {
  for (const { factors, choices } of questions) {
    const lastDigit = (factors[0] * factors[1]) % 10;
    expect([...new Set(choices)].map((choice) => choice % 10)).toEqual(Array(3).fill(lastDigit));
  }
});

test('the product is always a choice, and takes every position', () => {
  const indexes = questions.map(({ factors, choices }) => choices.indexOf(factors[0] * factors[1]));
  expect(new Set(indexes)).toEqual(new Set([0, 1, 2]));
});

test.each([
  [0, 10],
  [9001, 1],
  [10_000, 0],
  [-1, 0],
])('%d ms after a wrong choice, %d seconds remain', (elapsedMs, expected) => {
  expect(countRemainingSeconds(5000, 5000 + elapsedMs)).toBe(expected);
});
