import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listCardValues, listOfferedPlaceValues } from '../../domain/explore/cardChoice';
import type { NumberRange } from '../../domain/numbers/numberRange';
import type { PlaceValue } from '../../domain/numbers/placeValue';
import { useElementSize } from '../../hooks/useElementSize';
import { sizes } from '../../theme/theme';
import { CARD_GAP, CardChoices, CARDS_PER_ROW } from './CardChoices';
import { CardStack } from './CardStack';
import { PlaceValueTabs } from './PlaceValueTabs';

interface CardPickerProps {
  value: number;
  range: NumberRange;
  onToggleCard: (cardValue: number) => void;
}

const MIN_STACK_HEIGHT = 96;
/** The tabs and two rows of cards. */
const TABBED_ROW_COUNT = 3;

/** The stack of `value` above the cards to pick from: all of them, or one place value at a time. */
export function CardPicker({ value, range, onToggleCard }: CardPickerProps): ReactElement {
  const { width, height, onLayout } = useElementSize();
  const [selectedPlaceValue, setSelectedPlaceValue] = useState<PlaceValue>(1);
  const placeValues = listOfferedPlaceValues(range);
  const rowCount = placeValues
    .map((placeValue) => Math.ceil(listCardValues(placeValue, range).length / CARDS_PER_ROW))
    .reduce((sum, count) => sum + count);
  const hasTabs =
    rowCount > TABBED_ROW_COUNT &&
    rowCount * (sizes.touchTarget + CARD_GAP) + MIN_STACK_HEIGHT > height;
  return (
    <View style={styles.picker} onLayout={onLayout}>
      {width > 0 && (
        <>
          <CardStack value={value} />
          {hasTabs && (
            <PlaceValueTabs
              placeValues={placeValues}
              selectedPlaceValue={selectedPlaceValue}
              onSelect={setSelectedPlaceValue}
            />
          )}
          {(hasTabs ? [selectedPlaceValue] : placeValues).map((placeValue) => (
            <CardChoices
              key={placeValue}
              cardValues={listCardValues(placeValue, range)}
              value={value}
              width={width}
              onToggle={onToggleCard}
            />
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: CARD_GAP },
});
