import { answerCorrectly, createChild, restartApp, reverseDigits } from './simulatedChild';

describe('automatic help', () => {
  it('withdraws one aid after every five correct answers', async () => {
    const child = await createChild({ directions: ['hear_write'] });
    const levels = child
      .playSessions(2, answerCorrectly)
      .flat()
      .map((task) => task.helpLevel);
    expect(levels.join('')).toBe('11111222223333333333');
  });

  it('returns only in the direction in which the learner reverses', async () => {
    const child = await createChild({ directions: ['hear_write', 'build_word'] });
    child.playSessions(2, answerCorrectly);
    child.playSessions(2, (prompt) =>
      prompt.direction === 'hear_write' ? reverseDigits(prompt) : answerCorrectly(prompt),
    );
    expect(child.getStats().helpStates).toMatchObject({
      hear_write: { level: 1 },
      build_word: { level: 3 },
    });
  });

  it('keeps its level and streak through a restart', async () => {
    const child = await createChild({ directions: ['hear_write'] });
    child.playSession(answerCorrectly, {}, 8);
    const tasks = (await restartApp(child)).playSession(answerCorrectly, {}, 3);
    expect(tasks.map((task) => task.helpLevel)).toEqual([2, 2, 3]);
  });

  it('is unchanged by a session at a fixed level', async () => {
    const child = await createChild({ directions: ['hear_write'] });
    child.playSession(answerCorrectly, { helpMode: 3 });
    expect(child.getStats().helpStates.hear_write).toEqual({ level: 1, streak: 0 });
  });
});
