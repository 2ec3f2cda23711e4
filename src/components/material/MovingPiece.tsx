import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { getCentre, type Rect } from '../../domain/geometry';
import type { PieceEntrance } from '../../domain/material/boardScene';
import { PLACE_VALUE_LABELS, type PlaceValue } from '../../domain/numbers/placeValue';
import { FADE_MS, MERGE_MS, MOVE_MS, REGROUP_MS, STAGGER_MS } from './boardTiming';
import { Piece } from './Piece';

interface MovingPieceProps extends Rect {
  id: number;
  placeValue: PlaceValue;
  entrance: PieceEntrance;
  mergeIndex: number | null;
  isColoured: boolean;
  heldId: SharedValue<number>;
  liftedId: SharedValue<number>;
}

const HELD_SCALE = 1.08;
const EASING = Easing.inOut(Easing.cubic);

/** A piece on the board. It slides from its entrance, and whenever its rect changes. */
export function MovingPiece({
  id,
  placeValue,
  entrance,
  mergeIndex,
  x,
  y,
  width,
  height,
  isColoured,
  heldId,
  liftedId,
}: MovingPieceProps): ReactElement {
  const origin = 'origin' in entrance ? entrance.origin : { x, y, width, height };
  const originCentre = getCentre(origin);
  const centreX = useSharedValue(originCentre.x);
  const centreY = useSharedValue(originCentre.y);
  const shownHeight = useSharedValue(origin.height);
  const opacity = useSharedValue(entrance.kind === 'appear' || entrance.kind === 'bundle' ? 0 : 1);

  const partIndex = mergeIndex ?? (entrance.kind === 'split' ? entrance.partIndex : null);
  useEffect(() => {
    const moveTo = (target: number): number =>
      partIndex === null
        ? withTiming(target, { duration: MOVE_MS, easing: Easing.out(Easing.cubic) })
        : withDelay(
            partIndex * STAGGER_MS,
            withTiming(target, { duration: REGROUP_MS, easing: EASING }),
          );
    centreX.set(moveTo(x + width / 2));
    centreY.set(moveTo(y + height / 2));
    shownHeight.set(moveTo(height));
  }, [x, y, width, height, partIndex, centreX, centreY, shownHeight]);

  const isMerging = mergeIndex !== null;
  // A bundled piece takes over from its ten parts once they have arrived.
  const fadeDelayMs = isMerging || entrance.kind === 'bundle' ? MERGE_MS : 0;
  useEffect(() => {
    opacity.set(withDelay(fadeDelayMs, withTiming(isMerging ? 0 : 1, { duration: FADE_MS })));
  }, [isMerging, fadeDelayMs, opacity]);

  // The size is part of this style, so that it changes in the same frame as the scale.
  const animatedStyle = useAnimatedStyle(() => ({
    width,
    height,
    opacity: liftedId.get() === id ? 0 : opacity.get(),
    transform: [
      { translateX: centreX.get() - width / 2 },
      { translateY: centreY.get() - height / 2 },
      { scale: (shownHeight.get() / height) * (heldId.get() === id ? HELD_SCALE : 1) },
    ],
  }));

  return (
    <Animated.View
      aria-hidden
      testID={`piece-${PLACE_VALUE_LABELS[placeValue]}`}
      style={[styles.piece, animatedStyle]}
    >
      <Piece placeValue={placeValue} width={width} height={height} isColoured={isColoured} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', left: 0, top: 0, zIndex: 1, pointerEvents: 'none' },
});
