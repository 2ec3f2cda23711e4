import { PAIR_TYPES, type PairType } from './detectiveCounts';
import { WRONG_ANSWER_TYPES } from './errorCounts';
import type { Ratio } from './ratio';
import type { Review } from './review';
import { formatPercent, formatPossibleRatio, formatRatio, formatTaskRatio } from './reviewFormat';
import { ERROR_TYPE_LABELS } from './reviewTexts';
import type { ComparisonResult } from './wordMaterialComparison';

export interface RatioRow {
  label: string;
  ratio: Ratio;
  /** The ratio in words, with its base. */
  value: string;
}

/** A part of the Review that the screen and the printed page both show as labelled bars. */
export interface RatioSection {
  title: string;
  rows: RatioRow[];
  /** Explains the rows, or why there are none. */
  note?: string;
}

const DETECTIVE_ERROR_LABELS: Record<PairType, string> = {
  reversal: 'Dreher übersehen',
  teen_ty: '-zehn / -zig übersehen',
  zero_misplaced: 'Null übersehen',
  match: 'Richtiges Paar abgelehnt',
};

const COMPARISON_NOTES: Record<ComparisonResult, string> = {
  too_few_tasks: 'Für den Vergleich braucht es jeweils mindestens zehn mögliche Fälle.',
  few_reversals: 'Zahlendreher häufen sich weder mit Zahlwörtern noch mit Material.',
  language: 'Dreher häufen sich nur mit Zahlwörtern. Das deutet auf die Sprache als Ursache hin.',
  place_value:
    'Dreher häufen sich auch mit Material. Das deutet darauf hin, dass die Stellenwerte noch nicht sicher sind.',
};

function createRow(label: string, ratio: Ratio, format: (ratio: Ratio) => string): RatioRow {
  return { label, ratio, value: format(ratio) };
}

function formatShareWithBase(ratio: Ratio): string {
  return `${formatRatio(ratio)} (${formatPercent(ratio)})`;
}

function hasBase(row: RatioRow): boolean {
  return row.ratio.base > 0;
}

export function describeErrorTypes({ errorsByType }: Review): RatioSection {
  return {
    title: 'Fehler nach Art',
    rows: WRONG_ANSWER_TYPES.map((type) =>
      createRow(
        ERROR_TYPE_LABELS[type],
        errorsByType[type],
        type === 'other' ? formatTaskRatio : formatPossibleRatio,
      ),
    ),
    note: 'Gezählt werden nur Aufgaben, in denen der jeweilige Fehler möglich war.',
  };
}

export function describeComparison({ comparison }: Review): RatioSection {
  return {
    title: 'Zahlendreher: Wort oder Material?',
    rows: [
      createRow('Mit Zahlwörtern', comparison.wordReversals, formatPossibleRatio),
      createRow('Mit Material', comparison.materialReversals, formatPossibleRatio),
    ],
    note: COMPARISON_NOTES[comparison.result],
  };
}

export function describeWritingOrder(review: Review): RatioSection {
  const rows = [
    createRow('Einer zuerst', review.unitsFirst, formatShareWithBase),
    createRow('Ab 100: Einer vor Zehnern', review.unitsBeforeTens, formatShareWithBase),
  ].filter(hasBase);
  return {
    title: 'Schreibfolge im Diktat',
    rows,
    note:
      rows.length > 0
        ? 'Die Schreibfolge zählt nie als Fehler. Auch wer 74 für 47 schreibt, beginnt mit den Einern.'
        : 'Noch kein Diktat mit mehrstelligen Zahlen. Diktate gibt es in der Übung „Hören und schreiben“.',
  };
}

export function describeDetective({ detective }: Review): RatioSection {
  const rows = [
    createRow('Richtig beurteilt', detective.correct, formatShareWithBase),
    ...PAIR_TYPES.map((type) =>
      createRow(DETECTIVE_ERROR_LABELS[type], detective.errorsByPairType[type], formatRatio),
    ),
  ].filter(hasBase);
  return {
    title: 'Detektiv',
    rows,
    note: rows.length > 0 ? undefined : 'Noch keine Detektiv-Aufgaben.',
  };
}
