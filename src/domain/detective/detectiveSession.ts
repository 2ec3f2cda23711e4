import { addTaskToSession, createTaskIdentity, type EventStamp } from '../practice/sessionRecord';
import type { DetectiveTask, Session } from '../practice/task';
import { findTrapType, type NumberPair } from './trap';

export type Judgement = DetectiveTask['answer'];

type DetectiveStep =
  | { kind: 'question'; pair: NumberPair; shownAt: string }
  | { kind: 'feedback'; task: DetectiveTask }
  | { kind: 'end' };

export interface DetectiveSessionState {
  session: Session;
  pairs: NumberPair[];
  /** One entry for each judged pair. */
  results: boolean[];
  step: DetectiveStep;
}

function showNextPair(
  state: Omit<DetectiveSessionState, 'step'>,
  shownAt: string,
): DetectiveSessionState {
  const pair = state.pairs[state.results.length];
  return { ...state, step: pair ? { kind: 'question', pair, shownAt } : { kind: 'end' } };
}

export function startDetectiveSession(
  session: Session,
  pairs: NumberPair[],
): DetectiveSessionState {
  return showNextPair({ session, pairs, results: [] }, session.startedAt);
}

/** Returns `state` itself outside the question step. */
export function judgeDetectivePair(
  state: DetectiveSessionState,
  answer: Judgement,
  stamp: EventStamp,
): DetectiveSessionState {
  if (state.step.kind !== 'question') return state;
  const { pair, shownAt } = state.step;
  const correct = (answer === 'match') === (pair.number === pair.wordNumber);
  const task: DetectiveTask = {
    ...createTaskIdentity(state.session, shownAt, stamp),
    ...pair,
    direction: null,
    answer,
    correct,
    errorType: correct ? 'none' : (findTrapType(pair) ?? 'other'),
  };
  return {
    ...state,
    session: addTaskToSession(state.session, task),
    results: [...state.results, correct],
    step: { kind: 'feedback', task },
  };
}

/** Returns `state` itself outside the feedback step. */
export function continueDetectiveSession(
  state: DetectiveSessionState,
  at: string,
): DetectiveSessionState {
  return state.step.kind === 'feedback' ? showNextPair(state, at) : state;
}
