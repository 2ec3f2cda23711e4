import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/ui/Screen';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { sizes, spacing } from '../../theme/theme';
import { HomeHeader } from './HomeHeader';

interface HomeScreenFrameProps {
  /** Puts `children` in the header's own column: as wide as a tablet, and able to overlay it. */
  isWide?: boolean;
  children: ReactNode;
}

/** A tab of Home: the header, then `children` in a column that ends above the tab bar. */
export function HomeScreenFrame({ isWide, children }: HomeScreenFrameProps): ReactElement {
  const { gap } = useLayoutClass();
  return (
    <Screen hasBottomInset={false} isWide style={styles.column}>
      <HomeHeader />
      {isWide ? children : <View style={[styles.narrowColumn, { gap }]}>{children}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { paddingBottom: spacing.xs },
  narrowColumn: { flex: 1, width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
});
