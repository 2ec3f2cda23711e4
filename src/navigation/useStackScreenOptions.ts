import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

export function useStackScreenOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
    // From iOS 26, a swipe anywhere goes back by default, which competes with the slider.
    fullScreenGestureEnabled: false,
  };
}
