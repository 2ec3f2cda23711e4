import { requireOptionalNativeModule } from 'expo';
import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

export const RECOGNITION_LOCALE = 'de-DE';
/** Older versions use the ordinary recogniser, which may send the audio to a server. */
const MIN_ANDROID_API_LEVEL = 33;

export type RecognitionModule = typeof ExpoSpeechRecognitionModule & {
  /** Added on iOS by patches/expo-speech-recognition+57.1.0.patch. */
  supportsOnDeviceLocale?: (locale: string) => boolean;
};

/** Null in Expo Go and in the browser, where importing the package would throw or use a server. */
export function loadRecognitionModule(): RecognitionModule | null {
  return requireOptionalNativeModule<RecognitionModule>('ExpoSpeechRecognition');
}

/** `requiresOnDeviceRecognition` alone does not keep audio on the device, so it must be proven. */
export async function hasOnDeviceGerman(recognition: RecognitionModule): Promise<boolean> {
  switch (Platform.OS) {
    case 'ios':
      return recognition.supportsOnDeviceLocale?.(RECOGNITION_LOCALE) === true;
    case 'android':
      return (
        Platform.Version >= MIN_ANDROID_API_LEVEL &&
        recognition.supportsOnDeviceRecognition() &&
        (await recognition.getSupportedLocales({})).installedLocales.includes(RECOGNITION_LOCALE)
      );
    default:
      return false;
  }
}
