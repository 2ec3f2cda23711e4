import { AppState, type AppStateStatus } from 'react-native';

/** Calls every AppState listener that is still subscribed. React Native's preset mocks AppState. */
export function emitAppState(appState: AppStateStatus): void {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([eventName, listener], index) => {
    const isRemoved = results[index]?.value.remove.mock.calls.length > 0;
    if (eventName === 'change' && !isRemoved) listener(appState);
  });
}
