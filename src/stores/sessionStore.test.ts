import {
  answerCorrectly,
  createChild,
  restartApp,
  type SimulatedChild,
} from '../../test/simulations/simulatedChild';
import type { Task } from '../domain/practice/task';

const DUE_47 = { number: 47, direction: 'hear_write', dueAfterTasks: 1 } as const;

async function readStoredTasks(child: SimulatedChild): Promise<Task[]> {
  const { profileStore, profile } = await restartApp(child);
  const tasks: Task[] = [];
  await profileStore.getState().readTasks(profile.id, (page) => tasks.push(...page));
  return tasks;
}

async function startAt47(): Promise<SimulatedChild> {
  const child = await createChild({ repeatItems: [DUE_47] });
  child.sessionStore.getState().startPractice(child.profile);
  return child;
}

describe('a practice session', () => {
  it('starts with the RepeatItem that is due', async () => {
    const { sessionStore } = await startAt47();
    expect(sessionStore.getState().practice?.prompt).toMatchObject({
      number: 47,
      direction: 'hear_write',
    });
  });

  it('stores an answer once after a double tap', async () => {
    const child = await startAt47();
    child.sessionStore.getState().submitAnswer({ answer: '74' });
    child.sessionStore.getState().submitAnswer({ answer: '74' });
    expect(await readStoredTasks(child)).toMatchObject([{ number: 47, errorType: 'reversal' }]);
  });

  it('keeps its answered tasks when it is left', async () => {
    const child = await createChild();
    const tasks = child.playSession(answerCorrectly, {}, 4);
    expect(await readStoredTasks(child)).toEqual(tasks);
  });

  it('changes no stats or repeats through the contrast task', async () => {
    const child = await startAt47();
    const { submitAnswer, continueSession, chooseContrast } = child.sessionStore.getState();
    submitAnswer({ answer: '74' });
    const expectedState = [child.getStats(), child.getRepeatItems()];
    continueSession();
    chooseContrast('74');
    continueSession();
    expect([child.getStats(), child.getRepeatItems()]).toEqual(expectedState);
  });

  it('restarts with the options of the finished session', async () => {
    const child = await createChild();
    child.playSession(answerCorrectly, { range: 20 });
    child.sessionStore.getState().restartPractice();
    expect(child.sessionStore.getState().practice).toMatchObject({
      options: { range: 20 },
      results: [],
      step: { kind: 'question' },
    });
  });
});

describe('a Detective round', () => {
  function playRound({ sessionStore }: SimulatedChild): void {
    const { startDetective, judgePair, continueDetective } = sessionStore.getState();
    startDetective();
    while (sessionStore.getState().detective?.step.kind !== 'end') {
      judgePair('match');
      judgePair('mismatch');
      continueDetective();
    }
  }

  it('stores the first judgement of each of its ten pairs', async () => {
    const child = await createChild();
    playRound(child);
    const tasks = await readStoredTasks(child);
    expect(tasks.map((task) => task.answer)).toEqual(Array(10).fill('match'));
  });

  it('changes no help level, ClassStat or repeat', async () => {
    const child = await createChild({ repeatItems: [{ ...DUE_47, dueAfterTasks: 3 }] });
    const getLearningState = () => {
      const { helpStates, classStats } = child.getStats();
      return { helpStates, classStats, repeatItems: child.getRepeatItems() };
    };
    const expectedState = getLearningState();
    playRound(child);
    expect(getLearningState()).toEqual(expectedState);
  });
});
