import { createDetectiveTask, createPracticeTask } from '../../../test/practiceFixtures';
import { addTaskToHelpStates, createHelpStates, type HelpState } from './helpState';
import type { ErrorType, Task } from './task';

function applyTask(helpState: HelpState, task: Task): HelpState {
  return addTaskToHelpStates({ ...createHelpStates(), hear_write: helpState }, task).hear_write;
}

function applyResult(helpState: HelpState, errorType: ErrorType): HelpState {
  return applyTask(helpState, createPracticeTask({ errorType, correct: errorType === 'none' }));
}

describe('addTaskToHelpStates', () => {
  it('keeps the level at the fourth correct answer', () => {
    expect(applyResult({ level: 1, streak: 3 }, 'none')).toEqual({ level: 1, streak: 4 });
  });

  it.each([
    [1, 2],
    [2, 3],
    [3, 3],
  ] as const)('goes from level %i to %i at the fifth correct answer', (level, expectedLevel) => {
    expect(applyResult({ level, streak: 4 }, 'none')).toEqual({ level: expectedLevel, streak: 0 });
  });

  it.each([
    [3, 2],
    [2, 1],
    [1, 1],
  ] as const)('goes from level %i to %i after a reversal', (level, expectedLevel) => {
    expect(applyResult({ level, streak: 4 }, 'reversal')).toEqual({
      level: expectedLevel,
      streak: 0,
    });
  });

  it.each(['teen_ty', 'zero_misplaced', 'other'] as const)(
    'resets only the streak after %s',
    (errorType) => {
      expect(applyResult({ level: 2, streak: 4 }, errorType)).toEqual({ level: 2, streak: 0 });
    },
  );

  it.each([
    ['another direction', createPracticeTask({ direction: 'build_word' })],
    ['a fixed level', createPracticeTask({ isHelpAutomatic: false })],
    ['Detective', createDetectiveTask()],
  ])('ignores a task of %s', (_, task) => {
    expect(applyTask({ level: 1, streak: 4 }, task)).toEqual({ level: 1, streak: 4 });
  });
});
