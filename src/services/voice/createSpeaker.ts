import { createStore } from 'zustand/vanilla';

import type { Audibility, Speaker } from '../speaker';
import type { ClipPlayer } from './clipPlayer';
import { planPlayback } from './planPlayback';
import { startPlayback, type Playback } from './startPlayback';

/** Reports the system's media volume, from 0 to 1, at the start and on every change. */
export type VolumeSource = (onVolume: (volume: number) => void) => void;

/** With `player` null, the speaker is silent and reports its segments on a timer. */
export function createSpeaker(player: ClipPlayer | null, watchVolume?: VolumeSource): Speaker {
  const store = createStore(() => ({
    isMuted: false,
    isVolumeZero: false,
    isAudioWorking: player !== null,
  }));
  let playback: Playback | null = null;

  function getAudibility(): Audibility {
    const { isMuted, isVolumeZero, isAudioWorking } = store.getState();
    if (isMuted) return 'muted';
    if (isVolumeZero) return 'volume_zero';
    return isAudioWorking ? 'audible' : 'unavailable';
  }

  function setAudioWorking(isAudioWorking: boolean): void {
    if (store.getState().isAudioWorking !== isAudioWorking) store.setState({ isAudioWorking });
  }

  watchVolume?.((volume) => store.setState({ isVolumeZero: volume === 0 }));

  return {
    speak(segments, rate, onSegment) {
      playback?.stop();
      // Audio is tried again after a failure. At volume 0 it plays too, so that the volume keys
      // change the media volume and the rest of the word is heard.
      return new Promise((resolve) => {
        playback = startPlayback({
          plan: planPlayback(segments),
          rate,
          player: store.getState().isMuted ? null : player,
          onSegment,
          onAudioProgress: () => setAudioWorking(true),
          onAudioFailure: () => setAudioWorking(false),
          onEnd: resolve,
        });
      });
    },
    stop: () => playback?.stop(),
    setMuted(isMuted) {
      if (isMuted) playback?.muteAudio();
      store.setState({ isMuted });
    },
    getAudibility,
    subscribeToAudibility: store.subscribe,
  };
}
