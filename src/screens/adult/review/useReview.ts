import { useEffect, useState } from 'react';

import {
  addTasksToTally,
  createReview,
  createReviewTally,
  type Review,
} from '../../../domain/review/review';
import type { ReviewPeriod } from '../../../domain/review/reviewPeriod';
import { useProfileStore } from '../../../hooks/useStores';

interface ReviewResult {
  /** Null while the history is read. */
  review: Review | null;
  /** False where a part of the history could not be read. */
  isComplete: boolean;
}

interface ReviewQuery extends ReviewResult {
  reloadReview: () => void;
}

const PENDING_RESULT: ReviewResult = { review: null, isComplete: true };

export function useReview(profileId: string, period: ReviewPeriod): ReviewQuery {
  const readTasks = useProfileStore((state) => state.readTasks);
  const [result, setResult] = useState(PENDING_RESULT);
  const isCurrent = result.review?.period === period;

  useEffect(() => {
    if (isCurrent) return;
    let isCancelled = false;
    const tally = createReviewTally(period, new Date());
    void readTasks(profileId, (tasks) => addTasksToTally(tally, tasks), tally.since).then(
      ({ isComplete }) => {
        if (!isCancelled) setResult({ review: createReview(tally), isComplete });
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [isCurrent, period, profileId, readTasks]);

  return {
    ...(isCurrent ? result : PENDING_RESULT),
    reloadReview: () => setResult(PENDING_RESULT),
  };
}
