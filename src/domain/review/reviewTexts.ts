import type { PairType } from './detectiveCounts';
import type { WrongAnswerType } from './errorCounts';
import type { ReviewPeriod } from './reviewPeriod';
import type { ComparisonResult } from './wordMaterialComparison';

/** The wording that the Review screen and the printed page share. */
export const REVIEW_TEXTS = {
  errorsByType: 'Fehler nach Art',
  errorsByDirection: 'Fehler nach Übung',
  errorBase: 'Gezählt werden nur Aufgaben, in denen der jeweilige Fehler möglich war.',
  missedNumbers: 'Häufig verfehlt',
  noMissedNumbers: 'Keine Zahl verfehlt.',
  hundredChart: 'Hundertertafel',
  trend: 'Zahlendreher pro Woche',
  trendBase: 'Anteil an den möglichen Aufgaben in den letzten Übungswochen, jeweils ab Montag.',
  noTrend: 'Noch keine Aufgabe, in der ein Zahlendreher möglich war.',
  comparison: 'Wort oder Material?',
  wordReversals: 'Dreher mit Zahlwörtern',
  materialReversals: 'Dreher mit Material',
  writingOrder: 'Schreibrichtung im Diktat',
  unitsFirst: 'Einer zuerst',
  unitsBeforeTens: 'Einer vor Zehnern (ab drei Stellen)',
  noDictation: 'Noch kein Diktat mit mehrstelligen Zahlen.',
  detective: 'Detektiv',
  detectiveCorrect: 'Richtig beurteilt',
  noDetective: 'Noch keine Detektiv-Aufgaben.',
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

export const DETECTIVE_ERROR_LABELS: Record<PairType, string> = {
  reversal: 'Zahlendreher übersehen',
  teen_ty: '-zehn / -zig übersehen',
  zero_misplaced: 'Falsche Null übersehen',
  match: 'Passendes Paar abgelehnt',
};

export const COMPARISON_TEXTS: Record<ComparisonResult, string> = {
  too_few_tasks: 'Für den Vergleich braucht es auf beiden Seiten mindestens zehn Aufgaben.',
  few_reversals: 'Zahlendreher häufen sich weder mit Zahlwörtern noch mit Material.',
  language: 'Dreher häufen sich nur mit Zahlwörtern. Das deutet auf die Sprechweise hin.',
  place_value:
    'Dreher häufen sich auch mit Material. Das deutet auf das Stellenwertverständnis hin.',
};
