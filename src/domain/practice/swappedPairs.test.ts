import { listSwappedPairs } from './swappedPairs';

it.each([
  [47, '74', [0]],
  [40, '04', [0]],
  [47_023, '47032', [0]],
  [47_023, '74023', [3]],
  [47_023, '74032', [3, 0]],
])('finds the pairs of %i that "%s" swaps', (target, answer, expectedUnitsPlaceValues) => {
  expect(listSwappedPairs(target, answer).map(({ units }) => units)).toEqual(
    expectedUnitsPlaceValues,
  );
});
