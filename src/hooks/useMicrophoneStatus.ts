import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { ProfileSettings } from '../domain/profiles/profile';
import { useStores } from './useStores';

export type MicrophoneStatus = 'usable' | 'switched_off' | 'denied' | 'unavailable';

export function useMicrophoneStatus(
  profile: Pick<ProfileSettings, 'micEnabled'>,
): MicrophoneStatus {
  const { microphoneStore } = useStores();
  const availability = useStore(microphoneStore, (state) => state.availability);

  useEffect(() => {
    const { refreshAvailability } = microphoneStore.getState();
    void refreshAvailability();
    // An adult may have changed the permission or installed German in the system settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshAvailability();
    });
    return () => subscription.remove();
  }, [microphoneStore]);

  if (!profile.micEnabled) return 'switched_off';
  return availability === 'denied' || availability === 'unavailable' ? availability : 'usable';
}
