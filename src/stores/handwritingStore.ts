import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Size } from '../domain/geometry';
import type { Stroke } from '../domain/ink/stroke';
import { createEnteredDigit } from '../handwriting/createEnteredDigit';
import { groupStrokesByBox } from '../handwriting/groupStrokesByBox';
import { groupStrokesByDigit } from '../handwriting/groupStrokesByDigit';
import { createInkReading, type InkGroup, type InkReading } from '../handwriting/inkReading';
import { memoiseByStrokes } from '../handwriting/memoiseByStrokes';
import type { DigitReading, DigitRecognizer } from '../services/digitRecognizer';

export interface Handwriting {
  /** null: one free line. */
  boxCount: number | null;
  /** In writing order. Points are relative to the centre of their box or line, of `frameSize`. */
  strokes: Stroke[];
  /** The size of a box or the line at the first stroke. It keeps the ink valid after a rotation. */
  frameSize: Size | null;
  /** The ink by digit, from left to right, without stray marks. */
  groups: InkGroup[];
  reading: InkReading;
  addStroke: (stroke: Stroke, frameSize: Size) => void;
  /** Replaces the ink in the box `digitSlot` by `digit`, or appends it on the free line. */
  enterDigit: (digit: number, digitSlot: number | null, frameSize: Size) => void;
  undoStroke: () => void;
  clearStrokes: () => void;
  /** Removes `strokes`, such as those of an 'unsure' or 'unreadable' reading. */
  eraseDigit: (strokes: readonly Stroke[]) => void;
  /** Reads `strokes` as `reading` for as long as they stay unchanged. */
  confirmDigit: (strokes: Stroke[], reading: DigitReading) => void;
}

type HandwritingStore = StoreApi<Handwriting>;

function recognizeSafely(recognizer: DigitRecognizer, strokes: Stroke[]): DigitReading[] {
  try {
    return recognizer.recognizeDigit(strokes);
  } catch {
    // The child is asked to write again, as for any ink that cannot be read.
    return [];
  }
}

export function createHandwritingStore(
  recognizer: DigitRecognizer,
  boxCount: number | null,
): HandwritingStore {
  // Only a digit whose strokes changed is recognised again. A confirmation overwrites its entry.
  const getCacheEntry = memoiseByStrokes((strokes) => ({
    readings: recognizeSafely(recognizer, strokes),
  }));
  /** What each undo removes: one stroke, or all strokes of an entered digit. */
  let undoSteps: Stroke[][] = [];

  return createStore<Handwriting>((set, get) => {
    function updateInk(steps: Stroke[][], frameSize: Size | null = null): void {
      undoSteps = steps.filter((step) => step.length > 0);
      const strokes = undoSteps.flat();
      const groups = (
        boxCount === null ? groupStrokesByDigit(strokes) : groupStrokesByBox(strokes, boxCount)
      ).map((group) => ({ strokes: group, readings: getCacheEntry(group).readings }));
      set({
        strokes,
        frameSize: strokes.length === 0 ? null : (get().frameSize ?? frameSize),
        groups,
        reading: createInkReading(groups),
      });
    }

    function setReading(strokes: Stroke[], reading: DigitReading): void {
      getCacheEntry(strokes).readings = [{ ...reading, confidence: 1 }];
    }

    function listStepsWithout(isRemoved: (stroke: Stroke) => boolean): Stroke[][] {
      return undoSteps.map((step) => step.filter((stroke) => !isRemoved(stroke)));
    }

    return {
      boxCount,
      strokes: [],
      frameSize: null,
      groups: [],
      reading: { status: 'empty' },
      addStroke: (stroke, frameSize) => updateInk([...undoSteps, [stroke]], frameSize),
      enterDigit: (digit, digitSlot, frameSize) => {
        const { strokes, frameSize: inkFrameSize } = get();
        const entered = createEnteredDigit(digit, digitSlot, inkFrameSize ?? frameSize, strokes);
        setReading(entered, { digit, confidence: 1, isMirrored: false });
        const steps = listStepsWithout(
          (stroke) => digitSlot !== null && stroke.digitSlot === digitSlot,
        );
        updateInk([...steps, entered], frameSize);
      },
      undoStroke: () => updateInk(undoSteps.slice(0, -1)),
      clearStrokes: () => updateInk([]),
      eraseDigit: (strokes) => updateInk(listStepsWithout((stroke) => strokes.includes(stroke))),
      confirmDigit: (strokes, reading) => {
        setReading(strokes, reading);
        updateInk(undoSteps);
      },
    };
  });
}
