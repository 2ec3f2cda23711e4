import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { PLACE_BOX_LABEL_HEIGHT } from '../../../components/numbers/PlaceBox';
import { SchoolText } from '../../../components/ui/SchoolText';
import { InkDigit } from '../../../components/writing/InkDigit';
import type { Stroke } from '../../../domain/ink/stroke';

interface MovingDigitProps {
  digit: string;
  /** Without ink, the digit is printed. */
  strokes: Stroke[] | undefined;
  startLeft: number;
  endLeft: number;
  width: number;
  height: number;
}

const SWAP_DELAY_MS = 800;
const SWAP_DURATION_MS = 1200;

/** Moves from its written box to its correct box. The two digits pass above and below each other. */
export function MovingDigit({
  digit,
  strokes,
  startLeft,
  endLeft,
  width,
  height,
}: MovingDigitProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    // withDelay would be skipped under reduced motion, and the child would never see the reversal.
    const timer = setTimeout(
      () => progress.set(withTiming(1, { duration: SWAP_DURATION_MS })),
      SWAP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [progress]);

  const distance = endLeft - startLeft;
  const arcHeight = -Math.sign(distance) * height * 0.3;
  const movingStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: distance * progress.get() },
      { translateY: arcHeight * Math.sin(Math.PI * progress.get()) },
    ],
  }));

  return (
    <Animated.View
      testID={`moving-digit-${digit}`}
      style={[styles.digit, { left: startLeft, width, height }, movingStyle]}
    >
      {strokes ? (
        <InkDigit strokes={strokes} width={width} height={height} />
      ) : (
        <SchoolText fontSize={height * 0.66}>{digit}</SchoolText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  digit: {
    position: 'absolute',
    top: PLACE_BOX_LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
