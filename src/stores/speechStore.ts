import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SpeechSegment, SpokenPart } from '../domain/speech/speechSegment';
import type { PlaybackOutcome, Speaker } from '../services/speaker';

interface SpeechState {
  /** Single digits, words and boxes subscribe to it, so that playback redraws no screen. */
  spokenPart: SpokenPart | null;
  startPlayback: (
    ownerId: string,
    segments: readonly SpeechSegment[],
    rate: number,
  ) => Promise<PlaybackOutcome>;
  /** Leaves a playback alone that another owner has started since. */
  stopPlaybackOf: (ownerId: string) => void;
}

export type SpeechStore = StoreApi<SpeechState>;

export function createSpeechStore(speaker: Speaker): SpeechStore {
  let currentPlayback: { ownerId: string } | null = null;

  return createStore<SpeechState>((set) => ({
    spokenPart: null,

    async startPlayback(ownerId, segments, rate) {
      const playback = { ownerId };
      currentPlayback = playback;
      set({ spokenPart: null });
      const outcome = await speaker.speak(segments, rate, (index) =>
        set({ spokenPart: segments[index]?.spokenPart ?? null }),
      );
      if (currentPlayback === playback) {
        currentPlayback = null;
        set({ spokenPart: null });
      }
      return outcome;
    },

    stopPlaybackOf(ownerId) {
      if (currentPlayback?.ownerId === ownerId) speaker.stop();
    },
  }));
}
