import { formatDigits } from '../numbers/digitString';
import type { Review } from './review';
import { formatPercent, formatRatio, getTaskNoun } from './reviewFormat';

interface KeyFigure {
  value: string;
  label: string;
  /** The base of `value`. */
  detail: string;
}

export function listKeyFigures({ totals: { correct }, unitsFirst }: Review): KeyFigure[] {
  return [
    {
      value: formatDigits(correct.base),
      label: getTaskNoun(correct.base),
      detail: 'ohne Detektiv',
    },
    { value: formatPercent(correct), label: 'richtig', detail: formatRatio(correct) },
    {
      value: formatPercent(unitsFirst),
      label: 'Einer zuerst',
      detail: unitsFirst.base > 0 ? formatRatio(unitsFirst) : 'kein Diktat',
    },
  ];
}
