import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MissedNumber } from '../../../domain/review/missedNumbers';
import { REVIEW_TEXTS } from '../../../domain/review/reviewTexts';
import { spacing } from '../../../theme/theme';
import { Caption } from '../Caption';
import { SectionCard } from '../SectionCard';
import { MissedNumberRow } from './MissedNumberRow';

interface MissedNumbersCardProps {
  missedNumbers: readonly MissedNumber[];
}

export function MissedNumbersCard({ missedNumbers }: MissedNumbersCardProps): ReactElement {
  return (
    <SectionCard title={REVIEW_TEXTS.missedNumbers}>
      {missedNumbers.length === 0 ? (
        <Caption>{REVIEW_TEXTS.noMissedNumbers}</Caption>
      ) : (
        <>
          <View style={styles.rows}>
            {missedNumbers.map((missed) => (
              <MissedNumberRow key={missed.number} {...missed} />
            ))}
          </View>
          <Caption>Die gesuchte Zahl und die häufigste falsche Antwort.</Caption>
        </>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
});
