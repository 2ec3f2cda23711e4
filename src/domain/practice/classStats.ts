import { classifyNumber, type NumberClass } from './numberClass';
import type { Task } from './task';

export interface ClassStat {
  attempts: number;
  errors: number;
}

export type ClassStats = Record<NumberClass, ClassStat>;

const ERROR_RATE_FACTOR = 3;

export function createClassStats(): ClassStats {
  const emptyStat = { attempts: 0, errors: 0 };
  return {
    single: emptyStat,
    teen: emptyStat,
    decade: emptyStat,
    two_digit_mixed: emptyStat,
    with_zero_inner: emptyStat,
    three_digit: emptyStat,
    large: emptyStat,
  };
}

/** A Detective task leaves `classStats` unchanged. */
export function addTaskToClassStats(classStats: ClassStats, task: Task): ClassStats {
  if (task.direction === null) return classStats;
  const numberClass = classifyNumber(task.number);
  const { attempts, errors } = classStats[numberClass];
  return {
    ...classStats,
    [numberClass]: { attempts: attempts + 1, errors: task.correct ? errors : errors + 1 },
  };
}

export function computeClassWeight({ attempts, errors }: ClassStat): number {
  return attempts === 0 ? 1 : 1 + (ERROR_RATE_FACTOR * errors) / attempts;
}
