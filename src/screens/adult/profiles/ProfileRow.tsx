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
  formatRelativeDate,
  formatTaskRatio,
} from '../../../domain/review/reviewFormat';
import { useProfileStore } from '../../../hooks/useStores';
import { sizes, spacing } from '../../../theme/theme';
import { Caption } from '../Caption';
import { RatioBar } from '../RatioBar';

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
        style={styles.content}
        onPress={onOpen}
      >
        <View style={styles.identity}>
          <Avatar name={profile.name} colour={profile.colour} size={44} />
          <View style={styles.texts}>
            <Text variant="heading">{profile.name}</Text>
            <Caption>{subtitle}</Caption>
          </View>
        </View>
        {totals && result && (
          <RatioBar label={result} ratio={totals.correct} value={formatTaskRatio(totals.correct)} />
        )}
        {finding && (
          <View style={styles.finding}>
            <Chip
              label={finding}
              icon={hasPattern ? 'bulb-outline' : undefined}
              tone={hasPattern ? 'reward' : 'plain'}
            />
          </View>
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
  card: { flexGrow: 1, padding: 0 },
  content: {
    flexGrow: 1,
    alignItems: 'stretch',
    justifyContent: 'flex-start',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: sizes.touchTarget - spacing.lg,
  },
  texts: { flex: 1 },
  finding: { flexDirection: 'row' },
  // A sibling of the row's button, since screen readers do not reach a nested button.
  editButton: { position: 'absolute', top: spacing.sm, right: spacing.xs },
});
