import { CELL_STATES } from '../../../domain/review/missedNumbers';
import { colours } from '../../../theme/theme';
import { CELL_COLOURS } from '../cellColours';
import type { Html } from './html';

const CELL_RULES = CELL_STATES.map((state) => {
  const { fill, border, text } = CELL_COLOURS[state];
  return `.${state} { background: ${fill}; border: 1px solid ${border}; color: ${text}; }`;
});

// The margin is the body's padding, since iOS and Android treat @page margins differently.
// The fonts are the system's: the print renderer cannot load the app's.
export const PAGE_STYLES: Html = {
  markup: `<style>
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { padding: 36px 44px 0; color: ${colours.text}; font: 11px/15px -apple-system, Roboto, Arial, sans-serif; -webkit-text-size-adjust: none; }
header { display: flex; align-items: flex-end; gap: 20px; padding-bottom: 8px; border-bottom: 2px solid ${colours.primary}; }
header > :first-child { flex: 1; min-width: 0; }
h1 { font-size: 22px; line-height: 28px; }
h2 { margin-bottom: 4px; color: ${colours.textSecondary}; font-size: 9px; letter-spacing: 1px; text-transform: uppercase; }
h3 { font-size: 13px; }
small { color: ${colours.textSecondary}; font-size: 9px; font-weight: normal; }
p > small:only-child { display: block; margin-top: 2px; line-height: 12px; }
section { margin-top: 12px; }
.truncated { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.figure > * { display: block; white-space: nowrap; }
.figure > :first-child { font-size: 20px; line-height: 24px; }
.warning { margin: 4px 0 -6px; font-weight: bold; }
.findings { padding: 10px 14px; border: 1px solid ${colours.rewardBorder}; border-radius: 12px; background: ${colours.rewardTint}; }
.findings > * + * { margin-top: 5px; }
.findings h2 { margin: 0; }
.findings h3 small { margin-left: 6px; color: ${colours.rewardText}; font-size: 10px; }
.columns { display: grid; grid-template-columns: minmax(0, 8fr) minmax(0, 7fr); gap: 24px; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 2px 0; font-weight: normal; text-align: left; white-space: nowrap; }
.bars th { width: 41%; }
.bars td:last-child { width: 41%; text-align: right; }
.track, .track > div { height: 6px; border-radius: 3px; background: ${colours.inset}; }
.track > div { background: ${colours.primary}; }
.grid tr { border-bottom: 1px solid ${colours.border}; }
.matrix tr > :first-child { width: 32%; }
.matrix tr > :not(:first-child) { font-size: 9.5px; text-align: center; }
.frequent { background: ${colours.rewardTint}; font-weight: bold; }
.missed th { width: 20%; font-weight: bold; }
.missed td:last-child { width: 34%; text-align: right; }
.trend { display: flex; align-items: flex-end; font-size: 9px; line-height: 12px; text-align: center; }
.trend > div { flex: 1; min-width: 0; }
.trend small { display: block; height: 24px; }
.trend .bar { width: 20px; margin: 0 auto; border-radius: 3px 3px 0 0; background: ${colours.primary}; }
.trend .axis { padding-top: 2px; border-top: 1px solid ${colours.outline}; }
.chart { display: grid; grid-template-columns: repeat(10, 1fr); gap: 2px; font-size: 9px; line-height: 16px; text-align: center; }
.chart > *, .legend i { border-radius: 3px; }
.legend { display: grid; grid-template-columns: repeat(3, 1fr); margin-top: 4px; }
.legend > :nth-child(3) { grid-column: 1; }
.legend i { display: inline-block; width: 8px; height: 8px; margin-right: 3px; }
.note-line { height: 26px; border-bottom: 1px solid ${colours.secondaryEdge}; }
footer { margin-top: 12px; line-height: 12px; }
${CELL_RULES.join('\n')}
</style>`,
};
