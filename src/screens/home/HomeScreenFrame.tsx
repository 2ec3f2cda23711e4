import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/ui/Screen';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { sizes, spacing } from '../../theme/theme';
import { HomeHeader } from './HomeHeader';

interface HomeScreenFrameProps {
  /** Lets `children` use the whole width of a tablet, as the header always does. */
  isWide?: boolean;
  children: ReactNode;
}

/** A tab of Home: the header, then `children` in a column that ends above the tab bar. */
export function HomeScreenFrame({ isWide, children }: HomeScreenFrameProps): ReactElement {
  const { gap } = useLayoutClass();
  return (
    <Screen hasBottomInset={false} isWide style={styles.column}>
      <HomeHeader />
      <View style={[styles.content, { gap }, !isWide && styles.narrowContent]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { paddingBottom: spacing.xs },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
  narrowContent: { maxWidth: sizes.contentWidth },
});
