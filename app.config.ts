import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Zahlenkauz',
  slug: 'zahlenkauz',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'light',
  experiments: { reactCompiler: true },
};

export default config;
