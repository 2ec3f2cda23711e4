import { createScriptedRecognizer } from '../../dev/createScriptedRecognizer';
import { createDigitStrokes, createStrokes } from '../../test/digitShapes';
import type { Stroke } from '../domain/ink/stroke';
import { createDigitRecognizer } from '../handwriting/createDigitRecognizer';
import type { DigitReading, DigitRecognizer } from '../services/digitRecognizer';
import { createHandwritingStore } from './handwritingStore';

const FRAME_SIZE = { width: 320, height: 200 };
const ONE: DigitReading = { digit: 1, confidence: 0.59, isMirrored: false };
const SEVEN: DigitReading = { digit: 7, confidence: 0.4, isMirrored: false };

function createPad(boxCount: number | null, recognizer = createDigitRecognizer()) {
  const { getState } = createHandwritingStore(recognizer, boxCount);
  function addStrokes(strokes: Stroke[]): Stroke[] {
    strokes.forEach((stroke) => getState().addStroke(stroke, FRAME_SIZE));
    return strokes;
  }
  const writeInBox = (digit: number, boxIndex: number) =>
    addStrokes(createDigitStrokes(digit, 0, boxIndex));
  return { getState, addStrokes, writeInBox };
}

it('reads the boxes from left to right, whatever the writing order', () => {
  const { getState, writeInBox } = createPad(2);
  writeInBox(7, 1);
  writeInBox(4, 0);
  expect(getState().reading).toMatchObject({ status: 'read', answer: '47' });
});

it('skips an empty box', () => {
  const { getState, writeInBox } = createPad(3);
  writeInBox(3, 0);
  writeInBox(5, 2);
  expect(getState().reading).toMatchObject({ answer: '35' });
});

it('treats a box with a stray mark as empty', () => {
  const { getState, addStrokes, writeInBox } = createPad(2);
  writeInBox(3, 0);
  addStrokes(createStrokes([[0, 18].map((y) => ({ x: 0, y }))], 1));
  expect(getState().reading).toMatchObject({ answer: '3' });
});

it('keeps a leading zero on the free line', () => {
  const { getState, addStrokes } = createPad(null);
  addStrokes([...createDigitStrokes(0), ...createDigitStrokes(4, 90)]);
  expect(getState().reading).toMatchObject({ answer: '04' });
});

it('cannot read more than 16 digits', () => {
  const { getState, addStrokes } = createPad(null);
  addStrokes(Array.from({ length: 17 }, (_, index) => createDigitStrokes(0, index * 110)).flat());
  expect(getState().reading.status).toBe('unreadable');
});

it.each([3, null])('recognises only the digit that changed, with boxCount %s', (boxCount) => {
  const recognizeDigit = jest.fn(createDigitRecognizer().recognizeDigit);
  const { addStrokes } = createPad(boxCount, { recognizeDigit });
  const digits = [2, 3, 6].map((digit, index) =>
    addStrokes(createDigitStrokes(digit, index * 90, boxCount && index)),
  );
  expect(recognizeDigit.mock.calls.map(([strokes]) => strokes)).toEqual(digits);
});

it('offers both readings below a confidence of 0.6', () => {
  const { getState, writeInBox } = createPad(1, createScriptedRecognizer([[ONE, SEVEN]]));
  const strokes = writeInBox(1, 0);
  expect(getState().reading).toEqual({ status: 'unsure', strokes, candidates: [ONE, SEVEN] });
});

it('accepts a confidence of exactly 0.6', () => {
  const recognizer = createScriptedRecognizer([[{ ...ONE, confidence: 0.6 }, SEVEN]]);
  const { getState, writeInBox } = createPad(1, recognizer);
  writeInBox(1, 0);
  expect(getState().reading).toMatchObject({ answer: '1' });
});

it('keeps a confirmed digit while another box changes', () => {
  const recognizer = createScriptedRecognizer([[ONE, SEVEN], [{ ...ONE, confidence: 1 }]]);
  const { getState, writeInBox } = createPad(2, recognizer);
  getState().confirmDigit(writeInBox(1, 0), SEVEN);
  writeInBox(1, 1);
  expect(getState().reading).toMatchObject({ answer: '71' });
});

it('asks again when a confirmed digit gets another stroke', () => {
  const { getState, writeInBox } = createPad(1, createScriptedRecognizer([[ONE, SEVEN]]));
  getState().confirmDigit(writeInBox(1, 0), SEVEN);
  writeInBox(1, 0);
  expect(getState().reading.status).toBe('unsure');
});

it('names only the ink that is no digit as unreadable', () => {
  const { getState, writeInBox } = createPad(2, createScriptedRecognizer([[ONE, SEVEN], []]));
  writeInBox(1, 0);
  const strokes = writeInBox(2, 1);
  expect(getState().reading).toEqual({ status: 'unreadable', strokes });
});

it('treats an error of the recogniser as unreadable ink', () => {
  const recognizer: DigitRecognizer = {
    recognizeDigit: () => {
      throw new Error('recognition failed');
    },
  };
  const { getState, writeInBox } = createPad(1, recognizer);
  writeInBox(2, 0);
  expect(getState().reading.status).toBe('unreadable');
});

it('erases one digit and keeps the others', () => {
  const { getState, writeInBox } = createPad(2);
  const four = writeInBox(4, 0);
  writeInBox(7, 1);
  getState().eraseDigit(four);
  expect(getState().reading).toMatchObject({ answer: '7' });
});

it('undoes one stroke at a time', () => {
  const { getState, writeInBox } = createPad(1);
  const strokes = writeInBox(7, 0);
  getState().undoStroke();
  expect(getState().strokes).toEqual(strokes.slice(0, 1));
});

it('is empty after clearing', () => {
  const { getState, writeInBox } = createPad(1);
  writeInBox(7, 0);
  getState().clearStrokes();
  expect(getState()).toMatchObject({ strokes: [], frameSize: null, reading: { status: 'empty' } });
});

describe('entered digits', () => {
  it('replace the ink of their box', () => {
    const { getState, writeInBox } = createPad(1);
    writeInBox(2, 0);
    getState().enterDigit(4, 0, FRAME_SIZE);
    expect(getState().reading).toMatchObject({ answer: '4' });
  });

  it('are appended on the free line without asking the recogniser', () => {
    const { getState } = createPad(null, createScriptedRecognizer([[]]));
    [...'1145780923611'].forEach((digit) => getState().enterDigit(Number(digit), null, FRAME_SIZE));
    expect(getState().reading).toMatchObject({ answer: '1145780923611' });
  });

  it('are undone in one step', () => {
    const { getState } = createPad(1);
    getState().enterDigit(4, 0, FRAME_SIZE);
    getState().undoStroke();
    expect(getState().strokes).toEqual([]);
  });
});
