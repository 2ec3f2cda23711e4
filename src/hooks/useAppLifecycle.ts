import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { FONT_SOURCES } from '../theme/fontSources';
import { useServices } from './useServices';
import { useProfileStore } from './useStores';

/** Loads fonts and profiles behind the splash screen, and tidies up in the background. */
export function useAppLifecycle(): { isReady: boolean } {
  const { speaker } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const areProfilesLoaded = useProfileStore((state) => state.isLoaded);
  const loadProfiles = useProfileStore((state) => state.loadProfiles);
  const retryPendingWrites = useProfileStore((state) => state.retryPendingWrites);
  const isReady = areProfilesLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => void loadProfiles(), [loadProfiles]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') return;
      speaker.stop();
      void retryPendingWrites();
    });
    return () => subscription.remove();
  }, [retryPendingWrites, speaker]);

  return { isReady };
}
