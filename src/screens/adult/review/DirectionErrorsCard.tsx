import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { DIRECTION_LABELS, DIRECTIONS } from '../../../domain/practice/direction';
import {
  WRONG_ANSWER_TYPES,
  type ErrorCountsByDirection,
} from '../../../domain/review/errorCounts';
import { REVIEW_TEXTS } from '../../../domain/review/reviewTexts';
import { spacing } from '../../../theme/theme';
import { Caption } from '../Caption';
import { SectionCard } from '../SectionCard';
import { ErrorCountTile } from './ErrorCountTile';

interface DirectionErrorsCardProps {
  errorsByDirection: ErrorCountsByDirection;
}

export function DirectionErrorsCard({ errorsByDirection }: DirectionErrorsCardProps): ReactElement {
  return (
    <SectionCard title={REVIEW_TEXTS.errorsByDirection}>
      {DIRECTIONS.map((direction) => {
        const counts = errorsByDirection[direction];
        const isPractised = counts.other.base > 0;
        return (
          <View key={direction} style={styles.direction}>
            <View style={styles.heading}>
              <Text variant="label" style={styles.label}>
                {DIRECTION_LABELS[direction]}
              </Text>
              {!isPractised && <Caption>{REVIEW_TEXTS.notPractised}</Caption>}
            </View>
            {isPractised && (
              <View style={styles.tiles}>
                {WRONG_ANSWER_TYPES.map((type) => (
                  <ErrorCountTile key={type} errorType={type} ratio={counts[type]} />
                ))}
              </View>
            )}
          </View>
        );
      })}
      <Caption>{REVIEW_TEXTS.errorsByDirectionNote}</Caption>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  direction: { gap: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
