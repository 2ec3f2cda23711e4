import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_HEADER_HEIGHT } from '../../domain/material/materialLayout';
import {
  PLACE_VALUE_LABELS,
  PLACE_VALUE_NAMES,
  type PlaceValue,
} from '../../domain/numbers/placeValue';
import { getPlaceColours, spacing } from '../../theme/theme';
import { SCHOOL_FONT_METRICS, SchoolText } from '../ui/SchoolText';

interface ColumnHeaderProps {
  placeValue: PlaceValue;
  /** Null hides the count. */
  count: number | null;
  width: number;
  isColoured: boolean;
}

const FONT_SIZE = 15;
const COUNT_FONT_SIZE = 19;
/** Two digits, the space after them and the margins. */
const COUNT_WIDTH = 30;

/** "4 Zehner", or "4 Z" in a narrow column. */
export function ColumnHeader({
  placeValue,
  count,
  width,
  isColoured,
}: ColumnHeaderProps): ReactElement {
  const { text } = getPlaceColours(placeValue, isColoured);
  const name = PLACE_VALUE_NAMES[placeValue];
  const isNameFitting =
    name.length * FONT_SIZE * SCHOOL_FONT_METRICS.letterWidth + COUNT_WIDTH <= width;
  const label = isNameFitting ? name : PLACE_VALUE_LABELS[placeValue];
  const isNarrow = width < label.length * FONT_SIZE * SCHOOL_FONT_METRICS.digitWidth + COUNT_WIDTH;
  const scale = isNarrow && !isNameFitting ? 0.8 : 1;
  return (
    <View aria-hidden style={styles.header}>
      {count !== null && (
        <SchoolText fontSize={COUNT_FONT_SIZE * scale} colour={text}>
          {count}
        </SchoolText>
      )}
      <SchoolText fontSize={FONT_SIZE * scale} colour={text}>
        {label}
      </SchoolText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: COLUMN_HEADER_HEIGHT,
    paddingTop: 2,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.xs - 1,
    pointerEvents: 'none',
  },
});
