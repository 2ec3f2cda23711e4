import { findCheapestPartition, type Span } from './findCheapestPartition';

const getLength = ({ start, end }: Span) => end - start;

it('lets the slow cost overrule the fast cost', () => {
  const spans = findCheapestPartition(
    2,
    2,
    () => 1,
    (span) => (getLength(span) === 2 ? 5 : 0),
  );
  expect(spans.map(getLength)).toEqual([1, 1]);
});

it('does not compute the slow cost of a span that the fast cost rules out', () => {
  const computeSlowCost = jest.fn((_: Span) => 0);
  findCheapestPartition(2, 2, (span) => (getLength(span) === 2 ? 9 : 1), computeSlowCost);
  expect(computeSlowCost.mock.calls.map(([span]) => getLength(span))).toEqual([1, 1]);
});

it('does not compute the slow cost where there is no choice', () => {
  const computeSlowCost = jest.fn(() => 0);
  findCheapestPartition(3, 3, (span) => (getLength(span) > 1 ? Infinity : 0), computeSlowCost);
  expect(computeSlowCost).not.toHaveBeenCalled();
});
