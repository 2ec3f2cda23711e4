import type { Direction } from './direction';

export const ERROR_TYPES = ['none', 'reversal', 'teen_ty', 'zero_misplaced', 'other'] as const;
export type ErrorType = (typeof ERROR_TYPES)[number];

export const HELP_LEVELS = [1, 2, 3] as const;
/** 1: colours, boxes and split speech. 2: no colours. 3: no aid. */
export type HelpLevel = (typeof HELP_LEVELS)[number];

export const HELP_MODES = ['auto', ...HELP_LEVELS] as const;
export type HelpMode = (typeof HELP_MODES)[number];

export const SESSION_TASK_COUNT = 10;

interface TaskFields {
  id: string;
  profileId: string;
  sessionId: string;
  /** The target; in Detective, the number shown in digits. */
  number: number;
  correct: boolean;
  errorType: ErrorType;
  durationMs: number;
  /** ISO timestamp of the check. */
  at: string;
}

export interface PracticeTask extends TaskFields {
  direction: Direction;
  helpLevel: HelpLevel;
  /** False under a fixed help level, which leaves the automatic state unchanged. */
  isHelpAutomatic: boolean;
  /** A digit string or, in `build_word`, pieces that form no number word. */
  answer: string;
  /** Null outside `hear_write` and for one digit. */
  unitsWrittenFirst: boolean | null;
  /** Null outside `hear_write` and below three digits. */
  unitsBeforeTens: boolean | null;
}

export interface DetectiveTask extends TaskFields {
  direction: null;
  /** The number shown as a word; it equals `number` in a matching pair. */
  wordNumber: number;
  answer: 'match' | 'mismatch';
}

/** One checked answer, as stored. */
export type Task = PracticeTask | DetectiveTask;

export interface Session {
  id: string;
  profileId: string;
  mode: 'practice' | 'detective';
  startedAt: string;
  /** Null until the last task is answered. */
  endedAt: string | null;
  taskIds: string[];
}
