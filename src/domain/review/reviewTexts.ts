import type { WrongAnswerType } from './errorCounts';
import type { CellState } from './missedNumbers';
import type { ReviewPeriod } from './reviewPeriod';

/** The wording that the Review screen and the printed page share. */
export const REVIEW_TEXTS = {
  errorsByDirection: 'Fehler nach Übung',
  errorsByDirectionNote: 'Es zählen nur Aufgaben, in denen der Fehler möglich war („–“: keine).',
  notPractised: 'Nicht geübt',
  missedNumbers: 'Häufig verfehlt',
  noMissedNumbers: 'Keine Zahl verfehlt.',
  hundredChart: 'Hundertertafel',
  trend: 'Zahlendreher pro Woche',
  trendNote: 'Unter jeder Säule: Wochenbeginn und Dreher/mögliche Fälle.',
  noTrend: 'Noch keine Aufgabe, in der ein Zahlendreher möglich war.',
  incompleteHistory:
    'Ein Teil der gespeicherten Aufgaben lässt sich nicht lesen und fehlt in diesem Rückblick.',
} as const;

export const PERIOD_LABELS: Record<ReviewPeriod, string> = {
  '7_days': '7 Tage',
  '4_weeks': '4 Wochen',
  all: 'Gesamt',
};

export const ERROR_TYPE_LABELS: Record<WrongAnswerType, string> = {
  reversal: 'Zahlendreher',
  teen_ty: '-zehn / -zig',
  zero_misplaced: 'Null verrutscht',
  other: 'Andere',
};

export const ERROR_COLUMN_LABELS: Record<WrongAnswerType, string> = {
  reversal: 'Dreher',
  teen_ty: '-zehn/-zig',
  zero_misplaced: 'Null',
  other: 'Andere',
};

export const CELL_STATE_LABELS: Record<CellState, string> = {
  not_practised: 'nicht geübt',
  correct: 'immer richtig',
  few_misses: 'selten verfehlt',
  some_misses: 'öfter verfehlt',
  many_misses: 'oft verfehlt',
};
