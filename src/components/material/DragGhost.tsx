import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { containsPoint, getCentre, type Rect, type Size } from '../../domain/geometry';
import { PLACE_VALUE_LABELS, type PlaceValue } from '../../domain/numbers/placeValue';
import { getGhostRect, type DragMotion } from './dragMotion';
import { Piece } from './Piece';

interface DragGhostProps {
  placeValue: PlaceValue;
  size: Size;
  isColoured: boolean;
  motion: DragMotion;
  /** Outside it the piece pales, since it would not stay on the board. */
  dropRect: Rect;
}

const OFF_BOARD_OPACITY = 0.6;

/** The piece under the finger. It is always mounted, so that a drag starts without a render. */
export function DragGhost({
  placeValue,
  size,
  isColoured,
  motion,
  dropRect,
}: DragGhostProps): ReactElement {
  const { source, finger, liftProgress, opacity } = motion;
  const animatedStyle = useAnimatedStyle(() => {
    const progress = liftProgress.get();
    const start = getCentre(source.get());
    const end = getCentre(getGhostRect(finger.get(), size));
    const isOnBoard = containsPoint(dropRect, finger.get());
    return {
      opacity: opacity.get() * (isOnBoard ? 1 : OFF_BOARD_OPACITY),
      transform: [
        { translateX: interpolate(progress, [0, 1], [start.x, end.x]) - size.width / 2 },
        { translateY: interpolate(progress, [0, 1], [start.y, end.y]) - size.height / 2 },
        { scale: interpolate(progress, [0, 1], [source.get().width / size.width, 1]) },
      ],
    };
  });
  return (
    <Animated.View
      aria-hidden
      testID={`drag-ghost-${PLACE_VALUE_LABELS[placeValue]}`}
      style={[styles.ghost, size, animatedStyle]}
    >
      <Piece placeValue={placeValue} {...size} isColoured={isColoured} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ghost: { position: 'absolute', left: 0, top: 0, zIndex: 2, pointerEvents: 'none' },
});
