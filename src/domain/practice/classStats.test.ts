import { createDetectiveTask, createPracticeTask } from '../../../test/practiceFixtures';
import { addTaskToClassStats, computeClassWeight, createClassStats } from './classStats';

describe('addTaskToClassStats', () => {
  it('counts attempts and errors in the class of the target only', () => {
    const tasks = [
      createPracticeTask({ number: 14 }),
      createPracticeTask({ number: 16, correct: false }),
    ];
    expect(tasks.reduce(addTaskToClassStats, createClassStats())).toEqual({
      ...createClassStats(),
      teen: { attempts: 2, errors: 1 },
    });
  });

  it('ignores a Detective task', () => {
    const task = createDetectiveTask({ correct: false });
    expect(addTaskToClassStats(createClassStats(), task)).toEqual(createClassStats());
  });
});

describe('computeClassWeight', () => {
  it.each([
    [0, 0, 1],
    [0, 4, 1],
    [2, 4, 2.5],
    [4, 4, 4],
  ])('weighs %i errors in %i attempts as %d', (errors, attempts, expectedWeight) => {
    expect(computeClassWeight({ attempts, errors })).toBe(expectedWeight);
  });
});
