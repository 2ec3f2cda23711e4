import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';

import type { Rect, Size } from '../../domain/geometry';
import type { PositionedPiece } from '../../domain/material/boardScene';
import type { HeaderVariant } from '../../domain/material/columnHeader';
import { describePieces, getPieceName } from '../../domain/material/pieceNames';
import { PLACE_VALUE_LABELS, type PlaceValue } from '../../domain/numbers/placeValue';
import { getPlaceColours, radii } from '../../theme/theme';
import { createColumnGesture } from './boardGestures';
import { ColumnHeader } from './ColumnHeader';
import { ColumnHighlight } from './ColumnHighlight';
import { DragGhost } from './DragGhost';
import { fadeGhost, getGhostSize, NO_PIECE_ID, useDragMotion } from './dragMotion';
import { MovingPiece } from './MovingPiece';
import { createRectStyle } from './rectStyle';

interface BoardColumnProps {
  placeValue: PlaceValue;
  /** The number on the board, for the highlight. */
  value: number;
  rect: Rect;
  dropRect: Rect;
  pieces: readonly PositionedPiece[];
  pieceSize: Size;
  headerVariant: HeaderVariant;
  isColoured: boolean;
  showsCount: boolean;
  isDisabled: boolean;
  onRemove: (pieceId: number) => void;
  onSplit: (piece: PositionedPiece) => void;
}

/** One place value of the board. Its pieces are siblings, since they slide across columns. */
export function BoardColumn({
  placeValue,
  value,
  rect,
  dropRect,
  pieces,
  pieceSize,
  headerVariant,
  isColoured,
  showsCount,
  isDisabled,
  onRemove,
  onSplit,
}: BoardColumnProps): ReactElement {
  const motion = useDragMotion();
  const { liftedId } = motion;
  const heldId = useSharedValue(NO_PIECE_ID);
  const restingPieces = pieces.filter((piece) => piece.mergeIndex === null);
  const restingIds = restingPieces.map((piece) => piece.id);
  const lastPiece = isDisabled ? undefined : restingPieces.at(-1);
  const canSplit = placeValue > 0;

  // Another finger or panel can take the dragged piece away.
  useAnimatedReaction(
    () => liftedId.get() !== NO_PIECE_ID && !restingIds.includes(liftedId.get()),
    (isPieceGone) => {
      if (isPieceGone) fadeGhost(motion);
    },
  );

  const name = `column-${PLACE_VALUE_LABELS[placeValue]}`;
  const gesture = createColumnGesture({
    name,
    rect,
    dropRect,
    motion,
    isEnabled: !isDisabled,
    pieces: restingPieces,
    canSplit,
    heldId,
    onRemove,
    onSplit,
  });

  const pieceName = getPieceName(placeValue);
  const actions = [
    { name: 'remove', label: `${pieceName} wegnehmen` },
    ...(canSplit ? [{ name: 'split', label: `${pieceName} in zehn Teile zerlegen` }] : []),
  ];
  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (lastPiece && actionName === 'remove') onRemove(lastPiece.id);
    if (lastPiece && actionName === 'split') onSplit(lastPiece);
  }

  const backgroundColor = getPlaceColours(placeValue, isColoured).column;
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityLanguage="de-DE"
          role="img"
          aria-label={describePieces(placeValue, restingPieces.length)}
          accessibilityActions={lastPiece ? actions : []}
          testID={name}
          style={[styles.column, createRectStyle(rect), { backgroundColor }]}
          onAccessibilityAction={handleAction}
        >
          <ColumnHighlight value={value} placeValue={placeValue} isColoured={isColoured} />
          <ColumnHeader
            placeValue={placeValue}
            count={showsCount ? restingPieces.length : null}
            variant={headerVariant}
            isColoured={isColoured}
          />
        </View>
      </GestureDetector>
      {pieces.map(({ id, rect: pieceRect, entrance, mergeIndex }) => (
        <MovingPiece
          key={id}
          id={id}
          {...pieceRect}
          placeValue={placeValue}
          entrance={entrance}
          mergeIndex={mergeIndex}
          isColoured={isColoured}
          heldId={heldId}
          liftedId={liftedId}
        />
      ))}
      <DragGhost
        placeValue={placeValue}
        size={getGhostSize(pieceSize)}
        isColoured={isColoured}
        motion={motion}
        dropRect={dropRect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  column: { borderRadius: radii.small },
});
