import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCardPlaceValue, hasCard } from '../../domain/explore/cardChoice';
import { formatDigits } from '../../domain/numbers/digitString';
import { colours, getPlaceColours, radii, spacing } from '../../theme/theme';
import { PressableSurface } from '../ui/PressableSurface';
import { SCHOOL_FONT_METRICS, SchoolText } from '../ui/SchoolText';

interface CardChoicesProps {
  cardValues: readonly number[];
  /** The number whose cards are marked. */
  value: number;
  width: number;
  onToggle: (cardValue: number) => void;
}

export const CARDS_PER_ROW = 5;
export const CARD_GAP = spacing.xs;
const MAX_FONT_SIZE = 24;

/** The cards of one place value, in rows of five like the material. */
export function CardChoices({
  cardValues,
  value,
  width,
  onToggle,
}: CardChoicesProps): ReactElement {
  const cardWidth = Math.floor((width + CARD_GAP) / CARDS_PER_ROW - CARD_GAP);
  return (
    <View style={styles.grid}>
      {cardValues.map((cardValue) => {
        const { text, tint } = getPlaceColours(getCardPlaceValue(cardValue));
        const isChosen = hasCard(value, cardValue);
        const label = formatDigits(cardValue);
        const fittingSize =
          (cardWidth - spacing.md) / (String(cardValue).length * SCHOOL_FONT_METRICS.digitWidth);
        return (
          <PressableSurface
            key={cardValue}
            role="checkbox"
            aria-label={`Karte ${cardValue}`}
            aria-checked={isChosen}
            variant="flat"
            style={[
              styles.card,
              { width: cardWidth, borderColor: text, backgroundColor: isChosen ? text : tint },
            ]}
            onPress={() => onToggle(cardValue)}
          >
            <SchoolText
              fontSize={Math.min(MAX_FONT_SIZE, fittingSize)}
              colour={isChosen ? colours.textOnPrimary : text}
            >
              {label}
            </SchoolText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  card: { borderWidth: 1.5, borderRadius: radii.small },
});
