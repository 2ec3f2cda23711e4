import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DetectiveSessionScreen } from '../screens/detective/DetectiveSessionScreen';
import { PracticeSessionScreen } from '../screens/practice/PracticeSessionScreen';
import { ProfilePickerScreen } from '../screens/profiles/ProfilePickerScreen';
import type { RootStackParamList } from '../screens/routes';
import { colours } from '../theme/theme';
import { ActiveProfileProvider } from './ActiveProfileProvider';
import { AdultNavigator } from './AdultNavigator';
import { HomeTabs } from './HomeTabs';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colours.background, primary: colours.primary },
};

export function RootNavigator(): ReactElement {
  const screenOptions = useStackScreenOptions();
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
        <Stack.Group
          // A stroke or a drag that starts near the edge must not swipe the screen away.
          screenOptions={{ gestureEnabled: false }}
          screenLayout={({ children }) => <ActiveProfileProvider>{children}</ActiveProfileProvider>}
        >
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="PracticeSession" component={PracticeSessionScreen} />
          <Stack.Screen name="DetectiveSession" component={DetectiveSessionScreen} />
        </Stack.Group>
        <Stack.Screen name="Adult" component={AdultNavigator} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
