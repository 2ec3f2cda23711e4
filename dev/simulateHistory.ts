import { drawRound } from '../src/domain/detective/drawRound';
import { findTrapType, type NumberPair } from '../src/domain/detective/trap';
import type { NumberRange } from '../src/domain/numbers/numberRange';
import { classifyAnswer } from '../src/domain/practice/classifyAnswer';
import { createClassStats } from '../src/domain/practice/classStats';
import { DIRECTIONS, type Direction } from '../src/domain/practice/direction';
import { drawNumber } from '../src/domain/practice/drawNumber';
import {
  SESSION_TASK_COUNT,
  type DetectiveTask,
  type HelpLevel,
  type PracticeTask,
  type Task,
} from '../src/domain/practice/task';
import { createSeededRandom, drawElement, type RandomSource } from '../src/domain/random';
import { LEARNERS, type Learner } from './simulatedLearners';

export interface HistoryOptions {
  learner: Learner;
  sessionCount: number;
  /** The sessions are spread evenly over this many days before `endDate`. */
  dayCount: number;
  endDate: Date;
  seed: number;
  range?: NumberRange;
  helpLevel?: HelpLevel;
  directions?: readonly Direction[];
  /** How often the learner makes the typical error, in the first and in the last session. */
  errorRates?: [first: number, last: number];
}

type Identity = Pick<Task, 'id' | 'profileId' | 'sessionId' | 'durationMs' | 'at'>;
type Outcome<T extends Task> = Omit<T, keyof Identity>;

const DAY_MS = 86_400_000;
const TASK_DURATION_MS = 9000;
const DETECTIVE_SESSION_INTERVAL = 6;
/** Every learner but the flawless one also guesses now and then. */
const RANDOM_ERROR_RATE = 0.04;

function simulatePracticeTask(
  { learner, range = 100, helpLevel = 3, directions = DIRECTIONS }: HistoryOptions,
  errorRate: number,
  random: RandomSource,
): Outcome<PracticeTask> {
  const number = drawNumber(random, range, createClassStats(), [0]);
  const direction = drawElement(random, directions);
  const prompt = { number, direction, random };
  const isRandomError = learner !== LEARNERS.flawless && random() < RANDOM_ERROR_RATE;
  const typicalAnswer = random() < errorRate ? learner.getWrongAnswer(prompt) : null;
  const answer =
    typicalAnswer ?? String(isRandomError ? LEARNERS.guesses.getWrongAnswer(prompt) : number);
  const errorType = classifyAnswer(number, answer);

  const isDictation = direction === 'hear_write';
  const isUnitsDigitEarly =
    errorType === 'reversal' || (learner.writesUnitsFirst === true && random() < errorRate);
  return {
    number,
    direction,
    helpLevel,
    isHelpAutomatic: true,
    answer,
    errorType,
    correct: errorType === 'none',
    unitsWrittenFirst: isDictation && number >= 10 ? isUnitsDigitEarly && number < 100 : null,
    unitsBeforeTens: isDictation && number >= 100 ? isUnitsDigitEarly : null,
  };
}

/** The learner overlooks a trap that equals the learner's own typical error. */
function simulateDetectiveTask(
  learner: Learner,
  pair: NumberPair,
  errorRate: number,
  random: RandomSource,
): Outcome<DetectiveTask> {
  const trapType = findTrapType(pair);
  const ownAnswer = learner.getWrongAnswer({
    number: pair.number,
    direction: 'hear_write',
    random,
  });
  const isOwnError = ownAnswer !== null && classifyAnswer(pair.number, ownAnswer) === trapType;
  const missedTrapType = isOwnError && random() < errorRate ? trapType : null;
  return {
    ...pair,
    direction: null,
    answer: trapType === missedTrapType ? 'match' : 'mismatch',
    correct: missedTrapType === null,
    errorType: missedTrapType ?? 'none',
  };
}

/** A seeded task history, oldest first. Every sixth session is a Detective round. */
export function simulateHistory(options: HistoryOptions): Task[] {
  const { learner, sessionCount, dayCount, endDate, seed, range = 100 } = options;
  const [firstErrorRate, lastErrorRate] = options.errorRates ?? [0.6, 0.6];
  const random = createSeededRandom(seed);

  return Array.from({ length: sessionCount }).flatMap((_, sessionIndex) => {
    const progress = (sessionIndex + 1) / sessionCount;
    const errorRate = firstErrorRate + progress * (lastErrorRate - firstErrorRate);
    const sessionEndMs = endDate.getTime() - (1 - progress) * dayCount * DAY_MS;
    const outcomes =
      (sessionIndex + 1) % DETECTIVE_SESSION_INTERVAL === 0
        ? drawRound(random, range).map((pair) =>
            simulateDetectiveTask(learner, pair, errorRate, random),
          )
        : Array.from({ length: SESSION_TASK_COUNT }, () =>
            simulatePracticeTask(options, errorRate, random),
          );
    return outcomes.map((outcome, taskIndex) => ({
      ...outcome,
      id: `task-${seed}-${sessionIndex}-${taskIndex}`,
      profileId: 'simulated',
      sessionId: `session-${seed}-${sessionIndex}`,
      durationMs: TASK_DURATION_MS,
      at: new Date(
        sessionEndMs - (outcomes.length - 1 - taskIndex) * TASK_DURATION_MS,
      ).toISOString(),
    }));
  });
}
