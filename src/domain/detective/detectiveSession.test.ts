import { createSession } from '../practice/sessionRecord';
import {
  continueDetectiveSession,
  judgeDetectivePair,
  startDetectiveSession,
  type DetectiveSessionState,
} from './detectiveSession';
import type { NumberPair } from './trap';

const STAMP = { id: 'stamp', at: '2026-03-02T09:00:00.000Z' };
const TEEN_TY_PAIR = { number: 40, wordNumber: 14 };
const MATCHING_PAIR = { number: 47, wordNumber: 47 };

function startSession(...pairs: NumberPair[]): DetectiveSessionState {
  return startDetectiveSession(createSession('mia', 'detective', STAMP), pairs);
}

describe('judgeDetectivePair', () => {
  it.each([
    [40, 14, 'mismatch', 'none'],
    [47, 47, 'match', 'none'],
    [40, 14, 'match', 'teen_ty'],
    [47, 74, 'match', 'reversal'],
    [407, 47, 'match', 'zero_misplaced'],
    [47, 47, 'mismatch', 'other'],
  ] as const)(
    'stores %i beside %i, judged %s, with error %s',
    (number, wordNumber, answer, errorType) => {
      const { step } = judgeDetectivePair(startSession({ number, wordNumber }), answer, STAMP);
      expect(step).toMatchObject({
        task: {
          direction: null,
          number,
          wordNumber,
          answer,
          errorType,
          correct: errorType === 'none',
        },
      });
    },
  );

  it('ignores a second judgement', () => {
    const state = judgeDetectivePair(startSession(TEEN_TY_PAIR), 'match', STAMP);
    expect(judgeDetectivePair(state, 'mismatch', STAMP)).toBe(state);
  });
});

describe('continueDetectiveSession', () => {
  it('skips no unjudged pair', () => {
    const state = startSession(TEEN_TY_PAIR, MATCHING_PAIR);
    expect(continueDetectiveSession(state, STAMP.at)).toBe(state);
  });

  it('shows the next pair after the feedback', () => {
    const state = judgeDetectivePair(startSession(TEEN_TY_PAIR, MATCHING_PAIR), 'match', STAMP);
    expect(continueDetectiveSession(state, STAMP.at).step).toMatchObject({ pair: MATCHING_PAIR });
  });

  it('ends after the last pair', () => {
    const state = judgeDetectivePair(startSession(TEEN_TY_PAIR), 'match', STAMP);
    expect(continueDetectiveSession(state, STAMP.at).step).toEqual({ kind: 'end' });
  });
});
