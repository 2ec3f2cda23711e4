import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createCentredRect, getCentre, type Rect, type Size } from '../../domain/geometry';
import { getPieceKind, getPieceSize } from '../../domain/material/pieceGeometry';
import { getPieceName } from '../../domain/material/pieceNames';
import { PLACE_VALUE_LABELS, type PlaceValue } from '../../domain/numbers/placeValue';
import { colours, spacing } from '../../theme/theme';
import { Icon } from '../ui/Icon';
import { PressableSurface } from '../ui/PressableSurface';
import { createSupplyGesture } from './boardGestures';
import { DragGhost } from './DragGhost';
import { getGhostSize, useDragMotion } from './dragMotion';
import { Piece } from './Piece';
import { createRectStyle } from './rectStyle';

interface SupplyTileProps {
  placeValue: PlaceValue;
  rect: Rect;
  dropRect: Rect;
  /** The size that the piece will have on the board. */
  pieceSize: Size;
  isWithinRange: boolean;
  isColoured: boolean;
  isDisabled: boolean;
  onTap: (placeValue: PlaceValue, origin: Rect) => void;
  onDrop: (placeValue: PlaceValue, origin: Rect) => void;
}

/** The cube edge of each symbol; true proportions would make the cube a dot. */
const SYMBOL_UNIT_SIZES = { cube: 16, rod: 9, plate: 3.4, block: 2.8, card: 6.6 };
const MIN_WIDTH_FOR_PLUS = 100;
const PLUS_SIZE = 16;

export function SupplyTile({
  placeValue,
  rect,
  dropRect,
  pieceSize,
  isWithinRange,
  isColoured,
  isDisabled,
  onTap,
  onDrop,
}: SupplyTileProps): ReactElement {
  const motion = useDragMotion();
  const kind = getPieceKind(placeValue);
  const hasPlus = rect.width >= MIN_WIDTH_FOR_PLUS;
  const maxSymbolWidth = rect.width - spacing.md - (hasPlus ? PLUS_SIZE + spacing.sm : 0);
  // The rod lies on its side.
  const isRotated = kind === 'rod';
  const fullSize = getPieceSize(placeValue, {
    unitSize: SYMBOL_UNIT_SIZES[kind],
    isProportional: true,
  });
  const fullWidth = isRotated ? fullSize.height : fullSize.width;
  const scale = Math.min(1, maxSymbolWidth / fullWidth);
  const symbolSize = { width: fullSize.width * scale, height: fullSize.height * scale };
  const sourceRect = createCentredRect(getCentre(rect), symbolSize);

  const ghostSize = getGhostSize(pieceSize);
  const name = `supply-${PLACE_VALUE_LABELS[placeValue]}`;
  const gesture = createSupplyGesture({
    name,
    rect,
    dropRect,
    motion,
    isEnabled: !isDisabled,
    sourceRect,
    ghostSize,
    isWithinRange,
    onDrop: (ghostRect) => onDrop(placeValue, ghostRect),
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} testID={name} style={createRectStyle(rect)}>
          <PressableSurface
            aria-label={`${getPieceName(placeValue)} dazulegen`}
            isDisabled={isDisabled}
            style={styles.tile}
            onPress={() => onTap(placeValue, sourceRect)}
          >
            <View style={[styles.symbol, { width: fullWidth * scale }]}>
              <View style={[symbolSize, isRotated && styles.rotated]}>
                <Piece placeValue={placeValue} {...symbolSize} isColoured={isColoured} />
              </View>
            </View>
            {hasPlus && <Icon name="add" size={PLUS_SIZE} colour={colours.textSecondary} />}
          </PressableSurface>
        </View>
      </GestureDetector>
      <DragGhost
        placeValue={placeValue}
        size={ghostSize}
        isColoured={isColoured}
        motion={motion}
        dropRect={dropRect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  symbol: { height: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  rotated: { transform: [{ rotate: '90deg' }] },
});
