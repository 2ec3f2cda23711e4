import { createContext, use, useEffect, useRef, useState } from 'react';
import { AppState, Keyboard, Platform } from 'react-native';

interface AdultLock {
  isLocked: boolean;
  /** Whether the gate was passed at least once since the area was opened. */
  wasUnlocked: boolean;
  unlock: () => void;
  /** Call just before printing: Android shows its dialog by sending the app to the background. */
  expectPrintDialog: () => void;
}

const PRINT_DIALOG_OPEN_TIMEOUT_MS = 10_000;
/** After a longer absence the device may have changed hands. */
const PRINT_DIALOG_RETURN_TIMEOUT_MS = 120_000;

export const AdultLockContext = createContext<AdultLock | null>(null);

export function useAdultLock(): AdultLock {
  const lock = use(AdultLockContext);
  if (!lock) throw new Error('useAdultLock requires AdultLockContext');
  return lock;
}

/** Starts locked, and locks again when the app goes to the background. */
export function useAdultLockState(): AdultLock {
  const [isLocked, setIsLocked] = useState(true);
  const [wasUnlocked, setWasUnlocked] = useState(false);
  const printRequestedAtMs = useRef<number | null>(null);

  useEffect(() => {
    function lockArea(): void {
      printRequestedAtMs.current = null;
      Keyboard.dismiss();
      setIsLocked(true);
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      const requestedAtMs = printRequestedAtMs.current;
      const elapsedMs = requestedAtMs === null ? Infinity : Math.abs(Date.now() - requestedAtMs);
      if (appState === 'background' && elapsedMs > PRINT_DIALOG_OPEN_TIMEOUT_MS) lockArea();
      if (appState === 'active' && requestedAtMs !== null) {
        printRequestedAtMs.current = null;
        if (elapsedMs > PRINT_DIALOG_RETURN_TIMEOUT_MS) lockArea();
      }
    });
    return () => subscription.remove();
  }, []);

  return {
    isLocked,
    wasUnlocked,
    unlock: () => {
      setIsLocked(false);
      setWasUnlocked(true);
    },
    expectPrintDialog: () => {
      if (Platform.OS === 'android') printRequestedAtMs.current = Date.now();
    },
  };
}
