import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Profile } from '../../../domain/profiles/profile';
import type { ReviewPeriod } from '../../../domain/review/reviewPeriod';
import { REVIEW_TEXTS } from '../../../domain/review/reviewTexts';
import { colours, spacing } from '../../../theme/theme';
import { Caption } from '../Caption';
import { Notice } from '../Notice';
import { renderReviewPage } from '../print/renderReviewPage';
import { EmptyReview } from './EmptyReview';
import { ReviewCards } from './ReviewCards';
import { ReviewToolbar } from './ReviewToolbar';
import { usePrinting } from './usePrinting';
import { useReview } from './useReview';

export function ReviewPanel({ profile }: { profile: Profile }): ReactElement {
  const [period, setPeriod] = useState<ReviewPeriod>('all');
  const { review, isComplete, reloadReview } = useReview(profile.id, period);
  const { printStatus, printHtml } = usePrinting();
  const hasTasks = review !== null && review.taskCount > 0;

  function printReview(): void {
    if (review) printHtml(renderReviewPage({ profile, review, isComplete }));
  }

  return (
    <>
      <ReviewToolbar
        period={period}
        canPrint={hasTasks && printStatus !== 'printing'}
        onPeriodChange={setPeriod}
        onPrint={printReview}
      />
      {printStatus === 'failed' && (
        <Notice
          icon="warning-outline"
          isAnnounced
          message="Drucken hat nicht geklappt. Prüfen Sie den Drucker und versuchen Sie es noch einmal."
        />
      )}
      {!isComplete && (
        <Notice
          icon="warning-outline"
          message={REVIEW_TEXTS.incompleteHistory}
          action={{ label: 'Erneut laden', onPress: reloadReview }}
        />
      )}
      {review === null && (
        <View style={styles.loading}>
          <ActivityIndicator aria-label="Wird geladen" size="large" color={colours.primary} />
          <Caption isCentred>Aufgaben werden ausgewertet …</Caption>
        </View>
      )}
      {review !== null && !hasTasks && (
        <EmptyReview profile={profile} period={period} onPeriodChange={setPeriod} />
      )}
      {hasTasks && <ReviewCards review={review} />}
    </>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
});
