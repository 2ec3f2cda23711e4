import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutClass } from '../../hooks/useLayoutClass';
import { colours, sizes, spacing } from '../../theme/theme';

interface ScreenProps {
  /** False where a tab bar, a sheet or scrolling content reaches the bottom edge. */
  hasBottomInset?: boolean;
  /** Uses the whole width of a tablet instead of a centred column. */
  isWide?: boolean;
  /** Rendered below the content, from edge to edge. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A column inside the safe area, with the screen margin and the gap between cards. */
export function Screen({
  hasBottomInset = true,
  isWide = false,
  footer,
  style,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { gap } = useLayoutClass();
  const safeAreaPadding = {
    paddingTop: insets.top + gap,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom + gap + spacing.xs : 0,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <View style={[styles.column, { gap }, !isWide && styles.narrowColumn, style]}>
        {children}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.background },
  column: { flex: 1, width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg },
  narrowColumn: { maxWidth: sizes.contentWidth },
});
