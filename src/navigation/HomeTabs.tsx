import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { DetectiveStartScreen } from '../screens/detective/DetectiveStartScreen';
import { ExploreScreen } from '../screens/explore/ExploreScreen';
import { PracticeSetupScreen } from '../screens/practice/PracticeSetupScreen';
import type { HomeTabParamList } from '../screens/routes';
import { HomeTabBar } from './HomeTabBar';

const Tab = createBottomTabNavigator<HomeTabParamList>();

export function HomeTabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <HomeTabBar {...tabBarProps} />}
    >
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Practice" component={PracticeSetupScreen} />
      <Tab.Screen name="Detective" component={DetectiveStartScreen} />
    </Tab.Navigator>
  );
}
