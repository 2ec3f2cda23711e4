import { formatDigits } from '../../../domain/numbers/digitString';
import { DIRECTION_LABELS, DIRECTIONS } from '../../../domain/practice/direction';
import { WRONG_ANSWER_TYPES } from '../../../domain/review/errorCounts';
import { CELL_STATES } from '../../../domain/review/missedNumbers';
import { isFrequent } from '../../../domain/review/pattern';
import { getShare, type Ratio } from '../../../domain/review/ratio';
import type { RatioRow, RatioSection } from '../../../domain/review/ratioSections';
import { getTrendMaximum } from '../../../domain/review/reversalTrend';
import type { Review } from '../../../domain/review/review';
import {
  formatAnswer,
  formatPercent,
  formatRatio,
  formatWeekStart,
  NO_VALUE,
} from '../../../domain/review/reviewFormat';
import {
  CELL_STATE_LABELS,
  ERROR_COLUMN_LABELS,
  REVIEW_TEXTS,
} from '../../../domain/review/reviewTexts';
import { html, type Html } from './html';

const MAX_TREND_BAR_HEIGHT = 56;

function renderSection(title: string, content: Html, note?: string): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content} ${note && html`<p><small>${note}</small></p>`}
  </section>`;
}

function renderRatioRow({ label, ratio, value }: RatioRow): Html {
  return html`<tr>
    <th>${label}</th>
    <td>
      <div class="track"><div style="width: ${100 * getShare(ratio)}%"></div></div>
    </td>
    <td>${value}</td>
  </tr>`;
}

export function renderRatioSection({ title, rows, note }: RatioSection): Html {
  return renderSection(
    title,
    html`<table class="bars">
      ${rows.map(renderRatioRow)}
    </table>`,
    note,
  );
}

function renderErrorCell(ratio: Ratio): Html {
  const text = ratio.base > 0 ? `${ratio.count}/${ratio.base}` : NO_VALUE;
  return html`<td class="${isFrequent(ratio) && 'frequent'}">${text}</td>`;
}

export function renderDirectionErrors({ errorsByDirection }: Review): Html {
  const headerCells = WRONG_ANSWER_TYPES.map((type) => html`<th>${ERROR_COLUMN_LABELS[type]}</th>`);
  const rows = DIRECTIONS.map((direction) => {
    const counts = errorsByDirection[direction];
    const cells =
      counts.other.base > 0
        ? WRONG_ANSWER_TYPES.map((type) => renderErrorCell(counts[type]))
        : html`<td colspan="4">${REVIEW_TEXTS.notPractised}</td>`;
    return html`<tr>
      <th>${DIRECTION_LABELS[direction]}</th>
      ${cells}
    </tr>`;
  });
  return renderSection(
    REVIEW_TEXTS.errorsByDirection,
    html`<table class="grid matrix">
      <tr>
        <td></td>
        ${headerCells}
      </tr>
      ${rows}
    </table>`,
    REVIEW_TEXTS.errorsByDirectionNote,
  );
}

export function renderTrend({ trend }: Review): Html {
  const barHeightPerShare = MAX_TREND_BAR_HEIGHT / getTrendMaximum(trend);
  const columns = trend.map(
    ({ startMs, reversals }) =>
      html`<div>
        <b>${formatPercent(reversals)}</b>
        <div class="bar" style="height: ${getShare(reversals) * barHeightPerShare}px"></div>
        <div class="axis">${formatWeekStart(startMs)}</div>
        <small>${reversals.count}/<wbr />${reversals.base}</small>
      </div>`,
  );
  return renderSection(
    REVIEW_TEXTS.trend,
    html`<div class="trend">${columns}</div>`,
    trend.length > 0 ? REVIEW_TEXTS.trendNote : REVIEW_TEXTS.noTrend,
  );
}

export function renderMissedNumbers({ missedNumbers }: Review): Html {
  const rows = missedNumbers.map(
    (missed) =>
      html`<tr>
        <th>${formatDigits(missed.number)}</th>
        <td class="truncated">${missed.answerCount}× als ${formatAnswer(missed.answer)}</td>
        <td>${formatRatio(missed.misses)} falsch</td>
      </tr>`,
  );
  return renderSection(
    REVIEW_TEXTS.missedNumbers,
    html`<table class="grid missed">
      ${rows}
    </table>`,
    rows.length > 0 ? undefined : REVIEW_TEXTS.noMissedNumbers,
  );
}

export function renderHundredChart({ hundredChart }: Review): Html {
  const cells = hundredChart.map(
    ({ number, state }) => html`<div class="${state}">${number}</div>`,
  );
  const legend = CELL_STATES.map(
    (state) => html`<small><i class="${state}"></i>${CELL_STATE_LABELS[state]}</small>`,
  );
  return renderSection(
    REVIEW_TEXTS.hundredChart,
    html`<div class="chart">${cells}</div>
      <div class="legend">${legend}</div>`,
  );
}
