import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useId } from 'react';

import { DEFAULT_SETTINGS } from '../domain/profiles/profile';
import type { SpeechSegment } from '../domain/speech/speechSegment';
import type { PlaybackOutcome } from '../services/speaker';
import { ActiveProfileContext } from './useActiveProfile';
import { useStores } from './useStores';

interface Speech {
  /** Replaces any playback. `rate` defaults to that of the active profile. */
  speak: (segments: readonly SpeechSegment[], rate?: number) => Promise<PlaybackOutcome>;
}

/** A playback stops when the component that started it unmounts or its screen loses the focus. */
export function useSpeech(): Speech {
  const { speechStore, microphoneStore } = useStores();
  const profileRate = use(ActiveProfileContext)?.speechRate ?? DEFAULT_SETTINGS.speechRate;
  const navigation = useNavigation();
  const ownerId = useId();

  useEffect(() => {
    const stopOwnPlayback = (): void => speechStore.getState().stopPlaybackOf(ownerId);
    const unsubscribe = navigation.addListener('blur', stopOwnPlayback);
    return () => {
      unsubscribe();
      stopOwnPlayback();
    };
  }, [navigation, ownerId, speechStore]);

  async function speak(
    segments: readonly SpeechSegment[],
    rate?: number,
  ): Promise<PlaybackOutcome> {
    if (microphoneStore.getState().isListening) return 'stopped';
    return speechStore.getState().startPlayback(ownerId, segments, rate ?? profileRate);
  }

  return { speak };
}

/** Speaks `segments` once, when the component mounts. Returns the function that repeats them. */
export function useInstruction(segments: readonly SpeechSegment[]): () => void {
  const { speak } = useSpeech();
  const speakInstruction = (): void => void speak(segments);
  const speakOnMount = useEffectEvent(speakInstruction);
  useEffect(() => speakOnMount(), []);
  return speakInstruction;
}
