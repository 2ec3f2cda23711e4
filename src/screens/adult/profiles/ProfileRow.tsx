import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { PressableSurface } from '../../../components/ui/PressableSurface';
import { Text } from '../../../components/ui/Text';
import { RANGE_LABELS } from '../../../domain/numbers/numberRange';
import type { Profile } from '../../../domain/profiles/profile';
import { assessTotals } from '../../../domain/review/assessment';
import { getAssessmentTitle } from '../../../domain/review/patternTexts';
import {
  formatPercent,
  formatRatio,
  formatRelativeDate,
} from '../../../domain/review/reviewFormat';
import { useProfileStore } from '../../../hooks/useStores';
import { sizes, spacing } from '../../../theme/theme';
import { Caption } from '../Caption';
import { RatioBar } from '../RatioBar';
import { useAdultLayout } from '../useAdultLayout';

interface ProfileRowProps {
  profile: Profile;
  now: Date;
  onOpen: () => void;
  onEdit: () => void;
}

function describeLastPractice(lastPracticeAt: string | null, now: Date): string {
  return lastPracticeAt
    ? `${formatRelativeDate(new Date(lastPracticeAt), now)} geübt`
    : 'noch nicht geübt';
}

/** One child in the class overview, from the stored totals alone. */
export function ProfileRow({ profile, now, onOpen, onEdit }: ProfileRowProps): ReactElement {
  const stats = useProfileStore((state) => state.statsByProfileId[profile.id]);
  const { hasTwoColumns, isTextLarge } = useAdultLayout();
  const activity = stats ? describeLastPractice(stats.lastPracticeAt, now) : 'wird geladen';
  const subtitle = `bis ${RANGE_LABELS[profile.range]} · ${activity}`;

  const totals = stats && stats.totals.correct.base > 0 ? stats.totals : null;
  const assessment = totals && assessTotals(totals);
  const result = totals && `${formatPercent(totals.correct)} richtig`;
  const finding = assessment && getAssessmentTitle(assessment);
  const hasPattern = assessment?.kind === 'patterns';

  return (
    <Card style={styles.card}>
      <PressableSurface
        aria-label={[profile.name, subtitle, result, finding].filter(Boolean).join(', ')}
        variant="flat"
        style={[styles.content, hasTwoColumns && styles.tableRow]}
        onPress={onOpen}
      >
        <View style={[styles.identity, hasTwoColumns ? styles.cell : styles.besideEditButton]}>
          {!isTextLarge && <Avatar name={profile.name} colour={profile.colour} size={44} />}
          <View style={styles.cell}>
            <Text variant="heading">{profile.name}</Text>
            <Caption>{subtitle}</Caption>
          </View>
        </View>
        {totals && result && finding && (
          <>
            <View style={hasTwoColumns && styles.resultCell}>
              <RatioBar label={result} ratio={totals.correct} value={formatRatio(totals.correct)} />
            </View>
            <View style={[styles.finding, hasTwoColumns && styles.findingCell]}>
              <Chip
                label={finding}
                icon={hasPattern ? 'bulb-outline' : undefined}
                tone={hasPattern ? 'reward' : 'plain'}
              />
            </View>
          </>
        )}
      </PressableSurface>
      <IconButton
        icon="create-outline"
        label={`${profile.name} bearbeiten`}
        variant="flat"
        style={styles.editButton}
        onPress={onEdit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: {
    alignItems: 'stretch',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tableRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingRight: sizes.touchTarget + spacing.sm,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  besideEditButton: { paddingRight: sizes.touchTarget - spacing.lg },
  cell: { flex: 1 },
  resultCell: { width: '28%' },
  finding: { flexDirection: 'row' },
  findingCell: { width: '30%' },
  // A sibling of the row's button, since screen readers do not reach a nested button.
  editButton: { position: 'absolute', top: 10, right: spacing.xs },
});
