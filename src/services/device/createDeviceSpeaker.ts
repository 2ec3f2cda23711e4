import type { Speaker } from '../speaker';
import { createSpeaker, type VolumeSource } from '../voice/createSpeaker';
import { configurePlaybackSession } from './audioSession';
import { createPlaylistPlayer } from './createPlaylistPlayer';

/** Without `watchVolume`, a system volume of 0 is not detected. */
export function createDeviceSpeaker(watchVolume?: VolumeSource): Speaker {
  void configurePlaybackSession();
  return createSpeaker(createPlaylistPlayer(), watchVolume);
}
