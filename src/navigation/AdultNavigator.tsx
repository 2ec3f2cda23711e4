import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from '../components/ui/Text';
import { AboutScreen } from '../screens/adult/about/AboutScreen';
import type { AdultStackParams } from '../screens/adult/adultRoutes';
import { AdultGateScreen } from '../screens/adult/gate/AdultGateScreen';
import { AdultLockContext, useAdultLockState } from '../screens/adult/gate/adultLock';
import { AddProfilesScreen } from '../screens/adult/profiles/AddProfilesScreen';
import { ClassOverviewScreen } from '../screens/adult/profiles/ClassOverviewScreen';
import { EditProfileScreen } from '../screens/adult/profiles/EditProfileScreen';
import { ProfileScreen } from '../screens/adult/ProfileScreen';
import { MAX_ADULT_FONT_SCALE } from '../screens/adult/useAdultLayout';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createNativeStackNavigator<AdultStackParams>();

/**
 * The gate is no route, so no navigation can skip it, and leaving the area drops the unlocked
 * state. When it locks again, the screens are hidden but stay mounted and keep their input.
 */
export function AdultNavigator(): ReactElement {
  const lock = useAdultLockState();
  const screenOptions = useStackScreenOptions();
  return (
    <MaxFontScaleContext value={MAX_ADULT_FONT_SCALE}>
      <AdultLockContext value={lock}>
        {lock.isLocked && <AdultGateScreen />}
        {lock.wasUnlocked && (
          // Without `collapsable`, each lock would detach the native stack from its parent.
          <View collapsable={false} style={lock.isLocked ? styles.hidden : styles.visible}>
            <Stack.Navigator screenOptions={screenOptions}>
              <Stack.Screen name="ClassOverview" component={ClassOverviewScreen} />
              <Stack.Screen name="AddProfiles" component={AddProfilesScreen} />
              <Stack.Screen name="EditProfile" component={EditProfileScreen} />
              <Stack.Screen name="Profile" component={ProfileScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
            </Stack.Navigator>
          </View>
        )}
      </AdultLockContext>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
