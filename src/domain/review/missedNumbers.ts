import type { PracticeTask } from '../practice/task';
import type { Ratio } from './ratio';

const MISSED_NUMBER_COUNT = 8;
const CHART_CELL_COUNT = 100;
export const MISS_STATES = ['few_misses', 'some_misses', 'many_misses'] as const;

export const CELL_STATES = ['not_practised', 'correct', ...MISS_STATES] as const;
export type CellState = (typeof CELL_STATES)[number];

export interface HundredChartCell {
  number: number;
  state: CellState;
}

export interface MissedNumber {
  number: number;
  /** The wrong answers, of all tasks with this number. */
  misses: Ratio;
  /** The most frequent wrong answer. */
  answer: string;
  answerCount: number;
}

export interface NumberTally {
  attemptCounts: Map<number, number>;
  wrongAnswers: Map<number, string[]>;
}

export function createNumberTally(): NumberTally {
  return { attemptCounts: new Map(), wrongAnswers: new Map() };
}

export function countNumber(tally: NumberTally, { number, correct, answer }: PracticeTask): void {
  tally.attemptCounts.set(number, (tally.attemptCounts.get(number) ?? 0) + 1);
  if (correct) return;
  const answers = tally.wrongAnswers.get(number);
  if (answers) answers.push(answer);
  else tally.wrongAnswers.set(number, [answer]);
}

/** Sorts first, so that a tie does not depend on the order of the pages. */
function findMostFrequentAnswer(answers: readonly string[]): {
  answer: string;
  answerCount: number;
} {
  const counts = new Map<string, number>();
  let mostFrequent = { answer: '', answerCount: 0 };
  for (const answer of [...answers].sort()) {
    const answerCount = (counts.get(answer) ?? 0) + 1;
    counts.set(answer, answerCount);
    if (answerCount > mostFrequent.answerCount) mostFrequent = { answer, answerCount };
  }
  return mostFrequent;
}

/** The numbers with the most misses; of two with equally many, the smaller comes first. */
export function listMissedNumbers({ attemptCounts, wrongAnswers }: NumberTally): MissedNumber[] {
  return Array.from(wrongAnswers, ([number, answers]) => ({ number, answers }))
    .sort(
      (first, second) =>
        second.answers.length - first.answers.length || first.number - second.number,
    )
    .slice(0, MISSED_NUMBER_COUNT)
    .map(({ number, answers }) => ({
      number,
      misses: { count: answers.length, base: attemptCounts.get(number) ?? 0 },
      ...findMostFrequentAnswer(answers),
    }));
}

/** The numbers 1 to 100. Shades are relative, so that a long history does not darken every cell. */
export function createHundredChart(tally: NumberTally): HundredChartCell[] {
  const missCounts = Array.from(
    { length: CHART_CELL_COUNT },
    (_, index) => tally.wrongAnswers.get(index + 1)?.length ?? 0,
  );
  const maxMissCount = Math.max(MISS_STATES.length, ...missCounts);
  return missCounts.map((missCount, index) => {
    const number = index + 1;
    const shade = MISS_STATES[Math.ceil((missCount * MISS_STATES.length) / maxMissCount) - 1];
    const stateWithoutMiss = tally.attemptCounts.has(number) ? 'correct' : 'not_practised';
    return { number, state: shade ?? stateWithoutMiss };
  });
}
