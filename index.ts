import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createDigitRecognizer } from './src/handwriting/createDigitRecognizer';
import { createDeviceListener } from './src/services/device/createDeviceListener';
import { createDeviceSpeaker } from './src/services/device/createDeviceSpeaker';
import { deviceKeyValueStore } from './src/services/device/deviceKeyValueStore';
import { devicePrinter } from './src/services/device/devicePrinter';
import { lockPhoneToPortrait } from './src/services/device/lockPhoneToPortrait';
import { watchSystemVolume } from './src/services/device/systemVolume';
import type { Services } from './src/services/services';

const services: Services = {
  speaker: createDeviceSpeaker(watchSystemVolume),
  listener: createDeviceListener(),
  digitRecognizer: createDigitRecognizer(),
  keyValueStore: deviceKeyValueStore,
  printer: devicePrinter,
  random: Math.random,
};

void preventAutoHideAsync();
lockPhoneToPortrait();
registerRootComponent(() => createElement(App, { services }));
