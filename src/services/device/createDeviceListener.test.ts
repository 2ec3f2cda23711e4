import { requireOptionalNativeModule } from 'expo';
import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { emitAppState } from '../../../test/emitAppState';
import { RecognitionDouble } from '../../../test/RecognitionDouble';
import type { Listener, ListenResult } from '../listener';
import { createDeviceListener } from './createDeviceListener';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));

let recognition: RecognitionDouble;

function setPlatform(os: typeof Platform.OS, version: number): void {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

/** Starts an attempt, lets the recogniser emit its events, and runs the attempt to its end. */
async function runAttempt(listener: Listener, emitEvents?: () => void): Promise<ListenResult> {
  const result = listener.start();
  await jest.advanceTimersByTimeAsync(1);
  emitEvents?.();
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(setAudioModeAsync).mockClear();
  recognition = new RecognitionDouble();
  jest.mocked(requireOptionalNativeModule).mockReturnValue(recognition);
  setPlatform('ios', 18);
});

describe('on-device German', () => {
  it.each<[typeof Platform.OS, number]>([
    ['ios', 18],
    ['android', 33],
  ])('is used on %s %d', async (os, version) => {
    setPlatform(os, version);

    const result = await runAttempt(createDeviceListener(), () =>
      recognition.emitResult('47', 'final'),
    );

    expect(result).toEqual({ kind: 'text', text: '47' });
  });

  it.each<[string, () => void]>([
    [
      'without the native module',
      () => jest.mocked(requireOptionalNativeModule).mockReturnValue(null),
    ],
    ['on iOS without the patch', () => (recognition.supportsOnDeviceLocale = undefined)],
    ['on iOS without German', () => (recognition.supportsOnDeviceLocale = () => false)],
    ['on Android 12', () => setPlatform('android', 32)],
    [
      'on Android without an on-device recogniser',
      () => {
        setPlatform('android', 33);
        recognition.supportsOnDeviceRecognition = () => false;
      },
    ],
    [
      'on Android where German is supported but not installed',
      () => {
        setPlatform('android', 33);
        recognition.getSupportedLocales.mockResolvedValue({
          locales: ['de-DE'],
          installedLocales: ['en-US'],
        });
      },
    ],
    [
      'on Android when the check throws',
      () => {
        setPlatform('android', 33);
        recognition.getSupportedLocales.mockRejectedValue(new Error('error_14'));
      },
    ],
    ['on any other platform', () => setPlatform('web', 0)],
  ])('fails closed %s', async (_, arrangeDevice) => {
    arrangeDevice();
    const listener = createDeviceListener();

    expect(await listener.getAvailability()).toBe('unavailable');
    expect(await runAttempt(listener)).toEqual({ kind: 'unavailable' });
    expect(recognition.start).not.toHaveBeenCalled();
  });

  it('is checked again before every start', async () => {
    const listener = createDeviceListener();
    await runAttempt(listener);
    recognition.supportsOnDeviceLocale = () => false;

    expect(await runAttempt(listener)).toEqual({ kind: 'unavailable' });
  });

  it('stays unavailable after a refused start until the app has been in the background', async () => {
    const listener = createDeviceListener();
    await runAttempt(listener, () => recognition.emitErrorAndEnd('service-not-allowed'));
    expect(await listener.getAvailability()).toBe('unavailable');

    emitAppState('background');

    expect(await listener.getAvailability()).toBe('available');
  });
});

describe('microphone permission', () => {
  beforeEach(() => {
    recognition.permissionStatus = 'undetermined';
  });

  it('is not requested by the availability check', async () => {
    expect(await createDeviceListener().getAvailability()).toBe('undetermined');
    expect(recognition.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
  });

  it('is requested by the first attempt only', async () => {
    const listener = createDeviceListener();
    await runAttempt(listener);
    await runAttempt(listener);

    expect(recognition.requestMicrophonePermissionsAsync).toHaveBeenCalledTimes(1);
    expect(recognition.start).toHaveBeenCalledTimes(2);
  });

  it('keeps the recogniser off when it is denied', async () => {
    recognition.permissionAnswer = 'denied';
    const listener = createDeviceListener();

    expect(await runAttempt(listener)).toEqual({ kind: 'denied' });
    expect(await listener.getAvailability()).toBe('denied');
    expect(recognition.start).not.toHaveBeenCalled();
  });

  it('is requested again after a one-time permission has expired', async () => {
    recognition.permissionStatus = 'requestable';

    await runAttempt(createDeviceListener());

    expect(recognition.start).toHaveBeenCalledTimes(1);
  });

  it('stays denied after a refusal although Android allows another request', async () => {
    recognition.permissionAnswer = 'requestable';
    const listener = createDeviceListener();

    await runAttempt(listener);

    expect(await listener.getAvailability()).toBe('denied');
  });

  it('is available once a refused permission is granted in the system settings', async () => {
    recognition.permissionAnswer = 'requestable';
    const listener = createDeviceListener();
    await runAttempt(listener);

    recognition.permissionStatus = 'granted';

    expect(await listener.getAvailability()).toBe('available');
  });

  it('starts nothing when the attempt was stopped during the request', async () => {
    const listener = createDeviceListener();
    recognition.requestMicrophonePermissionsAsync.mockImplementation(async () => {
      listener.stop();
      return { status: 'granted', granted: true, canAskAgain: true };
    });

    expect(await runAttempt(listener)).toEqual({ kind: 'silence' });
    expect(recognition.start).not.toHaveBeenCalled();
  });
});

describe('attempts', () => {
  it('restore the playback session', async () => {
    await runAttempt(createDeviceListener());

    expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
  });

  it('are not ended by the events of an aborted one', async () => {
    const listener = createDeviceListener();
    const firstResult = listener.start();
    await jest.advanceTimersByTimeAsync(1);

    const secondResult = await runAttempt(listener, () => recognition.emitResult('47', 'final'));

    expect([await firstResult, secondResult]).toEqual([
      { kind: 'silence' },
      { kind: 'text', text: '47' },
    ]);
  });
});
