import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { PressableSurface } from '../../../components/ui/PressableSurface';
import { Text } from '../../../components/ui/Text';
import type { MissedNumber } from '../../../domain/review/missedNumbers';
import { REVIEW_TEXTS } from '../../../domain/review/reviewTexts';
import { sizes, spacing } from '../../../theme/theme';
import { Caption } from '../Caption';
import { SectionCard } from '../SectionCard';
import { useAdultLayout } from '../useAdultLayout';
import { MissedNumberTile } from './MissedNumberTile';

interface MissedNumbersCardProps {
  missedNumbers: readonly MissedNumber[];
}

/** More tiles would push the hints off the first screen. */
const COLLAPSED_TILE_COUNT = 4;
const MAX_HALF_TILE_CHARACTER_COUNT = 6;

function fitsHalfTile({ number, answer }: MissedNumber): boolean {
  return String(number).length + answer.length <= MAX_HALF_TILE_CHARACTER_COUNT;
}

export function MissedNumbersCard({ missedNumbers }: MissedNumbersCardProps): ReactElement {
  const { hasTwoColumns, isTextLarge } = useAdultLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const isHalfWidth = !isTextLarge && missedNumbers.every(fitsHalfTile);
  const isCollapsible =
    missedNumbers.length > COLLAPSED_TILE_COUNT && !(hasTwoColumns && isHalfWidth);
  const visibleNumbers =
    isCollapsible && !isExpanded ? missedNumbers.slice(0, COLLAPSED_TILE_COUNT) : missedNumbers;
  const toggleLabel = isExpanded ? 'Weniger' : 'Mehr';

  return (
    <SectionCard title={REVIEW_TEXTS.missedNumbers} fillsColumn>
      <View style={styles.tiles}>
        {visibleNumbers.map((missedNumber) => (
          <MissedNumberTile
            key={missedNumber.number}
            missedNumber={missedNumber}
            isHalfWidth={isHalfWidth}
          />
        ))}
      </View>
      <View style={[styles.footer, !isTextLarge && styles.footerRow]}>
        <Caption style={styles.note}>Zahl → häufigster Fehler</Caption>
        {isCollapsible && (
          <PressableSurface
            aria-label={`${toggleLabel} Zahlen zeigen`}
            variant="flat"
            style={styles.toggle}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            <Text variant="smallLabel">{toggleLabel}</Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
          </PressableSurface>
        )}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 6 },
  footer: { justifyContent: 'space-between', columnGap: spacing.sm },
  // The toggle's touch target reaches into the card's gap and padding.
  footerRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.md,
  },
  note: { flexShrink: 1 },
  toggle: { flexDirection: 'row', gap: spacing.xs },
});
