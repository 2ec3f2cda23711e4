import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  PLACE_VALUE_LABELS,
  PLACE_VALUE_NAMES,
  type PlaceValue,
} from '../../domain/numbers/placeValue';
import { colours, getPlaceColours } from '../../theme/theme';
import { PressableSurface } from '../ui/PressableSurface';
import { SchoolText } from '../ui/SchoolText';

interface PlaceValueTabsProps {
  placeValues: readonly PlaceValue[];
  selectedPlaceValue: PlaceValue;
  onSelect: (placeValue: PlaceValue) => void;
}

const MAX_NAMED_TAB_COUNT = 3;

export function PlaceValueTabs({
  placeValues,
  selectedPlaceValue,
  onSelect,
}: PlaceValueTabsProps): ReactElement {
  const labels = placeValues.length > MAX_NAMED_TAB_COUNT ? PLACE_VALUE_LABELS : PLACE_VALUE_NAMES;
  return (
    <View role="radiogroup" aria-label="Stelle" style={styles.row}>
      {placeValues.map((placeValue) => {
        const { text, column } = getPlaceColours(placeValue);
        const isSelected = placeValue === selectedPlaceValue;
        return (
          <PressableSurface
            key={placeValue}
            role="radio"
            aria-label={PLACE_VALUE_NAMES[placeValue]}
            aria-checked={isSelected}
            variant="flat"
            style={[styles.tab, isSelected && { backgroundColor: column, borderBottomColor: text }]}
            onPress={() => onSelect(placeValue)}
          >
            <SchoolText fontSize={17} colour={text}>
              {labels[placeValue]}
            </SchoolText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 3,
    borderBottomColor: colours.border,
  },
});
