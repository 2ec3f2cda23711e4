import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { hasErrorPattern, type Assessment } from '../../../domain/review/assessment';
import {
  DISCLAIMER,
  listFindings,
  PERSISTENT_ERRORS_HINT,
} from '../../../domain/review/patternTexts';
import type { ReviewTotals } from '../../../domain/review/reviewTotals';
import { colours, spacing } from '../../../theme/theme';
import { Paragraph } from '../Paragraph';

interface FindingsCardProps {
  assessment: Assessment;
  totals: ReviewTotals;
}

export function FindingsCard({ assessment, totals }: FindingsCardProps): ReactElement {
  const hasPatterns = assessment.kind === 'patterns';
  const dividerStyle = [styles.divided, hasPatterns && styles.rewardDivider];
  return (
    <Card tone={hasPatterns ? 'reward' : 'plain'} style={styles.card}>
      <View style={styles.eyebrow}>
        <Icon name="bulb-outline" size={18} />
        <Text role="heading" variant="eyebrow" style={styles.eyebrowText}>
          {hasPatterns ? 'So können Sie helfen' : 'Beobachtung'}
        </Text>
      </View>
      {listFindings(assessment, totals).map(({ title, evidence, hint }, index) => (
        <View key={title} style={[styles.finding, index > 0 && dividerStyle]}>
          <Text variant="heading">{title}</Text>
          {evidence && (
            <Text variant="smallLabel" colour={colours.rewardText}>
              {evidence}
            </Text>
          )}
          <Paragraph>{hint}</Paragraph>
        </View>
      ))}
      <View style={[styles.finding, dividerStyle]}>
        <Text variant="smallLabel">{DISCLAIMER}</Text>
        {hasErrorPattern(assessment) && (
          <Paragraph variant="caption" colour={colours.textSecondary}>
            {PERSISTENT_ERRORS_HINT}
          </Paragraph>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md },
  eyebrow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  eyebrowText: { flex: 1 },
  finding: { gap: spacing.xs },
  divided: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colours.border },
  rewardDivider: { borderColor: colours.rewardBorder },
});
