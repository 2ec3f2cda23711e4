import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLACE_BOX_LABEL_HEIGHT, PlaceBox } from '../../../components/numbers/PlaceBox';
import { SchoolText } from '../../../components/ui/SchoolText';
import { countShownPlaceValues } from '../../../domain/numbers/numberRange';
import { countDigits, getDigit, listPlaceValues } from '../../../domain/numbers/placeValue';
import { selectValue } from '../../../stores/exploreStore';
import { getPlaceColours, spacing } from '../../../theme/theme';
import { useExploreStore } from '../exploreContext';

interface DigitBoxesProps {
  width: number;
  height: number;
}

const BOX_GAP = 5;
const BOX_ASPECT_RATIO = 0.82;

/** The typed digits in their place boxes: each new digit moves the others up one place value. */
export function DigitBoxes({ width, height }: DigitBoxesProps): ReactElement {
  const value = useExploreStore(selectValue);
  const boxCount = useExploreStore(({ range }) => countShownPlaceValues(value, range));
  const maxBoxHeight = height - PLACE_BOX_LABEL_HEIGHT - spacing.md;
  const boxWidth = Math.min(width / boxCount - BOX_GAP, maxBoxHeight * BOX_ASPECT_RATIO);
  return (
    <View aria-hidden style={[styles.row, { height }]}>
      {listPlaceValues(boxCount).map((placeValue) => (
        <PlaceBox
          key={placeValue}
          placeValue={placeValue}
          width={boxWidth}
          height={Math.min(maxBoxHeight, boxWidth * 1.5)}
          spokenValue={value}
        >
          {placeValue < countDigits(value) && (
            <SchoolText fontSize={boxWidth * 0.72} colour={getPlaceColours(placeValue).text}>
              {getDigit(value, placeValue)}
            </SchoolText>
          )}
        </PlaceBox>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: BOX_GAP },
});
