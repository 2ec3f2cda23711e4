import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.config';

const config: ExpoConfig = {
  ...productionConfig,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icons/app-icon.png',
  web: { lang: 'de', favicon: '../assets/icons/favicon.png' },
};

export default config;
