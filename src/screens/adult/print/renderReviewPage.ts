import { RANGE_LABELS } from '../../../domain/numbers/numberRange';
import type { Profile } from '../../../domain/profiles/profile';
import { hasErrorPattern } from '../../../domain/review/assessment';
import { listKeyFigures } from '../../../domain/review/keyFigures';
import {
  DISCLAIMER,
  listFindings,
  PERSISTENT_ERRORS_HINT,
} from '../../../domain/review/patternTexts';
import {
  describeComparison,
  describeDetective,
  describeErrorTypes,
  describeWritingOrder,
} from '../../../domain/review/ratioSections';
import type { Review } from '../../../domain/review/review';
import { formatDate } from '../../../domain/review/reviewFormat';
import { getPeriodStart } from '../../../domain/review/reviewPeriod';
import { REVIEW_TEXTS } from '../../../domain/review/reviewTexts';
import { html, type Html } from './html';
import { PAGE_STYLES } from './pageStyles';
import {
  renderDirectionErrors,
  renderHundredChart,
  renderMissedNumbers,
  renderRatioSection,
  renderTrend,
} from './renderSections';

type PrintedProfile = Pick<Profile, 'name' | 'range'>;

interface ReviewPageContent {
  profile: PrintedProfile;
  review: Review;
  /** False where a part of the history could not be read. */
  isComplete: boolean;
}

/** More hints would not fit on one page; further patterns are only named. */
const MAX_HINT_COUNT = 3;
const NOTE_LINE_COUNT = 3;

function formatPeriod({ period, now }: Review): string {
  const start = getPeriodStart(period, now);
  return `${start ? formatDate(start) : 'Alle Aufgaben'} bis ${formatDate(now)}`;
}

function renderHeader({ name, range }: PrintedProfile, review: Review): Html {
  const figures = listKeyFigures(review).map(
    ({ value, label, detail }) =>
      html`<div class="figure"><b>${value}</b><span>${label}</span><small>${detail}</small></div>`,
  );
  return html`<header>
    <div>
      <h2>Zahlenkauz · Rückblick</h2>
      <h1 class="truncated"><bdi>${name}</bdi></h1>
      <p>${formatPeriod(review)} · Zahlenraum bis ${RANGE_LABELS[range]}</p>
    </div>
    ${figures}
  </header>`;
}

function renderFindings({ assessment, totals }: Review): Html {
  const findings = listFindings(assessment, totals);
  const hints = findings.slice(0, MAX_HINT_COUNT).map(
    ({ title, evidence, hint }) =>
      html`<div>
        <h3>${title} <small>${evidence}</small></h3>
        <p>${hint}</p>
      </div>`,
  );
  const furtherTitles = findings.slice(MAX_HINT_COUNT).map(({ title }) => title);
  return html`<section class="findings">
    <h2>${DISCLAIMER}</h2>
    ${hints}
    ${furtherTitles.length > 0 && html`<p><b>Außerdem:</b> ${furtherTitles.join(' · ')}</p>`}
  </section>`;
}

/** Lines for the parent meeting, in the space that further hints would take. */
function renderNotes({ assessment, totals }: Review): Html | false {
  const lines = Array.from({ length: NOTE_LINE_COUNT }, () => html`<div class="note-line"></div>`);
  const hasSpace = listFindings(assessment, totals).length === 1;
  return (
    hasSpace &&
    html`<section>
      <h2>Notizen</h2>
      ${lines}
    </section>`
  );
}

/** The Review of one child as a self-contained HTML document that fills one A4 page at most. */
export function renderReviewPage({ profile, review, isComplete }: ReviewPageContent): string {
  const leftColumn = [
    renderRatioSection(describeErrorTypes(review)),
    renderDirectionErrors(review),
    renderRatioSection(describeComparison(review)),
    renderRatioSection(describeWritingOrder(review)),
    renderRatioSection(describeDetective(review)),
  ];
  const rightColumn = [
    renderTrend(review),
    renderMissedNumbers(review),
    renderHundredChart(review),
  ];
  return html`<!doctype html>
    <html lang="de">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Rückblick: ${profile.name}</title>
        ${PAGE_STYLES}
      </head>
      <body>
        ${renderHeader(profile, review)}
        ${!isComplete && html`<p class="warning">${REVIEW_TEXTS.incompleteHistory}</p>`}
        ${renderFindings(review)}
        <div class="columns">
          <div>${leftColumn}</div>
          <div>${rightColumn}</div>
        </div>
        ${renderNotes(review)}
        ${hasErrorPattern(review.assessment) && html`<footer><small>${PERSISTENT_ERRORS_HINT}</small></footer>`}
      </body>
    </html>`.markup;
}
