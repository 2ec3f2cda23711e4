import type { HelpLevel } from './task';

export interface Aids {
  hasColours: boolean;
  hasBoxes: boolean;
  hasSplitSpeech: boolean;
}

export function getAids(helpLevel: HelpLevel): Aids {
  return { hasColours: helpLevel === 1, hasBoxes: helpLevel <= 2, hasSplitSpeech: helpLevel <= 2 };
}
