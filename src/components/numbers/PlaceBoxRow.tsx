import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { listPlaceValues } from '../../domain/numbers/placeValue';
import { useElementSize } from '../../hooks/useElementSize';
import { getPlaceColours } from '../../theme/theme';
import { SchoolText } from '../ui/SchoolText';
import { layOutBoxRow } from './boxRowLayout';
import { PLACE_BOX_LABEL_HEIGHT, PlaceBox } from './PlaceBox';

interface PlaceBoxRowProps {
  /** They fill the boxes from the left; the first empty box is marked. */
  digits: string;
  boxCount: number;
  boxHeight: number;
  isColoured?: boolean;
  spokenValue: number;
  style?: StyleProp<ViewStyle>;
}

/** Printed digits in labelled boxes, centred in the parent's width. */
export function PlaceBoxRow({
  digits,
  boxCount,
  boxHeight,
  isColoured = true,
  spokenValue,
  style,
}: PlaceBoxRowProps): ReactElement {
  const { width, onLayout } = useElementSize();
  const { boxWidth, getBoxLeft } = layOutBoxRow(boxCount, width, boxHeight * 0.9);
  return (
    <View
      accessible
      role="group"
      aria-label={`Kästchen: ${digits === '' ? 'leer' : [...digits].join(', ')}`}
      style={[
        { height: PLACE_BOX_LABEL_HEIGHT + boxHeight },
        width === 0 && styles.unmeasured,
        style,
      ]}
      onLayout={onLayout}
    >
      {listPlaceValues(boxCount).map((placeValue, index) => (
        <View key={placeValue} style={[styles.box, { left: getBoxLeft(placeValue) }]}>
          <PlaceBox
            placeValue={placeValue}
            width={boxWidth}
            height={boxHeight}
            isColoured={isColoured}
            isActive={index === digits.length}
            spokenValue={spokenValue}
          >
            <SchoolText
              fontSize={Math.min(boxHeight * 0.66, boxWidth)}
              colour={getPlaceColours(placeValue, isColoured).text}
            >
              {digits.charAt(index)}
            </SchoolText>
          </PlaceBox>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  unmeasured: { opacity: 0 },
  box: { position: 'absolute' },
});
