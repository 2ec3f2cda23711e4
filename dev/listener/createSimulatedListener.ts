import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Listener, ListenerAvailability, ListenResult } from '../../src/services/listener';

interface SimulationState {
  availability: ListenerAvailability;
  /** Set while the app is listening. */
  resolveAttempt: ((result: ListenResult) => void) | null;
}

export interface SimulatedListener extends Listener {
  store: StoreApi<SimulationState>;
  /** Ends the running attempt. 'denied' and 'unavailable' persist, as they do on a device. */
  finishAttempt: (result: ListenResult) => void;
}

/** A listener without a microphone: a developer or a test supplies each result. */
export function createSimulatedListener(
  initialAvailability: ListenerAvailability = 'undetermined',
): SimulatedListener {
  const store = createStore<SimulationState>(() => ({
    availability: initialAvailability,
    resolveAttempt: null,
  }));

  function finishAttempt(result: ListenResult): void {
    const { resolveAttempt } = store.getState();
    if (!resolveAttempt) return;
    const { kind } = result;
    const availability = kind === 'denied' || kind === 'unavailable' ? kind : 'available';
    store.setState({ availability, resolveAttempt: null });
    resolveAttempt(result);
  }

  return {
    store,
    finishAttempt,
    getAvailability: async () => store.getState().availability,
    async start() {
      finishAttempt({ kind: 'silence' });
      const { availability } = store.getState();
      if (availability === 'denied' || availability === 'unavailable') {
        return { kind: availability };
      }
      return new Promise((resolveAttempt) => store.setState({ resolveAttempt }));
    },
    stop: () => finishAttempt({ kind: 'silence' }),
  };
}
