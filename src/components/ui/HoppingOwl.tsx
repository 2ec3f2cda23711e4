import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Owl } from './Owl';

const HOP_DELAY_MS = 150;
const RISE_MS = 170;
const HOP_COUNT = 2;

/** The happy owl hops twice as it appears, then keeps still so that the number has the attention. */
export function HoppingOwl({ size }: { size: number }): ReactElement {
  const offset = useSharedValue(0);
  useEffect(() => {
    const rise = withTiming(1, { duration: RISE_MS, easing: Easing.out(Easing.quad) });
    offset.set(withDelay(HOP_DELAY_MS, withRepeat(rise, 2 * HOP_COUNT, true)));
  }, [offset]);
  const hopStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -0.1 * size * offset.get() }],
  }));
  return (
    <Animated.View style={hopStyle}>
      <Owl pose="happy" size={size} />
    </Animated.View>
  );
}
