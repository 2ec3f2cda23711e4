import { CommonActions, useNavigation } from '@react-navigation/native';

import { useProfileStore } from '../../hooks/useStores';
import type { RootStackParamList } from '../routes';

interface AdultAreaExits {
  openPicker: () => void;
  openHome: (profileId: string) => Promise<void>;
}

/** Both exits replace the root stack, so that no back gesture returns to the unlocked area. */
export function useLeaveAdultArea(): AdultAreaExits {
  const navigation = useNavigation();
  const selectProfile = useProfileStore((state) => state.selectProfile);

  function resetRootStack(routeNames: (keyof RootStackParamList)[]): void {
    const routes = routeNames.map((name) => ({ name }));
    navigation.getParent()?.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
  }

  return {
    openPicker: () => resetRootStack(['ProfilePicker']),
    openHome: async (profileId) => {
      await selectProfile(profileId);
      resetRootStack(['ProfilePicker', 'Home']);
    },
  };
}
