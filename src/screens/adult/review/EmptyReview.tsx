import type { ReactElement } from 'react';

import { Button } from '../../../components/ui/Button';
import type { Profile } from '../../../domain/profiles/profile';
import type { ReviewPeriod } from '../../../domain/review/reviewPeriod';
import { useProfileStore } from '../../../hooks/useStores';
import { EmptyState } from '../EmptyState';
import { StartButton } from '../StartButton';

interface EmptyReviewProps {
  profile: Profile;
  period: ReviewPeriod;
  onPeriodChange: (period: ReviewPeriod) => void;
}

export function EmptyReview({ profile, period, onPeriodChange }: EmptyReviewProps): ReactElement {
  const lastPracticeAt = useProfileStore(
    (state) => state.statsByProfileId[profile.id]?.lastPracticeAt,
  );
  if (period !== 'all' && lastPracticeAt) {
    return (
      <EmptyState
        pose="think"
        title="Keine neuen Aufgaben"
        message="In diesem Zeitraum wurde nicht geübt."
      >
        <Button label="Ältere zeigen" icon="time-outline" onPress={() => onPeriodChange('all')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      pose="think"
      title="Noch keine Aufgaben gelöst"
      message="Nach der ersten Runde unter „Üben“ sehen Sie hier, welche Fehler auftreten."
    >
      <StartButton profile={profile} />
    </EmptyState>
  );
}
