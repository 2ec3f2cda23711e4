import { parseArgs } from 'node:util';

import { readDataset } from './dataset';
import { measureAccuracy, type AccuracyFigure } from './measureAccuracy';

const USAGE = 'Usage: npm run evaluate:handwriting -- <directory> [--holdout]';

/** Prints `figure` and returns whether it is within its limit. */
function reportFigure({ name, outcomes, minPercent, maxPercent }: AccuracyFigure): boolean {
  const count = outcomes.filter(Boolean).length;
  const percent = (100 * count) / outcomes.length;
  const isWithinLimit = percent >= (minPercent ?? 0) && percent <= (maxPercent ?? 100);
  const verdict = isWithinLimit ? 'pass' : 'FAIL';
  const columns = [
    name.padEnd(42),
    `${percent.toFixed(2)} %`.padStart(8),
    `${count}/${outcomes.length}`.padStart(10),
    minPercent === undefined ? '' : `at least ${minPercent} %: ${verdict}`,
    maxPercent === undefined ? '' : `at most ${maxPercent} %: ${verdict}`,
  ];
  console.log(columns.filter(Boolean).join('  '));
  return isWithinLimit;
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { holdout: { type: 'boolean', default: false } },
});
const [directory] = positionals;
if (directory === undefined) throw new Error(USAGE);

const figures = measureAccuracy(readDataset(directory, values.holdout ? 'holdout' : 'validation'));
if (figures.map(reportFigure).includes(false)) process.exitCode = 1;
