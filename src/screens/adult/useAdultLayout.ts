import { useWindowDimensions } from 'react-native';

interface AdultLayout {
  hasTwoColumns: boolean;
  /** The system font is so large for this screen that rows and tables must stack. */
  isTextLarge: boolean;
}

export const MAX_ADULT_FONT_SCALE = 2;
/** Titles grow less than the content, as in the system's own bars and dialogs. */
export const MAX_TITLE_FONT_SCALE = 1.3;

// Both in points, divided by the font scale.
const MIN_TWO_COLUMN_WIDTH = 720;
const MIN_ROW_LAYOUT_WIDTH = 300;

export function useAdultLayout(): AdultLayout {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / Math.min(fontScale, MAX_ADULT_FONT_SCALE);
  return {
    hasTwoColumns: scaledWidth >= MIN_TWO_COLUMN_WIDTH,
    isTextLarge: scaledWidth < MIN_ROW_LAYOUT_WIDTH,
  };
}
