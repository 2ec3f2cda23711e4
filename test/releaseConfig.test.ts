import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { dependencies, expo } from '../package.json';
import { runExpo } from '../scripts/export/runExpo';

interface NativeConfig {
  android: { manifest: AndroidManifest; gradleProperties: object[] };
  ios: { infoPlist: InfoPlist; expoPlist: Record<string, unknown> };
}

function introspectConfig(variant: string): NativeConfig {
  return JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], variant))._internal
    .modResults;
}

function listPermissions({ android }: NativeConfig, state: 'requested' | 'blocked'): string[] {
  return (android.manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (state === 'blocked'))
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('release configuration', () => {
  const config = introspectConfig('release');
  const application = config.android.manifest.manifest.application?.[0];
  const { infoPlist, expoPlist } = config.ios;

  it('removes INTERNET, also where a library adds it', () => {
    expect(listPermissions(config, 'blocked')).toContain('INTERNET');
  });

  it('requests only the Android permissions that the app uses', () => {
    expect(listPermissions(config, 'requested')).toEqual([
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('keeps the data out of Android backups and device transfers', () => {
    expect(application?.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('keeps the data out of iCloud backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('has no background audio', () => {
    expect(application?.service).toBeUndefined();
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('has no update service', () => {
    expect(dependencies).not.toHaveProperty('expo-updates');
    expect(expoPlist.EXUpdatesEnabled).toBe(false);
    expect(application?.['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it('raises the Android database limit to 500 MB', () => {
    expect(config.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '500',
    });
  });

  it('compiles the patched AsyncStorage instead of linking a precompiled one', () => {
    expect(expo.autolinking.ios.buildFromSource).toContain(
      '@react-native-async-storage/async-storage',
    );
  });

  it('gives iOS a German purpose text for speech input and asks for nothing else', () => {
    // A build phase of expo-dev-client removes its local-network key from a release.
    const purposeEntries = Object.entries(infoPlist).filter(
      ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );
    expect(Object.fromEntries(purposeEntries)).toEqual({
      NSMicrophoneUsageDescription: expect.stringContaining('verlässt das Gerät nicht'),
      NSSpeechRecognitionUsageDescription: expect.stringContaining('auf diesem Gerät'),
    });
  });

  it('declares German as its language', () => {
    expect(infoPlist.CFBundleDevelopmentRegion).toBe('de');
  });
});

describe('development variant', () => {
  it('does not remove INTERNET, which it needs to reach Metro', () => {
    expect(listPermissions(introspectConfig('development'), 'requested')).toContain('INTERNET');
  });
});
