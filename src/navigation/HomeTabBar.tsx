import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../components/ui/Icon';
import { PressableSurface } from '../components/ui/PressableSurface';
import { Text } from '../components/ui/Text';
import { useLayoutClass } from '../hooks/useLayoutClass';
import type { HomeTabParamList } from '../screens/routes';
import { colours, shadows, spacing } from '../theme/theme';

interface HomeTab {
  /** 'Adult' is a screen of the root stack, so it opens above the tabs. */
  routeName: keyof HomeTabParamList | 'Adult';
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

const TABS: readonly HomeTab[] = [
  { routeName: 'Explore', label: 'Entdecken', icon: 'compass-outline', selectedIcon: 'compass' },
  { routeName: 'Practice', label: 'Üben', icon: 'pencil-outline', selectedIcon: 'pencil' },
  { routeName: 'Detective', label: 'Detektiv', icon: 'search-outline', selectedIcon: 'search' },
  {
    routeName: 'Adult',
    label: 'Erwachsene',
    icon: 'lock-closed-outline',
    selectedIcon: 'lock-closed',
  },
];

export function HomeTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { isShort, gap } = useLayoutClass();
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingTop: gap - spacing.xs, paddingBottom: Math.max(insets.bottom, gap - spacing.xs) },
      ]}
    >
      {TABS.map(({ routeName, label, icon, selectedIcon }) => {
        const isSelected = routeName === selectedRouteName;
        const colour = isSelected ? colours.text : colours.textSecondary;
        return (
          <PressableSurface
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            variant="flat"
            style={[styles.tab, !isShort && styles.tallTab, isSelected && styles.selectedTab]}
            onPress={() => navigation.navigate(routeName)}
          >
            <Icon name={isSelected ? selectedIcon : icon} colour={colour} />
            <Text
              variant="smallLabel"
              colour={colour}
              allowFontScaling={false}
              style={styles.label}
            >
              {label}
            </Text>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.sm, backgroundColor: colours.background },
  tab: { flex: 1, gap: 1, borderWidth: 1, borderColor: 'transparent' },
  tallTab: { minHeight: 54 },
  selectedTab: {
    borderColor: colours.border,
    backgroundColor: colours.card,
    boxShadow: shadows.raised,
  },
  label: { fontSize: 11 },
});
