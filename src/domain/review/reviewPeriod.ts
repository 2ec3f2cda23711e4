import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

export const REVIEW_PERIODS = ['7_days', '4_weeks', 'all'] as const;
export type ReviewPeriod = (typeof REVIEW_PERIODS)[number];

const DAY_COUNTS = { '7_days': 7, '4_weeks': 28 } as const;

/** Local midnight of the first day, today included in the count; null for all time. */
export function getPeriodStart(period: ReviewPeriod, now: Date): Date | null {
  return period === 'all' ? null : startOfDay(subDays(now, DAY_COUNTS[period] - 1));
}
