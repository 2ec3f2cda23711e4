import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createSimulatedListener } from '../dev/listener/createSimulatedListener';
import { seedProfiles, type ProfileSeed } from '../dev/seedProfiles';
import { App } from '../src/App';
import { DOUBLE_TAP_TIMEOUT_MS } from '../src/components/ui/DoubleTapGuard';
import { createSeededRandom } from '../src/domain/random';
import { createDigitRecognizer } from '../src/handwriting/createDigitRecognizer';
import type { Services } from '../src/services/services';
import { createMemoryStore } from './createMemoryStore';
import { createRecordingSpeaker } from './createRecordingSpeaker';

interface AppOptions {
  profiles?: readonly ProfileSeed[];
  services?: Partial<Services>;
}

/** Advances the fake timers and lets storage, effects and animations settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app on fake timers, with the real recogniser and an in-memory store. */
export async function renderApp({ profiles = [], services: overrides = {} }: AppOptions = {}) {
  // Fake timers are installed once, so that a restart keeps the clock.
  if (!('clock' in setTimeout)) jest.useFakeTimers();
  const services = {
    speaker: createRecordingSpeaker(),
    listener: createSimulatedListener('available'),
    digitRecognizer: createDigitRecognizer(),
    keyValueStore: createMemoryStore(),
    printer: { printHtml: jest.fn(async () => undefined) },
    random: createSeededRandom(1),
    ...overrides,
  };
  const seededProfiles =
    profiles.length > 0 ? await seedProfiles(services.keyValueStore, profiles) : [];
  render(<App services={services} />);
  await advanceTime();
  return { ...services, profiles: seededProfiles };
}

/** Opens Home for one child, by default Mia, who has seen every gesture hint. */
export async function renderHome(
  seed: Partial<ProfileSeed> = {},
  services: Partial<Services> = {},
) {
  const profile: ProfileSeed = {
    name: 'Mia',
    seenGestures: ['write', 'drag', 'long_press'],
    ...seed,
  };
  const app = await renderApp({ profiles: [profile], services });
  await pressControl(profile.name);
  return app;
}

/** Presses a control, then waits until the next step accepts touches. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
}
