import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { ListenResult } from '../services/listener';
import { useServices } from './useServices';
import { useStores } from './useStores';

interface Listening {
  isListening: boolean;
  /** Resolves to null when the attempt is cancelled. */
  listen: () => Promise<ListenResult | null>;
  cancel: () => void;
}

/** Listens for one utterance. The microphone stops on blur, on unmount and in the background. */
export function useListening(): Listening {
  const { speaker } = useServices();
  const { microphoneStore } = useStores();
  const isListening = useStore(microphoneStore, (state) => state.isListening);
  const cancel = useStore(microphoneStore, (state) => state.cancelListening);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      // Android reports its permission dialog as 'background'; that attempt must go on.
      const isPermissionPending = microphoneStore.getState().availability === 'undetermined';
      if (appState === 'background' && !isPermissionPending) cancel();
    });
    return () => {
      subscription.remove();
      cancel();
    };
  }, [cancel, isFocused, microphoneStore]);

  function listen(): Promise<ListenResult | null> {
    speaker.stop();
    return microphoneStore.getState().listen();
  }

  return { isListening, listen, cancel };
}
