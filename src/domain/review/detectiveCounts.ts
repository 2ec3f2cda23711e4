import { findTrapType, TRAP_TYPES } from '../detective/trap';
import type { DetectiveTask } from '../practice/task';
import { countInRatio, createRatio, createRatios, type Ratio } from './ratio';

export const PAIR_TYPES = [...TRAP_TYPES, 'match'] as const;
export type PairType = (typeof PAIR_TYPES)[number];

export interface DetectiveCounts {
  correct: Ratio;
  /** Per type: the wrong judgements, of the pairs shown. */
  errorsByPairType: Record<PairType, Ratio>;
}

export function createDetectiveCounts(): DetectiveCounts {
  return { correct: createRatio(), errorsByPairType: createRatios(PAIR_TYPES) };
}

export function countDetectiveTask(counts: DetectiveCounts, task: DetectiveTask): void {
  countInRatio(counts.correct, task.correct);
  // A trap that the child found is stored without an error type, so the pair is classified again.
  countInRatio(counts.errorsByPairType[findTrapType(task) ?? 'match'], !task.correct);
}
