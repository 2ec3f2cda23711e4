import { DIRECTIONS, isMaterialDirection } from '../practice/direction';
import { sumErrorCounts, type ErrorCountsByDirection } from './errorCounts';
import { isDominant, MIN_PATTERN_BASE, type PatternRatios } from './pattern';
import type { Ratio } from './ratio';

export type ComparisonResult = 'too_few_tasks' | 'few_reversals' | 'language' | 'place_value';

export interface WordMaterialComparison {
  wordReversals: Ratio;
  materialReversals: Ratio;
  result: ComparisonResult;
}

const MATERIAL_DIRECTIONS = DIRECTIONS.filter(isMaterialDirection);
const WORD_DIRECTIONS = DIRECTIONS.filter((direction) => !isMaterialDirection(direction));

export function compareWordsWithMaterial(
  countsByDirection: ErrorCountsByDirection,
  patterns: PatternRatios,
): WordMaterialComparison {
  const wordReversals = sumErrorCounts(countsByDirection, WORD_DIRECTIONS).reversal;
  const materialReversals = sumErrorCounts(countsByDirection, MATERIAL_DIRECTIONS).reversal;
  const ratios = { wordReversals, materialReversals };

  if (Math.min(wordReversals.base, materialReversals.base) < MIN_PATTERN_BASE) {
    return { ...ratios, result: 'too_few_tasks' };
  }
  // The patterns count too: summed over three directions, a reversal in dictation alone looks rare.
  if ([materialReversals, patterns.reversal_material].some(isDominant)) {
    return { ...ratios, result: 'place_value' };
  }
  const reversesWords = [wordReversals, patterns.reversal_dictation, patterns.reversal_word].some(
    isDominant,
  );
  return { ...ratios, result: reversesWords ? 'language' : 'few_reversals' };
}
