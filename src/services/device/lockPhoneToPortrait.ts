import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import { sizes } from '../../theme/theme';

/** Tablets keep rotating. */
export function lockPhoneToPortrait(): void {
  const { width, height } = Dimensions.get('screen');
  if (Math.min(width, height) < sizes.minTabletSide) void lockAsync(OrientationLock.PORTRAIT_UP);
}
