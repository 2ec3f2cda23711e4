import { createStore, type StoreApi } from 'zustand/vanilla';

interface AdultGateState {
  /** Kept outside the gate screen, so that leaving and reopening it does not skip the delay. */
  wrongChoiceAtMs: number | null;
  recordWrongChoice: (nowMs: number) => void;
}

export type AdultGateStore = StoreApi<AdultGateState>;

export function createAdultGateStore(): AdultGateStore {
  return createStore((set) => ({
    wrongChoiceAtMs: null,
    recordWrongChoice: (nowMs) => set({ wrongChoiceAtMs: nowMs }),
  }));
}
