import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getCentre, type Rect } from '../../domain/geometry';
import { layOutColumns, layOutSupply } from '../../domain/material/boardLayout';
import {
  countScenePieces,
  positionPieces,
  type PositionedPiece,
} from '../../domain/material/boardScene';
import { chooseHeaderVariant } from '../../domain/material/columnHeader';
import {
  createMaterialCounts,
  getMaterialValue,
  type MaterialCounts,
} from '../../domain/material/materialCounts';
import { getPieceSize } from '../../domain/material/pieceGeometry';
import type { PlaceValue } from '../../domain/numbers/placeValue';
import { useElementSize } from '../../hooks/useElementSize';
import { useGestureHint } from '../../hooks/useGestureHint';
import { hasBundleButton } from '../../stores/boardStore';
import { playSnapHaptic } from '../ui/haptics';
import { IconButton } from '../ui/IconButton';
import { BoardColumn } from './BoardColumn';
import { BoardHint } from './BoardHint';
import { BundleButton } from './BundleButton';
import { createRectStyle } from './rectStyle';
import { SupplyTile } from './SupplyTile';
import { useBoard } from './useBoard';

/** Why the board refused: the value would exceed `maxValue`, or a split would give 30 pieces. */
export type BoardLimit = 'max_value' | 'piece_count';

interface MaterialBoardProps {
  counts: MaterialCounts;
  maxValue: number;
  supplyPlaceValues: readonly PlaceValue[];
  isColoured: boolean;
  showsCounts: boolean;
  /** Shows the long-press to a child who has never split a piece. */
  hasSplitHint?: boolean;
  /** False gives the columns the whole height, for a board that is only looked at. */
  hasSupply?: boolean;
  isDisabled?: boolean;
  onChange: (counts: MaterialCounts) => void;
  onLimit?: (limit: BoardLimit) => void;
}

const MAX_DRAGGED_UNIT_SIZE = 12;

/** Base-ten material to drag, tap, bundle and split. It fills its parent. */
export function MaterialBoard({
  counts,
  maxValue,
  supplyPlaceValues,
  isColoured,
  showsCounts,
  hasSplitHint = false,
  hasSupply = true,
  isDisabled = false,
  onChange,
  onLimit,
}: MaterialBoardProps): ReactElement {
  const { width, height, onLayout } = useElementSize();
  const store = useBoard(counts, onChange);
  const scene = useStore(store, (state) => state.scene);
  const canBundle = useStore(store, hasBundleButton);
  const dragHint = useGestureHint('drag');
  const splitHint = useGestureHint('long_press');

  const value = getMaterialValue(counts);

  const supply = layOutSupply({ width, height }, supplyPlaceValues, canBundle);
  const layout = layOutColumns(
    hasSupply ? supply.dropRect : { width, height },
    countScenePieces(scene),
  );
  const pieces = positionPieces(scene, layout);

  function reportLimit(limit: BoardLimit): void {
    playSnapHaptic();
    onLimit?.(limit);
  }
  function addPiece(placeValue: PlaceValue, origin: Rect): void {
    if (!store.getState().addPiece(placeValue, origin, maxValue)) reportLimit('max_value');
  }
  function dropPiece(placeValue: PlaceValue, origin: Rect): void {
    addPiece(placeValue, origin);
    dragHint.dismiss();
  }
  function removePiece(pieceId: number): void {
    store.getState().removePiece(pieceId);
  }
  function splitPiece(piece: PositionedPiece): void {
    if (store.getState().splitPiece(piece)) playSnapHaptic();
    else reportLimit('piece_count');
    splitHint.dismiss();
  }

  // A first plate or block shrinks the whole board, so it is dragged at a smaller scale.
  const cappedScale = {
    ...layout.scale,
    unitSize: Math.min(layout.scale.unitSize, MAX_DRAGGED_UNIT_SIZE),
  };
  const cubeTile = supply.tiles.at(-1);
  const cubeColumn = layout.columns.at(-1);
  const splittablePiece = pieces.findLast((piece) => piece.placeValue > 0);
  if (layout.columns.length === 0) {
    return <View testID="material-board" style={styles.board} onLayout={onLayout} />;
  }
  return (
    <View testID="material-board" style={styles.board} onLayout={onLayout}>
      {layout.columns.map(({ placeValue, rect }) => (
        <BoardColumn
          key={placeValue}
          placeValue={placeValue}
          value={value}
          rect={rect}
          dropRect={supply.dropRect}
          pieces={pieces.filter((piece) => piece.placeValue === placeValue)}
          pieceSize={getPieceSize(placeValue, layout.scale)}
          isColoured={isColoured}
          headerVariant={chooseHeaderVariant(layout.columns)}
          showsCount={showsCounts}
          isDisabled={isDisabled}
          onRemove={removePiece}
          onSplit={splitPiece}
        />
      ))}
      {hasSupply &&
        supply.tiles.map(({ placeValue, rect }) => (
          <SupplyTile
            key={placeValue}
            placeValue={placeValue}
            rect={rect}
            dropRect={supply.dropRect}
            pieceSize={getPieceSize(placeValue, placeValue > 1 ? cappedScale : layout.scale)}
            isWithinRange={value + 10 ** placeValue <= maxValue}
            isColoured={isColoured}
            isDisabled={isDisabled}
            onTap={addPiece}
            onDrop={dropPiece}
          />
        ))}
      {hasSupply && canBundle && (
        <BundleButton
          rect={supply.bundleRect}
          isDisabled={isDisabled}
          onPress={() => store.getState().bundlePieces()}
        />
      )}
      {hasSupply && (
        <IconButton
          icon="trash-outline"
          label="Alles wegräumen"
          isDisabled={isDisabled || value === 0}
          style={createRectStyle(supply.clearRect)}
          onPress={() => store.getState().showCounts(createMaterialCounts(0))}
        />
      )}
      {dragHint.isVisible && !isDisabled && value === 0 && cubeTile && cubeColumn && (
        <BoardHint points={[getCentre(cubeTile.rect), getCentre(cubeColumn.rect)]} />
      )}
      {hasSplitHint && splitHint.isVisible && splittablePiece && (
        <BoardHint points={[getCentre(splittablePiece.rect)]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, alignSelf: 'stretch' },
});
