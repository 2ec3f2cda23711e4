import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

import { clampValue } from '../math';
import { formatDigits, isDigitString } from '../numbers/digitString';
import { getShare, type Ratio } from './ratio';

export const NO_VALUE = '–';

const MAX_RELATIVE_DAY_COUNT = 13;

/** Rounding never hides a single case: only none gives 0 %, and only all gives 100 %. */
export function formatPercent(ratio: Ratio): string {
  if (ratio.base === 0) return NO_VALUE;
  const minimum = ratio.count > 0 ? 1 : 0;
  const maximum = ratio.count < ratio.base ? 99 : 100;
  return `${clampValue(Math.round(getShare(ratio) * 100), minimum, maximum)}\u00A0%`;
}

export function formatRatio({ count, base }: Ratio): string {
  return `${formatDigits(count)} von ${formatDigits(base)}`;
}

export function formatPossibleRatio(ratio: Ratio): string {
  return ratio.base === 0 ? 'keine passende Aufgabe' : `${formatRatio(ratio)} möglichen`;
}

export function getTaskNoun(taskCount: number): string {
  return taskCount === 1 ? 'Aufgabe' : 'Aufgaben';
}

export function formatTaskRatio(ratio: Ratio): string {
  return `${formatRatio(ratio)} ${getTaskNoun(ratio.base)}`;
}

/** Digits with their thousands gap or, in quotes, word pieces that form no number. */
export function formatAnswer(answer: string): string {
  return isDigitString(answer) ? formatDigits(answer) : `„${answer}“`;
}

export function formatDate(date: Date): string {
  return lightFormat(date, 'dd.MM.yyyy');
}

export function formatWeekStart(startMs: number): string {
  return lightFormat(startMs, 'd.M.');
}

/** "heute", "gestern", "vor 5 Tagen" or "am 03.11.2026". */
export function formatRelativeDate(date: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return 'heute';
  if (dayCount === 1) return 'gestern';
  // A negative count follows a changed clock.
  const isRecent = dayCount > 0 && dayCount <= MAX_RELATIVE_DAY_COUNT;
  return isRecent ? `vor ${dayCount} Tagen` : `am ${formatDate(date)}`;
}
