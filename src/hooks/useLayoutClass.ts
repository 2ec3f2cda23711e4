import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme/theme';

interface LayoutClass {
  isTablet: boolean;
  isLandscape: boolean;
  /** Too little height for the regular layout, as on a 320 × 568 or 375 × 667 phone. */
  isShort: boolean;
  /** The gap between the cards of a screen. */
  gap: number;
}

const MIN_REGULAR_HEIGHT = 700;

export function useLayoutClass(): LayoutClass {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isShort = height - insets.top - insets.bottom < MIN_REGULAR_HEIGHT;
  return {
    isTablet: Math.min(width, height) >= sizes.minTabletSide,
    isLandscape: width > height,
    isShort,
    gap: isShort ? spacing.sm : spacing.md,
  };
}
