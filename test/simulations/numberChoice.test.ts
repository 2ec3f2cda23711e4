import { NUMBER_RANGES } from '../../src/domain/numbers/numberRange';
import { classifyNumber, NUMBER_CLASSES } from '../../src/domain/practice/numberClass';
import type { PracticePrompt } from '../../src/domain/practice/practiceSession';
import { createSeededRandom } from '../../src/domain/random';
import { computeShare } from '../sampling';
import { answerCorrectly, answerWrongly, createChild, reverseDigits } from './simulatedChild';

describe('a learner with an error rate of her own in each number class', () => {
  const ERROR_RATES = {
    single: 0,
    teen: 1,
    decade: 0.5,
    two_digit_mixed: 0.25,
    with_zero_inner: 0.75,
    three_digit: 0,
    large: 0,
  };
  const MAX_SHARE_DEVIATION = 0.02;
  const drawnPrompts: PracticePrompt[] = [];

  beforeAll(async () => {
    const child = await createChild({ range: 1_000_000 });
    const random = createSeededRandom(3);
    child.playSessions(1000, (prompt) => {
      if (prompt.source === 'drawn') drawnPrompts.push(prompt);
      const isError = random() < ERROR_RATES[classifyNumber(prompt.number)];
      return isError ? answerWrongly(prompt) : answerCorrectly(prompt);
    });
  });

  it.each(NUMBER_CLASSES)('meets %s in proportion to 1 + 3 × errors/attempts', (numberClass) => {
    const totalWeight = Object.values(ERROR_RATES).reduce((sum, rate) => sum + 1 + 3 * rate, 0);
    const expectedShare = (1 + 3 * ERROR_RATES[numberClass]) / totalWeight;
    const share = computeShare(
      drawnPrompts,
      ({ number }) => classifyNumber(number) === numberClass,
    );
    expect(Math.abs(share - expectedShare)).toBeLessThan(MAX_SHARE_DEVIATION);
  });
});

describe('the range', () => {
  it.each(NUMBER_RANGES)('%i caps every target', async (range) => {
    const child = await createChild({ range });
    const tasks = child.playSessions(100, reverseDigits).flat();
    expect(tasks.filter((task) => task.number > range)).toEqual([]);
  });

  it('caps the repeats from a larger range too', async () => {
    const child = await createChild({ range: 1_000_000 });
    child.playSessions(5, answerWrongly);
    const tasks = child.playSession(answerWrongly, { range: 20 });
    expect(tasks.filter((task) => task.number > 20)).toEqual([]);
  });
});
