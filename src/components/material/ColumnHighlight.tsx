import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLACE_VALUE_LABELS, type PlaceValue } from '../../domain/numbers/placeValue';
import { useIsPlaceValueSpoken } from '../../hooks/useSpokenPart';
import { getPlaceColours, radii } from '../../theme/theme';

interface ColumnHighlightProps {
  value: number;
  placeValue: PlaceValue;
  isColoured: boolean;
}

/** Lights its parent while `placeValue` of `value` is spoken; nothing else renders for that. */
export function ColumnHighlight({
  value,
  placeValue,
  isColoured,
}: ColumnHighlightProps): ReactElement | null {
  const isSpoken = useIsPlaceValueSpoken(value, placeValue);
  if (!isSpoken) return null;
  const { tint, text } = getPlaceColours(placeValue, isColoured);
  return (
    <View
      testID={`lit-material-${PLACE_VALUE_LABELS[placeValue]}`}
      style={[styles.highlight, { backgroundColor: tint, borderColor: text }]}
    />
  );
}

const styles = StyleSheet.create({
  highlight: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderRadius: radii.small,
    pointerEvents: 'none',
  },
});
