import { setAudioModeAsync } from 'expo-audio';

/** Sets the audio session up for speech that is heard despite the iOS mute switch. */
export async function configurePlaybackSession(): Promise<void> {
  try {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
  } catch (error) {
    // Playback may still work; if it does not, the speaker falls back to captions.
    console.warn('setAudioModeAsync failed', error);
  }
}
