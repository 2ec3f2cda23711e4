import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Listener, ListenerAvailability, ListenResult } from '../services/listener';

export interface MicrophoneState {
  availability: ListenerAvailability;
  isListening: boolean;
  refreshAvailability: () => Promise<void>;
  /** Cancels a running attempt. Resolves to null when this one is cancelled. */
  listen: () => Promise<ListenResult | null>;
  cancelListening: () => void;
}

export type MicrophoneStore = StoreApi<MicrophoneState>;

export function createMicrophoneStore(listener: Listener): MicrophoneStore {
  let currentAttemptId = 0;

  return createStore<MicrophoneState>((set, get) => ({
    availability: 'undetermined',
    isListening: false,

    async refreshAvailability() {
      set({ availability: await listener.getAvailability() });
    },

    async listen() {
      get().cancelListening();
      const attemptId = currentAttemptId;
      set({ isListening: true });

      const result = await listener.start();
      if (result.kind === 'denied' || result.kind === 'unavailable') {
        set({ availability: result.kind });
      }
      if (attemptId !== currentAttemptId) return null;
      set({ isListening: false });
      return result;
    },

    cancelListening() {
      if (!get().isListening) return;
      currentAttemptId += 1;
      listener.stop();
      set({ isListening: false });
    },
  }));
}
