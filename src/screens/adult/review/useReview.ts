import { useEffect, useState } from 'react';

import {
  addTasksToTally,
  createReview,
  createReviewTally,
  type Review,
} from '../../../domain/review/review';
import type { ReviewPeriod } from '../../../domain/review/reviewPeriod';
import { useProfileStore } from '../../../hooks/useStores';

interface LoadedReview {
  review: Review;
  /** False where a part of the history could not be read. */
  isComplete: boolean;
}

interface ReviewQuery {
  /** Null while the history is read. */
  loaded: LoadedReview | null;
  reload: () => void;
}

export function useReview(profileId: string, period: ReviewPeriod): ReviewQuery {
  const readTasks = useProfileStore((state) => state.readTasks);
  const [loaded, setLoaded] = useState<LoadedReview | null>(null);
  const isCurrent = loaded?.review.period === period;

  useEffect(() => {
    if (isCurrent) return;
    let isCancelled = false;
    const tally = createReviewTally(period, new Date());
    void readTasks(profileId, (tasks) => addTasksToTally(tally, tasks), tally.since).then(
      ({ isComplete }) => {
        if (!isCancelled) setLoaded({ review: createReview(tally), isComplete });
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [isCurrent, period, profileId, readTasks]);

  return { loaded: isCurrent ? loaded : null, reload: () => setLoaded(null) };
}
