import { Asset } from 'expo-asset';
import { createAudioPlaylist, type AudioPlaylist, type AudioSource } from 'expo-audio';

import type { ClipPlayer } from '../voice/clipPlayer';
import { CLIP_MODULES } from './clipModules.generated';

/** Unlike `createAudioPlaylist`, the native `add` accepts no asset module, only its address. */
function resolveClipSource(clipName: string): AudioSource {
  const clipModule = CLIP_MODULES[clipName];
  if (clipModule === undefined) throw new Error(`no audio file for clipName "${clipName}"`);
  const asset = Asset.fromModule(clipModule);
  return { uri: asset.localUri ?? asset.uri };
}

/** Reuses one playlist, since Android stalls after about 40 native players. */
export function createPlaylistPlayer(): ClipPlayer {
  let playlist: AudioPlaylist | null = null;

  function getPlaylist(): AudioPlaylist {
    playlist ??= createAudioPlaylist();
    return playlist;
  }

  return {
    play(clipNames, rate) {
      const sources = clipNames.map(resolveClipSource);
      const activePlaylist = getPlaylist();
      // Also pauses: the system resumes an interrupted playlist even after it was emptied.
      activePlaylist.clear();
      activePlaylist.playbackRate = rate;
      sources.forEach((source) => activePlaylist.add(source));
      activePlaylist.play();
    },
    // Status events name no playback and arrive late, so those of a stopped one would mislead.
    getPosition() {
      const { currentIndex, currentTime } = getPlaylist().currentStatus;
      return { trackIndex: currentIndex, offsetMs: currentTime * 1000 };
    },
    stop() {
      playlist?.clear();
    },
    // After an error, Android's player stays idle for good.
    reset() {
      playlist?.destroy();
      playlist?.release();
      playlist = null;
    },
  };
}
