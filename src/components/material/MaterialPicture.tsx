import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createMaterialCounts } from '../../domain/material/materialCounts';
import { describeMaterial } from '../../domain/material/pieceNames';
import { layOutPicture } from '../../domain/material/pictureLayout';
import { listNonzeroPlaceValues } from '../../domain/numbers/placeValue';
import { useElementSize } from '../../hooks/useElementSize';
import { ColumnHeader } from './ColumnHeader';
import { ColumnHighlight } from './ColumnHighlight';
import { Piece } from './Piece';
import { createRectStyle } from './rectStyle';

interface MaterialPictureProps {
  value: number;
  isColoured: boolean;
  /** Puts the units on the left, so that the position gives no digit away. */
  isOrderReversed?: boolean;
  /** Writes "4 Z" above each place value. */
  hasLabels?: boolean;
  /** The number in an equally sized picture beside this one; both get the same scale. */
  comparedValue?: number;
}

/** Larger numbers have too many labels for the regular type. */
const MAX_VALUE_FOR_LARGE_LABELS = 999;

/** The material of `value`, fitted into the parent. The place value being spoken lights up. */
export function MaterialPicture({
  value,
  isColoured,
  isOrderReversed = false,
  hasLabels = false,
  comparedValue,
}: MaterialPictureProps): ReactElement {
  const { width, height, onLayout } = useElementSize();
  const counts = createMaterialCounts(value);
  const placeValues = listNonzeroPlaceValues(value);
  const label = describeMaterial(
    counts,
    isOrderReversed ? [...placeValues].reverse() : placeValues,
  );
  const labelVariant = value > MAX_VALUE_FOR_LARGE_LABELS ? 'small' : 'letter';
  const { columns } = layOutPicture(value, {
    size: { width, height },
    isOrderReversed,
    headerVariant: hasLabels ? labelVariant : null,
    comparedValue,
  });
  return (
    <View
      accessible
      accessibilityLanguage="de-DE"
      role="img"
      aria-label={label}
      style={styles.picture}
      onLayout={onLayout}
    >
      {columns.map(({ placeValue, rect, pieceRects }) => (
        <Fragment key={placeValue}>
          <View style={createRectStyle(rect)}>
            <ColumnHighlight value={value} placeValue={placeValue} isColoured={isColoured} />
            {hasLabels && (
              <ColumnHeader
                placeValue={placeValue}
                count={counts[placeValue]}
                variant={labelVariant}
                isColoured={isColoured}
              />
            )}
          </View>
          {pieceRects.map((pieceRect, index) => (
            <View key={index} style={createRectStyle(pieceRect)}>
              <Piece
                placeValue={placeValue}
                width={pieceRect.width}
                height={pieceRect.height}
                isColoured={isColoured}
              />
            </View>
          ))}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, alignSelf: 'stretch' },
});
