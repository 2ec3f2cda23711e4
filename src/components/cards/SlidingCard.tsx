import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { PLUS_WIDTH_RATIO } from '../../domain/explore/cardLayout';
import type { Point } from '../../domain/geometry';
import { getDigit, type PlaceValue } from '../../domain/numbers/placeValue';
import { colours } from '../../theme/theme';
import { getCardWidth, PlaceValueCard } from '../numbers/PlaceValueCard';
import { SchoolText } from '../ui/SchoolText';

interface SlidingCardProps {
  value: number;
  placeValue: PlaceValue;
  /** The height in the stack. */
  height: number;
  stackedCentre: Point;
  separateCentre: Point;
  separateScale: number;
  /** 0: the cards lie on each other. 1: they lie apart. */
  separation: SharedValue<number>;
  hasPlus: boolean;
}

const ENTRANCE_MS = 480;

/** One card of the stack. It slides in from the right, over the zeros that it covers. */
export function SlidingCard({
  value,
  placeValue,
  height,
  stackedCentre,
  separateCentre,
  separateScale,
  separation,
  hasPlus,
}: SlidingCardProps): ReactElement {
  const width = getCardWidth(placeValue, height);
  const entrance = useSharedValue(0);
  useEffect(() => {
    entrance.set(withTiming(1, { duration: ENTRANCE_MS, easing: Easing.inOut(Easing.cubic) }));
  }, [entrance]);

  const cardStyle = useAnimatedStyle(() => {
    const progress = separation.get();
    const x = interpolate(progress, [0, 1], [stackedCentre.x, separateCentre.x]);
    const y = interpolate(progress, [0, 1], [stackedCentre.y, separateCentre.y]);
    return {
      opacity: interpolate(entrance.get(), [0, 0.05], [0, 1], 'clamp'),
      transform: [
        { translateX: x - width / 2 + (1 - entrance.get()) * height },
        { translateY: y - height / 2 },
        { scale: interpolate(progress, [0, 1], [1, separateScale]) },
      ],
    };
  });
  const plusStyle = useAnimatedStyle(() => ({
    opacity: interpolate(separation.get(), [0.7, 1], [0, 1], 'clamp'),
  }));

  const plusWidth = height * PLUS_WIDTH_RATIO;
  return (
    <Animated.View style={[styles.card, { borderRadius: height / 5 }, cardStyle]}>
      {hasPlus && (
        <Animated.View
          aria-hidden
          style={[styles.plus, { left: -plusWidth, width: plusWidth }, plusStyle]}
        >
          <SchoolText fontSize={height / 2} colour={colours.textSecondary}>
            +
          </SchoolText>
        </Animated.View>
      )}
      <PlaceValueCard
        digit={getDigit(value, placeValue)}
        placeValue={placeValue}
        height={height}
        spokenValue={value}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', left: 0, top: 0, boxShadow: '-2px 2px 5px rgba(15, 23, 42, 0.16)' },
  plus: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
});
