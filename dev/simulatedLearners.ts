import { findReversedDigits } from '../src/domain/numbers/reversal';
import {
  countDigits,
  getCardValue,
  listNonzeroPlaceValues,
} from '../src/domain/numbers/placeValue';
import { exchangeTeenTy, listTeenTyPairs } from '../src/domain/numbers/teenTy';
import {
  isAnsweredInWords,
  isMaterialDirection,
  type Direction,
} from '../src/domain/practice/direction';
import { drawInteger, type RandomSource } from '../src/domain/random';

interface Prompt {
  number: number;
  direction: Direction;
  random: RandomSource;
}

export interface Learner {
  /** The learner's typical wrong answer, or null where the prompt gives no occasion for it. */
  getWrongAnswer(prompt: Prompt): string | null;
  writesUnitsFirst?: boolean;
}

/** A number word cannot express the leading zero of "04". */
function reverseNumber({ number, direction }: Prompt): string | null {
  const digits = findReversedDigits(number);
  return isAnsweredInWords(direction) && digits?.startsWith('0') ? null : digits;
}

/** Children with one known pattern each, for the demo class and the tests of the Review. */
export const LEARNERS = {
  flawless: { getWrongAnswer: () => null },
  reversesInDictation: {
    getWrongAnswer: (prompt) => (prompt.direction === 'hear_write' ? reverseNumber(prompt) : null),
  },
  reversesWords: {
    getWrongAnswer: (prompt) =>
      isMaterialDirection(prompt.direction) ? null : reverseNumber(prompt),
  },
  reversesEverywhere: { getWrongAnswer: reverseNumber },
  confusesTeenTy: {
    getWrongAnswer: ({ number }) => {
      const pairs = listTeenTyPairs(number);
      return pairs.length > 0 ? String(exchangeTeenTy(number, pairs)) : null;
    },
  },
  addsZeros: {
    getWrongAnswer: ({ number, direction }) =>
      direction === 'hear_write'
        ? listNonzeroPlaceValues(number)
            .map((placeValue) => getCardValue(number, placeValue))
            .join('')
        : null,
  },
  omitsZeros: { getWrongAnswer: ({ number }) => String(number).replace(/0/g, '') },
  writesUnitsFirst: { getWrongAnswer: () => null, writesUnitsFirst: true },
  guesses: {
    getWrongAnswer: ({ number, random }) => {
      const digitCount = countDigits(number);
      return String(drawInteger(random, 10 ** (digitCount - 1), 10 ** digitCount - 1));
    },
  },
} satisfies Record<string, Learner>;
