import { MAX_NUMBER, type NumberRange } from '../numbers/numberRange';
import { drawCandidates } from '../practice/drawNumber';
import type { NumberClass } from '../practice/numberClass';
import { SESSION_TASK_COUNT } from '../practice/task';
import { drawElement, shuffleElements, type RandomSource } from '../random';
import { listDistractors, TRAP_TYPES, type NumberPair, type TrapType } from './trap';

const TRAP_COUNT = SESSION_TASK_COUNT / 2;
const LONG_NUMBER_COUNT = 60;
const LONG_CLASSES_BY_RANGE: Partial<Record<NumberRange, readonly NumberClass[]>> = {
  1000: ['with_zero_inner', 'three_digit'],
  [MAX_NUMBER]: ['with_zero_inner', 'large'],
};

/** Every type once, and two different types a second time. */
function drawTrapTypes(random: RandomSource): TrapType[] {
  const trapTypes = [...TRAP_TYPES, ...shuffleElements(random, TRAP_TYPES)].slice(0, TRAP_COUNT);
  // In range 20, reversals must not use up the seven teens that teen/ty traps need.
  return [
    ...trapTypes.filter((trapType) => trapType === 'teen_ty'),
    ...trapTypes.filter((trapType) => trapType !== 'teen_ty'),
  ];
}

/** Long numbers first where `range` has them, then all up to 100, which allow every trap type. */
function drawNumberPool(random: RandomSource, range: NumberRange): number[] {
  const shortNumbers = Array.from({ length: Math.min(range, 100) }, (_, index) => index + 1);
  const longClasses = LONG_CLASSES_BY_RANGE[range];
  const longNumbers = longClasses
    ? Array.from({ length: LONG_NUMBER_COUNT }, () =>
        drawElement(random, drawCandidates(random, drawElement(random, longClasses), range)),
      )
    : [];
  return [...longNumbers, ...shuffleElements(random, shortNumbers)];
}

/** Range 20 holds no reversal and no teen/ty pair, so only there may the word exceed the range. */
function getMaxWordNumber(range: NumberRange, trapType: TrapType): number {
  return range === 20 && trapType !== 'zero_misplaced' ? 100 : range;
}

/** Ten pairs with different numbers, of which exactly five match. */
export function drawRound(random: RandomSource, range: NumberRange): NumberPair[] {
  // A matching pair takes a number that allows a trap too, so the number alone tells nothing.
  const slots = drawTrapTypes(random).flatMap((trapType) =>
    shuffleElements(random, [true, false]).map((isMatch) => ({ trapType, isMatch })),
  );
  let unusedNumbers = drawNumberPool(random, range);

  const pairs = slots.map(({ trapType, isMatch }) => {
    const maximum = getMaxWordNumber(range, trapType);
    const number = unusedNumbers.find(
      (candidate) => listDistractors(candidate, trapType, maximum).length > 0,
    );
    if (number === undefined) throw new RangeError(`no ${trapType} trap in range ${range}`);
    unusedNumbers = unusedNumbers.filter((candidate) => candidate !== number);
    const distractors = listDistractors(number, trapType, maximum);
    return { number, wordNumber: isMatch ? number : drawElement(random, distractors) };
  });
  return shuffleElements(random, pairs);
}
