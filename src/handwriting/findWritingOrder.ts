import type { Stroke } from '../domain/ink/stroke';
import { countDigits, getDigit } from '../domain/numbers/placeValue';
import type { InkReading, WrittenDigit } from './inkReading';

/** Each field is null where the target has too few digits for it. */
interface WritingOrder {
  unitsWrittenFirst: boolean | null;
  unitsBeforeTens: boolean | null;
}

/** The digit in the box of `placeValue`, or at that position from the right on the free line. */
function findDigitAt(
  digits: readonly WrittenDigit[],
  placeValue: number,
  boxCount: number,
): WrittenDigit | undefined {
  const isFreeLine = digits[0]?.strokes[0]?.digitSlot === null;
  // A lone digit on the line is as much the leftmost as the rightmost.
  if (isFreeLine) return digits.length > 1 ? digits.at(-1 - placeValue) : undefined;
  return digits.find(({ strokes }) => strokes[0]?.digitSlot === boxCount - 1 - placeValue);
}

/** `strokes` are in the order in which they were written. */
export function findWritingOrder(
  reading: InkReading,
  strokes: readonly Stroke[],
  target: number,
): WritingOrder {
  const digitCount = countDigits(target);
  if (reading.status !== 'read' || digitCount < 2) {
    return { unitsWrittenFirst: null, unitsBeforeTens: null };
  }

  const getStartIndex = (digit: WrittenDigit): number =>
    strokes.findIndex((stroke) => digit.strokes.includes(stroke));
  const [first] = [...reading.digits].sort((a, b) => getStartIndex(a) - getStartIndex(b));
  const inUnitsPosition = findDigitAt(reading.digits, 0, digitCount);
  const inTensPosition = findDigitAt(reading.digits, 1, digitCount);
  const targetUnits = getDigit(target, 0);

  const isUnitsDigitDistinct = targetUnits !== Number(String(target)[0]);
  const unitsWrittenFirst =
    first === inUnitsPosition || (isUnitsDigitDistinct && first?.digit === targetUnits);
  if (digitCount < 3) return { unitsWrittenFirst, unitsBeforeTens: null };
  if (!inUnitsPosition || !inTensPosition) return { unitsWrittenFirst, unitsBeforeTens: false };

  // As above, the position or the recognised digits decide: 374 for 347 has the 7 before the 4.
  const targetTens = getDigit(target, 1);
  const isSwapped =
    targetUnits !== targetTens &&
    inTensPosition.digit === targetUnits &&
    inUnitsPosition.digit === targetTens;
  const unitsBeforeTens =
    getStartIndex(inUnitsPosition) < getStartIndex(inTensPosition) || isSwapped;
  return { unitsWrittenFirst, unitsBeforeTens };
}
