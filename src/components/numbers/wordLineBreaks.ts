import type { WordSegment } from '../../domain/numbers/numberWord';

/** Letter counts; a segment with a count of 0 belongs to the run that starts before it. */
function findGreedyBreaks(letterCounts: readonly number[], maxLineLength: number): number[] {
  const breakIndexes: number[] = [];
  let lineLength = 0;
  letterCounts.forEach((letterCount, index) => {
    if (letterCount > 0 && lineLength > 0 && lineLength + letterCount > maxLineLength) {
      breakIndexes.push(index);
      lineLength = 0;
    }
    lineLength += letterCount;
  });
  return breakIndexes;
}

/**
 * The indexes of the segments that should start a line, so that "siebenundvierzig" stays whole.
 * Empty where that would overflow a line or take more lines than wrapping after any segment.
 */
export function findLineBreaks(segments: readonly WordSegment[], maxLineLength: number): number[] {
  const runLengths = segments.map(() => 0);
  let runStartIndex = 0;
  segments.forEach(({ text }, index) => {
    if (text === 'tausend') runStartIndex = index;
    runLengths[runStartIndex] = (runLengths[runStartIndex] ?? 0) + text.length;
    if (/(hundert|tausend)$/.test(text)) runStartIndex = index + 1;
  });

  const runBreaks = findGreedyBreaks(runLengths, maxLineLength);
  const segmentBreaks = findGreedyBreaks(
    segments.map(({ text }) => text.length),
    maxLineLength,
  );
  const isUsable =
    Math.max(...runLengths) <= maxLineLength && runBreaks.length <= segmentBreaks.length;
  return isUsable ? runBreaks : [];
}
