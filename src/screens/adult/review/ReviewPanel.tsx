import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import type { Profile } from '../../../domain/profiles/profile';
import { REVIEW_PERIODS, type ReviewPeriod } from '../../../domain/review/reviewPeriod';
import { PERIOD_LABELS } from '../../../domain/review/reviewTexts';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import { colours, spacing } from '../../../theme/theme';
import { Caption } from '../Caption';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { renderReviewPage } from '../print/renderReviewPage';
import { useAdultLayout } from '../useAdultLayout';
import { ReviewCards } from './ReviewCards';
import { usePrinting } from './usePrinting';
import { useReview } from './useReview';

const PERIOD_OPTIONS = REVIEW_PERIODS.map((value) => ({ value, label: PERIOD_LABELS[value] }));

export function ReviewPanel({ profile }: { profile: Profile }): ReactElement {
  const [period, setPeriod] = useState<ReviewPeriod>('all');
  const { loaded, reload } = useReview(profile.id, period);
  const { printStatus, printHtml } = usePrinting();
  const { isTablet } = useLayoutClass();
  const { isTextLarge } = useAdultLayout();
  const review = loaded && loaded.review.taskCount > 0 ? loaded.review : null;

  const printButtonProps = {
    label: 'Drucken',
    icon: 'print-outline',
    variant: 'secondary',
    isDisabled: review === null || printStatus === 'printing',
    onPress: () => review && printHtml(renderReviewPage(profile, review)),
  } as const;

  return (
    <>
      <View style={[styles.toolbar, !isTextLarge && styles.row]}>
        <View style={!isTextLarge && styles.periods}>
          <SegmentedControl
            label="Zeitraum"
            options={PERIOD_OPTIONS}
            selectedValue={period}
            onChange={setPeriod}
          />
        </View>
        {isTablet || isTextLarge ? (
          <Button size="medium" {...printButtonProps} />
        ) : (
          <IconButton {...printButtonProps} />
        )}
      </View>
      {printStatus === 'failed' && (
        <Notice
          icon="warning-outline"
          message="Drucken hat nicht geklappt. Prüfen Sie den Drucker und versuchen Sie es noch einmal."
        />
      )}
      {loaded?.isComplete === false && (
        <Notice
          icon="warning-outline"
          message="Ein Teil der gespeicherten Aufgaben lässt sich nicht lesen und fehlt in diesem Rückblick."
          action={{ label: 'Erneut laden', onPress: reload }}
        />
      )}
      {loaded === null && (
        <View style={styles.loading}>
          <ActivityIndicator aria-label="Wird geladen" size="large" color={colours.primary} />
          <Caption isCentred>Aufgaben werden ausgewertet …</Caption>
        </View>
      )}
      {loaded !== null && review === null && (
        <EmptyState
          pose="think"
          title="Noch keine Aufgaben gelöst"
          message={
            period === 'all'
              ? `Sobald ${profile.name} übt, sehen Sie hier, welche Fehler auftreten und was hilft.`
              : 'In diesem Zeitraum wurde nicht geübt. Ältere Aufgaben finden Sie unter „Gesamt“.'
          }
        />
      )}
      {review && <ReviewCards review={review} />}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  periods: { flex: 1 },
  loading: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
});
