import { AppState } from 'react-native';

import type { Listener, ListenerAvailability, ListenResult } from '../listener';
import { configurePlaybackSession } from './audioSession';
import { recogniseUtterance } from './recogniseUtterance';
import {
  hasOnDeviceGerman,
  loadRecognitionModule,
  type RecognitionModule,
} from './recognitionModule';

async function checkAvailability(recognition: RecognitionModule): Promise<ListenerAvailability> {
  if (!(await hasOnDeviceGerman(recognition))) return 'unavailable';
  const { granted, canAskAgain } = await recognition.getMicrophonePermissionsAsync();
  if (granted) return 'available';
  // Android reports the status 'denied' also for a one-time or unused permission that has expired.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Fails closed: wherever on-device German cannot be proven, the recogniser never starts. */
export function createDeviceListener(): Listener {
  const recognition = loadRecognitionModule();
  let abortController: AbortController | null = null;
  let previousAttempt: Promise<unknown> = Promise.resolve();

  // iOS reveals only by a refused start that dictation is off. That holds until someone has had
  // the chance to change the system settings.
  let wasStartRefused = false;
  AppState.addEventListener('change', (appState) => {
    if (appState === 'background') wasStartRefused = false;
  });

  // Android allows a second request after a refusal; it is not made before the next app start.
  let wasPermissionRefused = false;

  async function getAvailability(): Promise<ListenerAvailability> {
    if (!recognition || wasStartRefused) return 'unavailable';
    const availability = await checkAvailability(recognition).catch(() => 'unavailable' as const);
    return availability === 'undetermined' && wasPermissionRefused ? 'denied' : availability;
  }

  async function runAttempt(signal: AbortSignal): Promise<ListenResult> {
    const availability = await getAvailability();
    if (!recognition || availability === 'unavailable') return { kind: 'unavailable' };
    if (availability === 'denied') return { kind: 'denied' };
    if (availability === 'undetermined' && !signal.aborted) {
      // `requestPermissionsAsync` would also ask for the permission that server recognition needs.
      const { granted } = await recognition.requestMicrophonePermissionsAsync();
      wasPermissionRefused = !granted;
      if (!granted) return { kind: 'denied' };
    }
    if (signal.aborted) return { kind: 'silence' };

    const result = await recogniseUtterance(recognition, signal);
    wasStartRefused = result.kind === 'unavailable';
    // iOS leaves the session in its recording mode, in which playback is faint.
    await configurePlaybackSession();
    return result;
  }

  return {
    getAvailability,
    start() {
      abortController?.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      // Native events name no attempt, so the previous one has to end first.
      const attempt = previousAttempt
        .then(() => runAttempt(signal))
        .catch((): ListenResult => ({ kind: 'unavailable' }));
      previousAttempt = attempt;
      return attempt;
    },
    stop: () => abortController?.abort(),
  };
}
