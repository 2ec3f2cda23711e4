import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/ui/Screen';
import { spacing } from '../../theme/theme';
import { HomeHeader } from './HomeHeader';

interface HomeScreenFrameProps {
  isWide?: boolean;
  children: ReactNode;
}

/** A tab of Home: the header, then `children` in a column that ends above the tab bar. */
export function HomeScreenFrame({ isWide, children }: HomeScreenFrameProps): ReactElement {
  return (
    <Screen hasBottomInset={false} isWide={isWide} style={styles.column}>
      <HomeHeader />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { paddingBottom: spacing.xs },
});
