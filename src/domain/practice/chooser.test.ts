import {
  createPracticeOptions,
  createPracticeTask,
  createRepeatItem,
} from '../../../test/practiceFixtures';
import { drawSamples } from '../../../test/sampling';
import { createSeededRandom } from '../random';
import { chooseTask, type Choice, type ChooserInput } from './chooser';
import { createClassStats } from './classStats';
import { DIRECTIONS } from './direction';
import type { PracticeOptions } from './practiceOptions';
import type { RepeatItem } from './repeatItems';
import { SESSION_TASK_COUNT } from './task';

function createInput(fields: Partial<ChooserInput>): ChooserInput {
  return {
    options: createPracticeOptions(),
    tasks: [],
    choices: [],
    classStats: createClassStats(),
    repeatItems: [],
    ...fields,
  };
}

function chooseOnce(fields: Partial<ChooserInput>): Choice {
  return chooseTask(createSeededRandom(1), createInput(fields));
}

/** The choices of a session in which every answer is correct. */
function chooseSession(
  optionFields: Partial<PracticeOptions>,
  { repeatItems = [] as RepeatItem[], random = createSeededRandom(1) } = {},
): Choice[] {
  const options = createPracticeOptions(optionFields);
  const choices: Choice[] = [];
  while (choices.length < SESSION_TASK_COUNT) {
    const openItems = repeatItems.filter((item) =>
      choices.every((choice) => choice.number !== item.number),
    );
    choices.push(chooseTask(random, createInput({ options, choices, repeatItems: openItems })));
  }
  return choices;
}

function chooseSessions(optionFields: Partial<PracticeOptions>): Choice[][] {
  return drawSamples(100, (random) => chooseSession(optionFields, { random }));
}

function hasEqualNeighbours(values: unknown[]): boolean {
  return values.some((value, index) => value === values[index - 1]);
}

describe('chooseTask: numbers', () => {
  it('does not draw a number twice in a row', () => {
    const sessions = chooseSessions({ range: 20 }).map((choices) =>
      choices.map((choice) => choice.number),
    );
    expect(sessions.filter(hasEqualNeighbours)).toEqual([]);
  });

  it('never draws 0 for a material task', () => {
    const choices = chooseSessions({
      range: 20,
      directions: ['identify_material', 'build_material'],
    }).flat();
    expect(choices.map((choice) => choice.number)).not.toContain(0);
  });
});

describe('chooseTask: directions', () => {
  it('interleaves mixed directions', () => {
    const sessions = chooseSessions({ directions: [...DIRECTIONS] }).map((choices) =>
      choices.map((choice) => choice.direction),
    );
    expect(sessions.filter(hasEqualNeighbours)).toEqual([]);
  });

  it('uses mixed directions equally often', () => {
    const choices = chooseSession({ directions: [...DIRECTIONS] });
    expect(choices.map((choice) => choice.direction).sort()).toEqual(
      [...DIRECTIONS, ...DIRECTIONS].sort(),
    );
  });

  it('gives unmixed directions in blocks', () => {
    const choices = chooseSession({
      directions: ['hear_write', 'build_word'],
      mixDirections: false,
    });
    expect(choices.map((choice) => choice.direction)).toEqual([
      ...Array(5).fill('hear_write'),
      ...Array(5).fill('build_word'),
    ]);
  });
});

describe('chooseTask: repeats', () => {
  it('takes the due item before a waiting one', () => {
    const repeatItems = [createRepeatItem({ number: 63, dueAfterTasks: null }), createRepeatItem()];
    expect(chooseOnce({ repeatItems }).number).toBe(47);
  });

  it('interrupts a block of another direction', () => {
    const options = createPracticeOptions({
      directions: ['hear_write', 'build_word'],
      mixDirections: false,
    });
    const repeatItems = [createRepeatItem({ direction: 'build_word' })];
    expect(chooseOnce({ options, repeatItems }).direction).toBe('build_word');
  });

  it.each([
    ['is not due yet', createRepeatItem({ dueAfterTasks: 2 })],
    ['is out of range', createRepeatItem({ number: 347 })],
    ['has an unselected direction', createRepeatItem({ direction: 'read_aloud' })],
  ])('passes over an item that %s', (_, item) => {
    expect(chooseOnce({ repeatItems: [item] }).source).toBe('drawn');
  });

  it('passes over an item that was missed twice in this session', () => {
    const tasks = Array(2).fill(createPracticeTask({ correct: false }));
    const repeatItems = [createRepeatItem({ dueAfterTasks: null })];
    expect(chooseOnce({ tasks, repeatItems }).source).toBe('drawn');
  });

  it('takes the three oldest waiting items in a session', () => {
    const repeatItems = [51, 52, 53, 54].map((number) =>
      createRepeatItem({ number, dueAfterTasks: null }),
    );
    const repeats = chooseSession({}, { repeatItems }).filter(({ source }) => source !== 'drawn');
    expect(repeats.map((choice) => choice.number)).toEqual([51, 52, 53]);
  });
});
