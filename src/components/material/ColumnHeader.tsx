import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEADER_HEIGHTS, type HeaderVariant } from '../../domain/material/columnHeader';
import {
  PLACE_VALUE_LABELS,
  PLACE_VALUE_NAMES,
  type PlaceValue,
} from '../../domain/numbers/placeValue';
import { getPlaceColours } from '../../theme/theme';
import { SchoolText } from '../ui/SchoolText';

interface ColumnHeaderProps {
  placeValue: PlaceValue;
  /** Null hides the count. */
  count: number | null;
  variant: HeaderVariant;
  isColoured: boolean;
}

export function ColumnHeader({
  placeValue,
  count,
  variant,
  isColoured,
}: ColumnHeaderProps): ReactElement {
  const { text } = getPlaceColours(placeValue, isColoured);
  const isSmall = variant === 'small';
  return (
    <View aria-hidden style={[styles.header, { height: HEADER_HEIGHTS[variant] }]}>
      {count !== null && (
        <SchoolText fontSize={isSmall ? 14 : 19} colour={text}>
          {count}
        </SchoolText>
      )}
      <SchoolText fontSize={isSmall ? 11 : 15} colour={text}>
        {(variant === 'name' ? PLACE_VALUE_NAMES : PLACE_VALUE_LABELS)[placeValue]}
      </SchoolText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: 2,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: 2.5,
    pointerEvents: 'none',
  },
});
