import type { PracticeTask } from '../../src/domain/practice/task';
import { createSeededRandom } from '../../src/domain/random';
import {
  answerCorrectly,
  answerWrongly,
  createChild,
  restartApp,
  reverseDigits,
  type AnswerStrategy,
} from './simulatedChild';

function describeExercise({ number, direction }: Pick<PracticeTask, 'number' | 'direction'>) {
  return `${number} in ${direction}`;
}

/** The misses that were an exercise's first in their session and did not return in three tasks. */
function listUnrepeatedMisses(tasks: PracticeTask[]): PracticeTask[] {
  return tasks.slice(0, -3).filter((task, index) => {
    const isSame = (other: PracticeTask) => describeExercise(other) === describeExercise(task);
    const isSecondMiss = tasks
      .slice(0, index)
      .some((other) => isSame(other) && !other.correct && other.sessionId === task.sessionId);
    return !task.correct && !isSecondMiss && !tasks.slice(index + 1, index + 4).some(isSame);
  });
}

function createLearnerWithErrorRate(errorRate: number): AnswerStrategy {
  const random = createSeededRandom(3);
  return (prompt) => (random() < errorRate ? answerWrongly(prompt) : answerCorrectly(prompt));
}

describe('a wrong number', () => {
  it.each([
    ['rare errors', createLearnerWithErrorRate(0.2)],
    ['frequent errors', createLearnerWithErrorRate(0.7)],
    ['an unbroken run of errors', answerWrongly],
    ['reversals', reverseDigits],
  ])(
    'returns in its direction within three tasks, across sessions, with %s',
    async (_, learner) => {
      const child = await createChild();
      expect(listUnrepeatedMisses(child.playSessions(50, learner).flat())).toEqual([]);
    },
  );

  it('returns within three tasks in unmixed blocks too', async () => {
    const child = await createChild({ mixDirections: false });
    const tasks = child.playSessions(50, createLearnerWithErrorRate(0.5)).flat();
    expect(listUnrepeatedMisses(tasks)).toEqual([]);
  });

  it('returns within three tasks after a restart', async () => {
    const child = await createChild();
    const missedTasks = child.playSession(answerWrongly, {}, 1);
    const nextTasks = (await restartApp(child)).playSession(answerCorrectly, {}, 3);
    expect(nextTasks.map(describeExercise)).toContain(missedTasks.map(describeExercise)[0]);
  });

  it('waits while its direction is not selected, then returns', async () => {
    const child = await createChild();
    const missedTasks = child.playSession(answerWrongly, { directions: ['build_word'] }, 1);
    child.playSession(answerCorrectly, { directions: ['hear_write'] });
    const firstTasks = child.playSession(answerCorrectly, {}, 1);
    expect(firstTasks.map(describeExercise)).toEqual(missedTasks.map(describeExercise));
  });

  it('is gone once the learner has mastered it', async () => {
    const child = await createChild();
    child.playSessions(5, answerWrongly);
    child.playSessions(10, answerCorrectly);
    expect(child.getRepeatItems()).toEqual([]);
  });
});

describe('a learner who always reverses', () => {
  it('is drawn a fresh number in every session', async () => {
    const child = await createChild();
    const drawnCounts = Array.from({ length: 100 }, () => {
      child.playSession(reverseDigits);
      const choices = child.sessionStore.getState().practice?.choices ?? [];
      return choices.filter((choice) => choice.source === 'drawn').length;
    });
    expect(Math.min(...drawnCounts)).toBeGreaterThan(0);
  });

  it('still meets new numbers after twenty sessions', async () => {
    const child = await createChild();
    const earlierTasks = child.playSessions(20, reverseDigits).flat();
    const laterTasks = child.playSessions(10, reverseDigits).flat();
    const knownNumbers = new Set(earlierTasks.map((task) => task.number));
    const newNumbers = laterTasks
      .map((task) => task.number)
      .filter((number) => !knownNumbers.has(number));
    expect(new Set(newNumbers).size).toBeGreaterThanOrEqual(5);
  });
});
