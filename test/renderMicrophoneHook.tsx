import { act, renderHook } from '@testing-library/react-native';

import { createScriptedRecognizer } from '../dev/createScriptedRecognizer';
import { createSeededRandom } from '../src/domain/random';
import { AppContext } from '../src/hooks/appContext';
import { createTimerSpeaker } from '../src/services/createTimerSpeaker';
import type { Listener } from '../src/services/listener';
import type { Services } from '../src/services/services';
import { createAppStores } from '../src/stores/appStores';
import { createMemoryStore } from './createMemoryStore';

/** Renders a hook with the app's stores around `listener`, and lets its effects settle. */
export async function renderMicrophoneHook<Result>(useHook: () => Result, listener: Listener) {
  const services: Services = {
    listener,
    speaker: createTimerSpeaker(),
    digitRecognizer: createScriptedRecognizer([]),
    keyValueStore: createMemoryStore(),
    printer: { printHtml: jest.fn() },
    random: createSeededRandom(1),
  };
  const context = { services, stores: createAppStores(services) };
  const hook = renderHook(useHook, {
    wrapper: ({ children }) => <AppContext value={context}>{children}</AppContext>,
  });
  await act(async () => undefined);
  return { ...hook, ...context };
}
