import type { CellState } from '../../domain/review/missedNumbers';
import { colours } from '../../theme/theme';

/** The hundred chart. Darker means more misses, so that it also reads in a greyscale print. */
export const CELL_COLOURS: Record<CellState, { fill: string; border: string; text: string }> = {
  not_practised: { fill: colours.card, border: colours.border, text: colours.textSecondary },
  correct: { fill: colours.inset, border: colours.inset, text: colours.text },
  few_misses: { fill: colours.rewardBorder, border: colours.rewardBorder, text: colours.text },
  some_misses: { fill: colours.reward, border: colours.reward, text: colours.text },
  many_misses: {
    fill: colours.rewardText,
    border: colours.rewardText,
    text: colours.textOnPrimary,
  },
};
