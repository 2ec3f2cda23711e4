import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { lockPhoneToPortrait } from '../src/services/device/lockPhoneToPortrait';
import { DevApp } from './DevApp';

// Browsers reject an orientation lock outside full screen.
if (Platform.OS !== 'web') lockPhoneToPortrait();
registerRootComponent(DevApp);
