import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

/** A debug build loads its JavaScript from Metro, so only this variant may use the network. */
const isDevelopmentVariant = process.env.APP_VARIANT === 'development';

const APP_ID = isDevelopmentVariant ? 'de.zahlenkauz.app.dev' : 'de.zahlenkauz.app';
const BACKGROUND_COLOUR = '#FAFAFA';
const DATABASE_SIZE_LIMIT_MB = 500;

const MICROPHONE_PURPOSE =
  'Zahlenkauz hört zu, wenn Ihr Kind eine Zahl vorliest. Die Stimme wird nicht gespeichert und verlässt das Gerät nicht.';
const SPEECH_RECOGNITION_PURPOSE =
  'Zahlenkauz erkennt vorgelesene Zahlen ausschließlich auf diesem Gerät.';

/** Expo's template and libraries add these, and the app needs none of them. */
const BLOCKED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  ...(isDevelopmentVariant ? [] : ['INTERNET', 'ACCESS_NETWORK_STATE']),
];

/** Absolute, because dev/app.config.ts reuses this config from another project root. */
function getPluginPath(name: string): string {
  return path.join(__dirname, 'plugins', `${name}.ts`);
}

const config: ExpoConfig = {
  name: isDevelopmentVariant ? 'Zahlenkauz Dev' : 'Zahlenkauz',
  slug: 'zahlenkauz',
  version,
  platforms: ['ios', 'android'],
  // Tablets rotate; the app locks phones to portrait as it starts.
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: BACKGROUND_COLOUR,
  icon: './assets/icons/app-icon.png',
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'de',
      CFBundleLocalizations: ['de'],
      RCTAsyncStorageExcludeFromBackup: true,
    },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/monochrome-icon.png',
      backgroundColor: '#FFD98A',
    },
  },
  plugins: [
    ['expo-audio', { microphonePermission: MICROPHONE_PURPOSE, enableBackgroundPlayback: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_PURPOSE,
        speechRecognitionPermission: SPEECH_RECOGNITION_PURPOSE,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLOUR,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentVariant }],
    [getPluginPath('withDatabaseSizeLimit'), { megabytes: DATABASE_SIZE_LIMIT_MB }],
    getPluginPath('withoutDataExtraction'),
  ],
};

export default config;
