import { createStore, type StoreApi } from 'zustand/vanilla';

import { toggleCard } from '../domain/explore/cardChoice';
import {
  createMaterialCounts,
  getMaterialValue,
  type MaterialCounts,
} from '../domain/material/materialCounts';
import type { NumberRange } from '../domain/numbers/numberRange';
import { getLimitSentence } from '../domain/speech/sentences/exploreSentences';

/** What the owl says about an input that changed nothing. */
export interface Notice {
  sentence: string;
  /** The range maximum, shown in digits for a child who cannot read. */
  limit?: NumberRange;
}

/** An action that would exceed the range keeps the number and shows the limit. */
export interface ExploreState {
  range: NumberRange;
  /** The number. Every panel derives from it. */
  counts: MaterialCounts;
  /** Increases when anything but the writing pad changes the number, which outdates the ink. */
  inkRevision: number;
  notice: Notice | null;
  setCounts: (counts: MaterialCounts) => void;
  setValue: (value: number) => void;
  setWrittenValue: (value: number) => void;
  appendDigit: (digit: number) => void;
  deleteDigit: () => void;
  toggleCard: (cardValue: number) => void;
  showLimit: () => void;
  showNotice: (sentence: string) => void;
  hideNotice: () => void;
}

export type ExploreStore = StoreApi<ExploreState>;

export function selectValue(state: ExploreState): number {
  return getMaterialValue(state.counts);
}

/** A store serves one child and one range, so nothing in it can outlive its limit. */
export function createExploreStore(range: NumberRange): ExploreStore {
  return createStore<ExploreState>((set, get) => ({
    range,
    counts: createMaterialCounts(0),
    inkRevision: 0,
    notice: null,

    setCounts: (counts) => {
      const hasValueChanged = getMaterialValue(counts) !== selectValue(get());
      set({ counts, inkRevision: get().inkRevision + (hasValueChanged ? 1 : 0), notice: null });
    },

    setValue: (value) => {
      if (value > range) get().showLimit();
      else get().setCounts(createMaterialCounts(value));
    },

    setWrittenValue: (value) => {
      if (value > range) get().showLimit();
      else if (value !== selectValue(get())) {
        set({ counts: createMaterialCounts(value), notice: null });
      }
    },

    appendDigit: (digit) => get().setValue(selectValue(get()) * 10 + digit),
    deleteDigit: () => get().setValue(Math.floor(selectValue(get()) / 10)),
    toggleCard: (cardValue) => get().setValue(toggleCard(selectValue(get()), cardValue, range)),
    showLimit: () => set({ notice: { sentence: getLimitSentence(range), limit: range } }),
    showNotice: (sentence) => set({ notice: { sentence } }),
    hideNotice: () => set({ notice: null }),
  }));
}
