import type { VolumeSource } from '../voice/createSpeaker';

/**
 * Only Android reports its volume (systemVolume.android.ts). On iOS, react-native-volume-manager
 * takes over the audio session as it loads, so package.json excludes it from autolinking there.
 */
export const watchSystemVolume: VolumeSource | undefined = undefined;
