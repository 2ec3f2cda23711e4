import {
  createPracticeContext,
  createPracticeOptions,
  createRepeatItem,
} from '../../../test/practiceFixtures';
import { drawSamples } from '../../../test/sampling';
import { createHelpStates } from './helpState';
import type { PracticeOptions } from './practiceOptions';
import {
  reducePracticeSession,
  startPracticeSession,
  type PracticeAction,
  type PracticeContext,
  type PracticeSessionState,
} from './practiceSession';
import { createSession } from './sessionRecord';

const CONTINUE: PracticeAction = { type: 'continue' };
const REPLACE: PracticeAction = { type: 'replace_task' };
const ANSWER_47: PracticeAction = { type: 'submit_answer', answer: '47' };
const ANSWER_74: PracticeAction = { type: 'submit_answer', answer: '74' };
const CHOOSE_74: PracticeAction = { type: 'choose_contrast', digits: '74' };

/** The first task is 47 in the first direction. */
function startSession(
  optionFields: Partial<PracticeOptions> = {},
  contextFields: Partial<PracticeContext> = {},
): PracticeSessionState {
  const options = createPracticeOptions(optionFields);
  const repeatItems = [createRepeatItem({ direction: options.directions[0] })];
  const context = createPracticeContext({ repeatItems, ...contextFields });
  return startPracticeSession(createSession('mia', 'practice', context.stamp), options, context);
}

function applyActions(
  actions: PracticeAction[],
  state = startSession(),
  context = createPracticeContext(),
): PracticeSessionState {
  return actions.reduce((next, action) => reducePracticeSession(next, action, context), state);
}

function answerTasks(taskCount: number): PracticeSessionState {
  const wrongAnswer: PracticeAction = { type: 'submit_answer', answer: '999' };
  return applyActions(Array(taskCount).fill([wrongAnswer, CONTINUE]).flat());
}

describe('help level of a prompt', () => {
  const helpStates = { ...createHelpStates(), hear_write: { level: 2, streak: 0 } } as const;

  it('is the level of its direction in automatic mode', () => {
    expect(startSession({ helpMode: 'auto' }, { helpStates }).prompt.helpLevel).toBe(2);
  });

  it('is the fixed level otherwise', () => {
    expect(startSession({ helpMode: 3 }, { helpStates }).prompt.helpLevel).toBe(3);
  });
});

describe('an answer', () => {
  it('becomes a task with its error type, writing order and duration', () => {
    const stamp = { id: 'task', at: '2026-03-02T09:00:04.500Z' };
    const action = { ...ANSWER_74, unitsWrittenFirst: true };
    const state = applyActions([action], startSession(), createPracticeContext({ stamp }));
    expect(state.tasks).toEqual([
      {
        ...stamp,
        profileId: 'mia',
        sessionId: state.session.id,
        number: 47,
        direction: 'hear_write',
        helpLevel: 1,
        isHelpAutomatic: true,
        answer: '74',
        correct: false,
        errorType: 'reversal',
        unitsWrittenFirst: true,
        unitsBeforeTens: null,
        durationMs: 4500,
      },
    ]);
  });

  it('has no negative duration after the clock is set back', () => {
    const context = createPracticeContext({ stamp: { id: 'task', at: '2020-01-01T00:00:00Z' } });
    expect(applyActions([ANSWER_47], startSession(), context).tasks[0]?.durationMs).toBe(0);
  });

  it.each([
    ['47', 'none'],
    ['407', 'zero_misplaced'],
  ])('%s leads to feedback', (answer, errorType) => {
    const { step } = applyActions([{ type: 'submit_answer', answer }]);
    expect(step).toEqual({ kind: 'feedback', answer, errorType });
  });

  it('counts once when it is submitted twice', () => {
    expect(applyActions([ANSWER_47, ANSWER_47]).results).toEqual([true]);
  });

  it('is needed to continue', () => {
    const state = applyActions([ANSWER_47, CONTINUE]);
    expect(applyActions([CONTINUE], state)).toBe(state);
  });
});

describe('a reversal', () => {
  it('leads to Correction and takes no second attempt', () => {
    expect(applyActions([ANSWER_74, ANSWER_47]).step).toEqual({ kind: 'correction', answer: '74' });
  });

  it('is followed by a contrast task with random sides', () => {
    const orders = drawSamples(20, (random) => {
      const context = createPracticeContext({ random });
      const { step } = applyActions([ANSWER_74, CONTINUE], startSession(), context);
      return step.kind === 'contrast' ? step.choices.join('/') : step.kind;
    });
    expect(new Set(orders)).toEqual(new Set(['47/74', '74/47']));
  });
});

describe('the contrast task', () => {
  const contrastState = applyActions([ANSWER_74, CONTINUE]);

  it('cannot be skipped', () => {
    expect(applyActions([CONTINUE], contrastState)).toBe(contrastState);
  });

  it('keeps the first choice', () => {
    const actions: PracticeAction[] = [CHOOSE_74, { type: 'choose_contrast', digits: '47' }];
    expect(applyActions(actions, contrastState).step).toMatchObject({ chosen: '74' });
  });

  it('is not one of the ten tasks', () => {
    expect(applyActions([CHOOSE_74, CONTINUE], contrastState).tasks).toEqual(contrastState.tasks);
  });

  it('lets the session continue after a wrong choice', () => {
    expect(applyActions([CHOOSE_74, CONTINUE], contrastState).step.kind).toBe('question');
  });
});

describe('replacing a read_aloud task', () => {
  it('scores nothing', () => {
    const state = startSession({ directions: ['read_aloud', 'hear_write'] });
    expect(applyActions([REPLACE], state).tasks).toEqual([]);
  });

  it('drops read_aloud for the rest of the session', () => {
    const state = startSession({ directions: ['read_aloud', 'hear_write'] });
    expect(applyActions([REPLACE], state)).toMatchObject({
      options: { directions: ['hear_write'] },
      prompt: { direction: 'hear_write' },
    });
  });

  it('goes on with build_word where read_aloud was the only direction', () => {
    const state = startSession({ directions: ['read_aloud'] });
    expect(applyActions([REPLACE], state).prompt.direction).toBe('build_word');
  });

  it('happens once after a double tap', () => {
    const state = applyActions([REPLACE], startSession({ directions: ['read_aloud'] }));
    expect(applyActions([REPLACE], state)).toBe(state);
  });
});

describe('the end of a session', () => {
  it('has not come after nine tasks', () => {
    expect(answerTasks(9)).toMatchObject({
      step: { kind: 'question' },
      session: { endedAt: null },
    });
  });

  it('comes after ten tasks', () => {
    expect(answerTasks(10)).toMatchObject({
      step: { kind: 'end' },
      session: { endedAt: expect.any(String) },
    });
  });
});
