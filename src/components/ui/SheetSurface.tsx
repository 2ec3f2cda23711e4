import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutClass } from '../../hooks/useLayoutClass';
import { colours, radii, shadows, sizes, spacing } from '../../theme/theme';

interface SheetSurfaceProps {
  tone?: 'plain' | 'reward';
  children: ReactNode;
}

/** The panel that rises from the bottom edge, in a modal `Sheet` or as a screen's footer. */
export function SheetSurface({ tone = 'plain', children }: SheetSurfaceProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { gap } = useLayoutClass();
  const padding = gap + spacing.xs;
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[
        styles.surface,
        tone === 'reward' && styles.reward,
        { gap, paddingTop: padding, paddingBottom: insets.bottom + padding },
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colours.card,
    boxShadow: shadows.sheet,
  },
  reward: { backgroundColor: colours.rewardTint },
});
