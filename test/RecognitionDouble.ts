/** 'requestable': Android's status after a first refusal or an expired one-time permission. */
type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'requestable';

function createPermission(status: PermissionStatus) {
  return {
    status: status === 'requestable' ? 'denied' : status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
  };
}

/** expo-speech-recognition's native module on a device that has German and the Swift patch. */
export class RecognitionDouble {
  permissionStatus: PermissionStatus = 'granted';
  permissionAnswer: PermissionStatus = 'granted';
  readonly subscriptions = new Set<{ eventName: string; listener: (event: unknown) => void }>();

  supportsOnDeviceLocale?: (locale: string) => boolean = (locale) => locale === 'de-DE';
  supportsOnDeviceRecognition = (): boolean => true;
  getSupportedLocales = jest.fn(async () => ({ locales: ['de-DE'], installedLocales: ['de-DE'] }));
  getMicrophonePermissionsAsync = jest.fn(async () => createPermission(this.permissionStatus));
  requestMicrophonePermissionsAsync = jest.fn(async () => {
    this.permissionStatus = this.permissionAnswer;
    return createPermission(this.permissionStatus);
  });

  start = jest.fn(() => this.emitLater('start'));
  stop = jest.fn(() => this.emitLater('end'));
  abort = jest.fn(() => {
    this.emitLater('error', { error: 'aborted' });
    this.emitLater('end');
  });

  addListener(eventName: string, listener: (event: unknown) => void): { remove: () => void } {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  emit(eventName: string, event?: object): void {
    for (const subscription of this.subscriptions) {
      if (subscription.eventName === eventName) subscription.listener(event);
    }
  }

  emitResult(transcript: string, kind: 'interim' | 'final'): void {
    const results = transcript === '' ? [] : [{ transcript }];
    this.emit('result', { results, isFinal: kind === 'final' });
  }

  emitErrorAndEnd(error: string): void {
    this.emit('error', { error });
    this.emit('end');
  }

  private emitLater(eventName: string, event?: object): void {
    setTimeout(() => this.emit(eventName, event), 0);
  }
}
