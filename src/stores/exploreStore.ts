import { createStore, type StoreApi } from 'zustand/vanilla';

import { toggleCard } from '../domain/explore/cardChoice';
import {
  createMaterialCounts,
  getMaterialValue,
  type MaterialCounts,
} from '../domain/numbers/material';
import type { NumberRange } from '../domain/numbers/numberRange';

/** An action that returns false would have exceeded the range, and has changed nothing. */
export interface ExploreState {
  range: NumberRange;
  /** The number. Every panel derives from it. */
  counts: MaterialCounts;
  /** Increases when anything but the writing pad changes the number, which outdates the ink. */
  inkRevision: number;
  setCounts: (counts: MaterialCounts) => boolean;
  setValue: (value: number) => boolean;
  setWrittenValue: (value: number) => boolean;
  appendDigit: (digit: number) => boolean;
  deleteDigit: () => void;
  toggleCard: (cardValue: number) => void;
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

    setCounts: (counts) => {
      const value = getMaterialValue(counts);
      if (value > range) return false;
      const hasValueChanged = value !== selectValue(get());
      set({ counts, inkRevision: get().inkRevision + (hasValueChanged ? 1 : 0) });
      return true;
    },

    setValue: (value) => value <= range && get().setCounts(createMaterialCounts(value)),

    setWrittenValue: (value) => {
      if (value > range) return false;
      if (value !== selectValue(get())) set({ counts: createMaterialCounts(value) });
      return true;
    },

    appendDigit: (digit) => get().setValue(selectValue(get()) * 10 + digit),

    deleteDigit: () => {
      get().setValue(Math.floor(selectValue(get()) / 10));
    },

    toggleCard: (cardValue) => {
      get().setValue(toggleCard(selectValue(get()), cardValue, range));
    },
  }));
}
