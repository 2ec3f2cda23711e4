import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContext } from './hooks/appContext';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorScreen } from './screens/ErrorScreen';
import type { Services } from './services/services';
import { createAppStores } from './stores/appStores';
import { colours } from './theme/theme';

export function App({ services }: { services: Services }): ReactElement {
  const [appContext] = useState(() => ({ services, stores: createAppStores(services) }));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <AppContext value={appContext}>
          <AppContent />
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement | null {
  const { isReady } = useAppLifecycle();
  if (!isReady) return null;
  // The stores live above the boundary, so unsaved answers survive a crash of a screen.
  return (
    <ErrorBoundary FallbackComponent={ErrorScreen}>
      <RootNavigator />
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colours.background },
});
