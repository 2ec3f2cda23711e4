import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLACE_VALUE_LABELS, type PlaceValue } from '../../domain/numbers/placeValue';
import { useIsPlaceValueSpoken } from '../../hooks/useSpokenPart';
import { colours, getPlaceColours, radii } from '../../theme/theme';
import { SchoolText } from '../ui/SchoolText';

interface PlaceBoxProps {
  placeValue: PlaceValue;
  /** The size of the box; its label adds `PLACE_BOX_LABEL_HEIGHT` above. */
  width: number;
  height: number;
  isColoured?: boolean;
  /** Marks the box that takes the next digit or that a question is about. */
  isActive?: boolean;
  /** The box lights up while its place value of this number is spoken. */
  spokenValue?: number;
  children?: ReactNode;
}

export const PLACE_BOX_LABEL_HEIGHT = 22;

export function PlaceBox({
  placeValue,
  width,
  height,
  isColoured = true,
  isActive = false,
  spokenValue,
  children,
}: PlaceBoxProps): ReactElement {
  const isSpoken = useIsPlaceValueSpoken(spokenValue, placeValue);
  const { text, tint, material } = getPlaceColours(placeValue, isColoured);
  return (
    <View style={{ width }}>
      <SchoolText aria-hidden fontSize={17} colour={text} isCentred style={styles.label}>
        {PLACE_VALUE_LABELS[placeValue]}
      </SchoolText>
      <View
        testID={`place-box-${PLACE_VALUE_LABELS[placeValue]}`}
        style={[
          styles.box,
          { height, borderColor: text, borderRadius: Math.min(radii.tile, width / 4) },
          isActive && styles.active,
          isSpoken && { backgroundColor: tint, boxShadow: `0 0 0 4px ${material}80` },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { height: PLACE_BOX_LABEL_HEIGHT },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    backgroundColor: colours.card,
  },
  active: { backgroundColor: colours.rewardTint, boxShadow: `0 0 0 3px ${colours.reward}` },
});
