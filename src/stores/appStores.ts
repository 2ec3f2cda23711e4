import type { Services } from '../services/services';
import { createAdultGateStore, type AdultGateStore } from './adultGateStore';
import { createMicrophoneStore, type MicrophoneStore } from './microphoneStore';
import { createProfileStore, type ProfileStore } from './profileStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSpeechStore, type SpeechStore } from './speechStore';

export interface AppStores {
  profileStore: ProfileStore;
  sessionStore: SessionStore;
  speechStore: SpeechStore;
  microphoneStore: MicrophoneStore;
  adultGateStore: AdultGateStore;
}

export function createAppStores({ keyValueStore, listener, random, speaker }: Services): AppStores {
  const profileStore = createProfileStore(keyValueStore);
  return {
    profileStore,
    sessionStore: createSessionStore({ profileStore, random }),
    speechStore: createSpeechStore(speaker),
    microphoneStore: createMicrophoneStore(listener),
    adultGateStore: createAdultGateStore(),
  };
}
