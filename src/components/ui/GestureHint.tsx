import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colours, radii } from '../../theme/theme';

interface GestureHintProps {
  /** The fingertip's path in the parent's coordinates. One point shows a long-press. */
  points: readonly { x: number; y: number }[];
}

const CYCLE_MS = 2600;
const CYCLE_COUNT = 3;
const HAND_SIZE = 56;
const RING_SIZE = 44;
const FINGERTIP = { x: 21, y: 4 };
// Fractions of a cycle.
const PRESS_PROGRESS = 0.15;
const RELEASE_PROGRESS = 0.75;
const HAND_PATH =
  'M16 8a5 5 0 0 1 10 0v13c1-4 8-3 8 2 2-4 8-2 8 3 2-3 7-1 7 4v9c0 9-6 15-15 15h-4c-6 0-10-3-13-8L8 33c-3-5 3-9 6-5l2 3z';

/** A hand that shows a gesture three times. With reduced motion it rests where the gesture starts. */
export function GestureHint({ points }: GestureHintProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? PRESS_PROGRESS : 0);
  useEffect(() => {
    if (!isMotionReduced) {
      progress.set(
        withRepeat(withTiming(1, { duration: CYCLE_MS, easing: Easing.linear }), CYCLE_COUNT),
      );
      return undefined;
    }
    const timer = setTimeout(() => progress.set(1), CYCLE_COUNT * CYCLE_MS);
    return () => clearTimeout(timer);
  }, [isMotionReduced, progress]);

  // interpolate needs two points.
  const path = points.length === 1 ? [...points, ...points] : points;
  const progressStep = (RELEASE_PROGRESS - PRESS_PROGRESS) / (path.length - 1);
  const progressStops = path.map((_, index) => PRESS_PROGRESS + index * progressStep);
  const xStops = path.map(({ x }) => x - FINGERTIP.x);
  const yStops = path.map(({ y }) => y - FINGERTIP.y);

  const handStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      progress.get(),
      [0, PRESS_PROGRESS, RELEASE_PROGRESS, 0.9],
      [0, 1, 1, 0],
      'clamp',
    ),
    transform: [
      { translateX: interpolate(progress.get(), progressStops, xStops, 'clamp') },
      { translateY: interpolate(progress.get(), progressStops, yStops, 'clamp') },
    ],
  }));
  const finalRingScale = points.length === 1 ? 1.5 : 0.6;
  const ringStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scale: interpolate(
          progress.get(),
          [PRESS_PROGRESS, RELEASE_PROGRESS],
          [0.6, finalRingScale],
          'clamp',
        ),
      },
    ],
  }));

  return (
    <Animated.View aria-hidden testID="gesture-hint" style={[styles.hand, handStyle]}>
      <Animated.View style={[styles.ring, ringStyle]} />
      <Svg width={HAND_SIZE} height={HAND_SIZE} style={styles.drawing}>
        <Path
          d={HAND_PATH}
          fill={colours.card}
          stroke={colours.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hand: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  drawing: { position: 'relative' },
  ring: {
    position: 'absolute',
    left: FINGERTIP.x - RING_SIZE / 2,
    top: FINGERTIP.y - RING_SIZE / 2,
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colours.reward,
    opacity: 0.6,
  },
});
