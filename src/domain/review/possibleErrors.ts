import { getAids } from '../practice/aids';
import { isAnsweredInWords } from '../practice/direction';
import type { PracticeTask } from '../practice/task';

/** The errors that the target, the direction and the help level of a task allow. */
export interface PossibleErrors {
  lowerReversal: boolean;
  thousandsReversal: boolean;
  teenTy: boolean;
  addedZero: boolean;
  omittedZero: boolean;
}

/** `groupValue` is the target, or the target without its last three digits. */
function isReversible(groupValue: number, allowsLeadingZero: boolean): boolean {
  const unitsDigit = groupValue % 10;
  if (groupValue < 10 || unitsDigit === Math.floor(groupValue / 10) % 10) return false;
  return allowsLeadingZero || groupValue >= 100 || unitsDigit > 0;
}

function isTeenOrTy(groupValue: number): boolean {
  const pairValue = groupValue % 100;
  return (pairValue >= 13 && pairValue <= 19) || (pairValue >= 30 && pairValue % 10 === 0);
}

/** Boxes fix the number of digits, and so does the tray of word pieces. */
function allowsExtraDigit({ direction, helpLevel }: PracticeTask): boolean {
  const usesBoxes = direction === 'hear_write' || direction === 'identify_material';
  return usesBoxes ? !getAids(helpLevel).hasBoxes : direction !== 'build_word';
}

/** Uses arithmetic only, since it runs once for every stored task. */
export function findPossibleErrors(task: PracticeTask): PossibleErrors {
  const { number } = task;
  const thousands = Math.floor(number / 1000);
  // The reversal of 40 is "04", which no number word expresses.
  const allowsLeadingZero = !isAnsweredInWords(task.direction);
  return {
    lowerReversal: isReversible(number, allowsLeadingZero),
    thousandsReversal: isReversible(thousands, allowsLeadingZero),
    teenTy: isTeenOrTy(number) || isTeenOrTy(thousands),
    addedZero: allowsExtraDigit(task),
    omittedZero: number > 0 && String(number).includes('0'),
  };
}
