import { isDominant, isFrequent, MIN_PATTERN_BASE, PATTERNS, type Pattern } from './pattern';
import { getShare } from './ratio';
import type { ReviewTotals } from './reviewTotals';

export type Assessment =
  | { kind: 'too_few_tasks' | 'no_errors' | 'no_pattern' }
  | { kind: 'patterns'; patterns: [Pattern, ...Pattern[]] };

const ERROR_PATTERNS = PATTERNS.filter((pattern) => pattern !== 'units_first');

/** Error patterns by falling share, then the writing order, which is no error. */
function listDominantPatterns({ patterns }: ReviewTotals): Pattern[] {
  const errorPatterns = ERROR_PATTERNS.filter((pattern) => isDominant(patterns[pattern])).sort(
    (first, second) => getShare(patterns[second]) - getShare(patterns[first]),
  );
  return isDominant(patterns.units_first) ? [...errorPatterns, 'units_first'] : errorPatterns;
}

/** What the class overview and the Review say about `totals`. */
export function assessTotals(totals: ReviewTotals): Assessment {
  const [firstPattern, ...otherPatterns] = listDominantPatterns(totals);
  if (firstPattern) return { kind: 'patterns', patterns: [firstPattern, ...otherPatterns] };

  const { count: correctCount, base: taskCount } = totals.correct;
  if (taskCount < MIN_PATTERN_BASE) return { kind: 'too_few_tasks' };
  if (correctCount === taskCount) return { kind: 'no_errors' };

  // "No pattern" would mislead while a frequent error only lacks its base, or every base is small.
  const ratios = ERROR_PATTERNS.map((pattern) => totals.patterns[pattern]);
  const isUndecided =
    ratios.some(isFrequent) || ratios.every((ratio) => ratio.base < MIN_PATTERN_BASE);
  return { kind: isUndecided ? 'too_few_tasks' : 'no_pattern' };
}

export function hasErrorPattern(assessment: Assessment): boolean {
  return assessment.kind === 'patterns' && assessment.patterns[0] !== 'units_first';
}
