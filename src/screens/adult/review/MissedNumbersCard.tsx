import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { formatDigits } from '../../../domain/numbers/digitString';
import type { MissedNumber } from '../../../domain/review/missedNumbers';
import { formatRatio, formatWrongAnswer } from '../../../domain/review/reviewFormat';
import { REVIEW_TEXTS } from '../../../domain/review/reviewTexts';
import { colours, fonts, radii, spacing } from '../../../theme/theme';
import { Caption } from '../Caption';
import { SectionCard } from '../SectionCard';
import { useAdultLayout } from '../useAdultLayout';

interface MissedNumbersCardProps {
  missedNumbers: readonly MissedNumber[];
}

export function MissedNumbersCard({ missedNumbers }: MissedNumbersCardProps): ReactElement {
  const { isTextLarge } = useAdultLayout();
  return (
    <SectionCard title={REVIEW_TEXTS.missedNumbers}>
      {missedNumbers.length === 0 ? (
        <Caption>{REVIEW_TEXTS.noMissedNumbers}</Caption>
      ) : (
        <View style={styles.tiles}>
          {missedNumbers.map((missed) => (
            <View
              key={missed.number}
              accessible
              style={[styles.tile, isTextLarge && styles.fullTile]}
            >
              <Text style={styles.number}>{formatDigits(missed.number)}</Text>
              <Text variant="smallLabel" isCentred>
                {formatWrongAnswer(missed)}
              </Text>
              <Caption isCentred>{formatRatio(missed.misses)} falsch</Caption>
            </View>
          ))}
        </View>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colours.inset,
  },
  fullTile: { flexBasis: '100%' },
  number: { fontFamily: fonts.school, fontSize: 22, lineHeight: 28 },
});
