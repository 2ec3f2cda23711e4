import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlaceValue } from '../../domain/numbers/placeValue';
import { useIsPlaceValueSpoken } from '../../hooks/useSpokenPart';
import { getPlaceColours } from '../../theme/theme';
import { SchoolText } from '../ui/SchoolText';

interface PlaceValueCardProps {
  digit: number;
  placeValue: PlaceValue;
  height: number;
  isColoured?: boolean;
  /** The card lights up while its place value of this number is spoken. */
  spokenValue?: number;
}

/** The width of one digit relative to the card's height. */
export const CARD_CELL_ASPECT_RATIO = 0.64;

/** Every digit has the same width, so right-aligned cards cover each other's zeros exactly. */
export function getCardWidth(placeValue: PlaceValue, height: number): number {
  return (placeValue + 1) * height * CARD_CELL_ASPECT_RATIO;
}

export function PlaceValueCard({
  digit,
  placeValue,
  height,
  isColoured = true,
  spokenValue,
}: PlaceValueCardProps): ReactElement {
  const isSpoken = useIsPlaceValueSpoken(spokenValue, placeValue);
  const { text, tint, material } = getPlaceColours(placeValue, isColoured);
  const cardDigits = `${digit}${'0'.repeat(placeValue)}`;
  const borderRadius = height * 0.2;
  return (
    <View
      accessible
      role="group"
      aria-label={`Karte ${cardDigits}`}
      style={[
        styles.card,
        { width: getCardWidth(placeValue, height), height, borderRadius, backgroundColor: tint },
        isSpoken && { boxShadow: `0 0 0 4px ${material}` },
      ]}
    >
      {[...cardDigits].map((cardDigit, index) => (
        <SchoolText
          key={index}
          fontSize={height * 0.62}
          colour={text}
          isCentred
          style={styles.cell}
        >
          {cardDigit}
        </SchoolText>
      ))}
      <View style={[styles.outline, { borderRadius, borderColor: text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  // An overlay, because a border would narrow the cells.
  outline: { ...StyleSheet.absoluteFill, borderWidth: 2 },
});
