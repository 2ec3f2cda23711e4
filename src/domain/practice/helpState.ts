import type { Direction } from './direction';
import type { ErrorType, HelpLevel, Task } from './task';

export interface HelpState {
  level: HelpLevel;
  /** Consecutive correct answers towards the next level, 0 to 4. */
  streak: number;
}

export type HelpStates = Record<Direction, HelpState>;

const STREAK_PER_LEVEL = 5;

export function createHelpStates(): HelpStates {
  const initialState: HelpState = { level: 1, streak: 0 };
  return {
    hear_write: initialState,
    read_aloud: initialState,
    build_word: initialState,
    identify_material: initialState,
    build_material: initialState,
  };
}

function advanceHelpState({ level, streak }: HelpState, errorType: ErrorType): HelpState {
  if (errorType === 'reversal') return { level: level === 3 ? 2 : 1, streak: 0 };
  if (errorType !== 'none') return { level, streak: 0 };
  if (streak + 1 < STREAK_PER_LEVEL) return { level, streak: streak + 1 };
  return { level: level === 1 ? 2 : 3, streak: 0 };
}

/** A Detective task or a task at a fixed level leaves `helpStates` unchanged. */
export function addTaskToHelpStates(helpStates: HelpStates, task: Task): HelpStates {
  if (task.direction === null || !task.isHelpAutomatic) return helpStates;
  return {
    ...helpStates,
    [task.direction]: advanceHelpState(helpStates[task.direction], task.errorType),
  };
}
