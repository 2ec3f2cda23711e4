import type { Size } from '../geometry';
import { clampValue, sumValues } from '../math';
import { splitNumberWord } from '../numbers/numberWord';

/** In em. */
interface FontMetrics {
  letterWidth: number;
  lineHeight: number;
}

interface NumberFontSizes {
  digitSize: number;
  wordSize: number;
}

const MIN_WORD_SIZE = 12;
const MAX_WORD_SIZE = 40;
const MIN_DIGIT_SIZE = 26;
const MAX_DIGIT_SIZE = 140;
/** One word on two lines is harder to see as one word, so it first shrinks to this size. */
const MIN_SINGLE_LINE_SIZE = 18;
const UNDERLINE_HEIGHT = 4;
const DIGIT_TO_WORD_RATIO = 2.5;

function countLines(segmentLengths: readonly number[], lettersPerLine: number): number {
  let lineCount = 1;
  let letterCount = 0;
  for (const segmentLength of segmentLengths) {
    if (letterCount > 0 && letterCount + segmentLength > lettersPerLine) {
      lineCount += 1;
      letterCount = 0;
    }
    letterCount += segmentLength;
  }
  return lineCount;
}

/** The font sizes at which the digits of `value` and its wrapped word fill `size` together. */
export function fitNumberFontSizes(
  value: number,
  size: Size,
  metrics: FontMetrics,
): NumberFontSizes {
  const segmentLengths = splitNumberWord(value).map(({ text }) => text.length);
  const letterCount = sumValues(segmentLengths);
  const countWordLines = (wordSize: number): number =>
    countLines(segmentLengths, size.width / (wordSize * metrics.letterWidth));
  const getDigitSize = (wordSize: number): number => {
    const lineHeight = wordSize * metrics.lineHeight + UNDERLINE_HEIGHT;
    return Math.floor((size.height - countWordLines(wordSize) * lineHeight) / metrics.lineHeight);
  };
  const isTooLarge = (wordSize: number): boolean =>
    getDigitSize(wordSize) < DIGIT_TO_WORD_RATIO * wordSize ||
    (countWordLines(wordSize) > 2 && wordSize > MIN_SINGLE_LINE_SIZE);

  const singleLineSize = Math.floor(size.width / (letterCount * metrics.letterWidth));
  let wordSize = Math.min(
    MAX_WORD_SIZE,
    singleLineSize >= MIN_SINGLE_LINE_SIZE ? singleLineSize : 1.5 * MIN_SINGLE_LINE_SIZE,
  );
  while (wordSize > MIN_WORD_SIZE && isTooLarge(wordSize)) wordSize -= 1;
  const digitSize = clampValue(getDigitSize(wordSize), MIN_DIGIT_SIZE, MAX_DIGIT_SIZE);
  return { digitSize, wordSize };
}
