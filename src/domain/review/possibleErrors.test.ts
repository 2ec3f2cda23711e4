import * as fc from 'fast-check';

import { createPracticeTask } from '../../../test/practiceFixtures';
import { MAX_NUMBER } from '../numbers/numberRange';
import { listReversiblePairs } from '../numbers/reversal';
import { listTeenTyPairs } from '../numbers/teenTy';
import { findPossibleErrors } from './possibleErrors';

const numbers = fc.oneof(fc.nat(1100), fc.nat(MAX_NUMBER));
const PROPERTY_OPTIONS = { seed: 1, numRuns: 3000 };

test('a reversal is possible in exactly the pairs that the classification can swap', () => {
  fc.assert(
    fc.property(numbers, (number) => {
      const { lowerReversal, thousandsReversal } = findPossibleErrors(
        createPracticeTask({ number }),
      );
      const unitsPlaceValues = listReversiblePairs(number).map((pair) => pair.units);
      expect(lowerReversal).toBe(unitsPlaceValues.includes(0));
      expect(thousandsReversal).toBe(unitsPlaceValues.includes(3));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a teen/ty error is possible exactly where the classification finds a pair', () => {
  fc.assert(
    fc.property(numbers, (number) => {
      const { teenTy } = findPossibleErrors(createPracticeTask({ number }));
      expect(teenTy).toBe(listTeenTyPairs(number).length > 0);
    }),
    PROPERTY_OPTIONS,
  );
});

test('40 cannot be reversed in words', () => {
  const task = createPracticeTask({ number: 40, direction: 'read_aloud' });
  expect(findPossibleErrors(task).lowerReversal).toBe(false);
});
