import { createClassStats } from '../src/domain/practice/classStats';
import { createHelpStates } from '../src/domain/practice/helpState';
import type { PracticeOptions } from '../src/domain/practice/practiceOptions';
import type { PracticeContext } from '../src/domain/practice/practiceSession';
import type { RepeatItem } from '../src/domain/practice/repeatItems';
import type { DetectiveTask, PracticeTask } from '../src/domain/practice/task';
import { createSeededRandom } from '../src/domain/random';

const TASK_FIELDS = {
  id: 'task',
  profileId: 'mia',
  sessionId: 'session',
  number: 47,
  correct: true,
  errorType: 'none',
  durationMs: 3000,
  at: '2026-03-02T09:00:00.000Z',
} as const;

export function createPracticeTask(fields: Partial<PracticeTask> = {}): PracticeTask {
  return {
    ...TASK_FIELDS,
    direction: 'hear_write',
    helpLevel: 1,
    isHelpAutomatic: true,
    answer: '47',
    unitsWrittenFirst: null,
    unitsBeforeTens: null,
    ...fields,
  };
}

export function createDetectiveTask(fields: Partial<DetectiveTask> = {}): DetectiveTask {
  return { ...TASK_FIELDS, direction: null, wordNumber: 47, answer: 'match', ...fields };
}

export function createRepeatItem(fields: Partial<RepeatItem> = {}): RepeatItem {
  return { profileId: 'mia', number: 47, direction: 'hear_write', dueAfterTasks: 1, ...fields };
}

export function createPracticeOptions(fields: Partial<PracticeOptions> = {}): PracticeOptions {
  return {
    range: 100,
    directions: ['hear_write'],
    mixDirections: true,
    helpMode: 'auto',
    ...fields,
  };
}

export function createPracticeContext(fields: Partial<PracticeContext> = {}): PracticeContext {
  return {
    classStats: createClassStats(),
    helpStates: createHelpStates(),
    repeatItems: [],
    random: createSeededRandom(1),
    stamp: { id: 'stamp', at: TASK_FIELDS.at },
    ...fields,
  };
}
