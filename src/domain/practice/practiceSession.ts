import { drawSeed, shuffleElements, type RandomSource } from '../random';
import { chooseTask, type Choice } from './chooser';
import { classifyAnswer } from './classifyAnswer';
import type { ClassStats } from './classStats';
import type { Direction } from './direction';
import type { HelpStates } from './helpState';
import type { PracticeOptions } from './practiceOptions';
import type { RepeatItem } from './repeatItems';
import { addTaskToSession, createTaskIdentity, type EventStamp } from './sessionRecord';
import type { ErrorType, HelpLevel, PracticeTask, Session } from './task';

export interface PracticePrompt extends Choice {
  /** Differs for every prompt, also for a repeated number. */
  key: string;
  helpLevel: HelpLevel;
  /** For the task's own random choices, such as the order of the word tray. */
  seed: number;
  shownAt: string;
}

export interface PracticeAnswer {
  answer: string;
  unitsWrittenFirst?: boolean | null;
  unitsBeforeTens?: boolean | null;
}

export type PracticeStep =
  | { kind: 'question' }
  | { kind: 'feedback'; answer: string; errorType: ErrorType }
  | { kind: 'correction'; answer: string }
  | { kind: 'contrast'; choices: string[]; chosen: string | null }
  | { kind: 'end' };

export interface PracticeSessionState {
  session: Session;
  options: PracticeOptions;
  /** `tasks`, `choices` and `results` have one entry for each answered task. */
  tasks: PracticeTask[];
  choices: Choice[];
  results: boolean[];
  prompt: PracticePrompt;
  step: PracticeStep;
}

export type PracticeAction =
  | ({ type: 'submit_answer' } & PracticeAnswer)
  | { type: 'choose_contrast'; digits: string }
  | { type: 'continue' }
  | { type: 'replace_task' };

/** The profile's current learning state, and the impure inputs of one action. */
export interface PracticeContext {
  classStats: ClassStats;
  helpStates: HelpStates;
  repeatItems: readonly RepeatItem[];
  random: RandomSource;
  stamp: EventStamp;
}

/** Takes over when read_aloud is lost and was the only direction: it too goes number to word. */
const READ_ALOUD_FALLBACK: Direction = 'build_word';

function showNextPrompt(
  state: Omit<PracticeSessionState, 'prompt' | 'step'>,
  { classStats, helpStates, repeatItems, random, stamp }: PracticeContext,
): PracticeSessionState {
  const choice = chooseTask(random, { ...state, classStats, repeatItems });
  const { helpMode } = state.options;
  const helpLevel = helpMode === 'auto' ? helpStates[choice.direction].level : helpMode;
  return {
    ...state,
    prompt: { ...choice, key: stamp.id, helpLevel, seed: drawSeed(random), shownAt: stamp.at },
    step: { kind: 'question' },
  };
}

export function startPracticeSession(
  session: Session,
  options: PracticeOptions,
  context: PracticeContext,
): PracticeSessionState {
  return showNextPrompt({ session, options, tasks: [], choices: [], results: [] }, context);
}

function submitAnswer(
  state: PracticeSessionState,
  { answer, unitsWrittenFirst = null, unitsBeforeTens = null }: PracticeAnswer,
  stamp: EventStamp,
): PracticeSessionState {
  if (state.step.kind !== 'question') return state;
  const { number, direction, helpLevel, shownAt } = state.prompt;
  const errorType = classifyAnswer(number, answer);
  const task: PracticeTask = {
    ...createTaskIdentity(state.session, shownAt, stamp),
    number,
    direction,
    helpLevel,
    isHelpAutomatic: state.options.helpMode === 'auto',
    answer,
    correct: errorType === 'none',
    errorType,
    unitsWrittenFirst,
    unitsBeforeTens,
  };
  return {
    ...state,
    session: addTaskToSession(state.session, task),
    tasks: [...state.tasks, task],
    choices: [...state.choices, state.prompt],
    results: [...state.results, task.correct],
    step:
      errorType === 'reversal'
        ? { kind: 'correction', answer }
        : { kind: 'feedback', answer, errorType },
  };
}

function chooseContrast(state: PracticeSessionState, digits: string): PracticeSessionState {
  const { step } = state;
  if (step.kind !== 'contrast' || step.chosen !== null) return state;
  return { ...state, step: { ...step, chosen: digits } };
}

function continueSession(
  state: PracticeSessionState,
  context: PracticeContext,
): PracticeSessionState {
  const { step, prompt, session } = state;
  if (step.kind === 'correction') {
    const choices = shuffleElements(context.random, [String(prompt.number), step.answer]);
    return { ...state, step: { kind: 'contrast', choices, chosen: null } };
  }
  const isTaskComplete =
    step.kind === 'feedback' || (step.kind === 'contrast' && step.chosen !== null);
  if (!isTaskComplete) return state;
  if (session.endedAt !== null) return { ...state, step: { kind: 'end' } };
  return showNextPrompt(state, context);
}

function replaceTask(state: PracticeSessionState, context: PracticeContext): PracticeSessionState {
  if (state.step.kind !== 'question' || state.prompt.direction !== 'read_aloud') return state;
  const otherDirections = state.options.directions.filter(
    (direction) => direction !== 'read_aloud',
  );
  const directions = otherDirections.length > 0 ? otherDirections : [READ_ALOUD_FALLBACK];
  return showNextPrompt({ ...state, options: { ...state.options, directions } }, context);
}

/** Returns `state` itself for an action that the step does not take, such as a second tap. */
export function reducePracticeSession(
  state: PracticeSessionState,
  action: PracticeAction,
  context: PracticeContext,
): PracticeSessionState {
  switch (action.type) {
    case 'submit_answer':
      return submitAnswer(state, action, context.stamp);
    case 'choose_contrast':
      return chooseContrast(state, action.digits);
    case 'continue':
      return continueSession(state, context);
    case 'replace_task':
      return replaceTask(state, context);
  }
}
