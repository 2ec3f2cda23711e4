import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createSimulatedListener } from '../../../../dev/listener/createSimulatedListener';
import type { ProfileSeed } from '../../../../dev/seedProfiles';
import { openAdultArea, openProfile } from '../../../../test/passAdultGate';
import { advanceTime, pressControl, renderApp } from '../../../../test/renderApp';
import type { KeyValueStore } from '../../../services/keyValueStore';
import type { Services } from '../../../services/services';
import { createProfileStore } from '../../../stores/profileStore';

async function openSettings(seed: Partial<ProfileSeed> = {}, services?: Partial<Services>) {
  const app = await renderApp({ profiles: [{ name: 'Mia', ...seed }], services });
  await openAdultArea();
  await openProfile('Mia');
  await pressControl('Einstellungen', 'radio');
  return app;
}

async function readStoredProfile(keyValueStore: KeyValueStore) {
  await advanceTime();
  const restartedStore = createProfileStore(keyValueStore);
  await restartedStore.getState().loadProfiles();
  return restartedStore.getState().profiles[0];
}

test.each([
  ['1 Mio.', 'radio', { range: 1_000_000 }],
  ['2', 'radio', { helpMode: 2 }],
  [
    'Vorlesen',
    'checkbox',
    { directions: ['hear_write', 'build_word', 'identify_material', 'build_material'] },
  ],
  ['Mischen', 'switch', { mixDirections: false }],
  ['Mikrofon', 'switch', { micEnabled: false }],
] as const)('a tap on "%s" is stored at once', async (label, role, expectedSettings) => {
  const { keyValueStore } = await openSettings();
  await pressControl(label, role);
  expect(await readStoredProfile(keyValueStore)).toMatchObject(expectedSettings);
});

test('the speech rate is stored rounded to a tenth', async () => {
  const { keyValueStore } = await openSettings();
  fireEvent(screen.getByLabelText('Sprechtempo'), 'valueChange', Math.fround(0.7));
  expect(await readStoredProfile(keyValueStore)).toMatchObject({ speechRate: 0.7 });
});

test('the last direction cannot be switched off', async () => {
  await openSettings({ directions: ['build_word'] });
  await pressControl('Zahlwort bauen', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Zahlwort bauen' })).toBeChecked();
});

test('automatic help shows the level of each direction', async () => {
  await openSettings({ helpStates: { build_word: { level: 3, streak: 0 } } });
  const levels = screen.getAllByText(/^Stufe \d$/).map((text) => text.props.children);
  expect(levels).toEqual(['Stufe 1', 'Stufe 1', 'Stufe 3', 'Stufe 1', 'Stufe 1']);
});

test('the sample plays at the rate of the profile', async () => {
  const { speaker } = await openSettings({ speechRate: 0.8 });
  const speak = jest.spyOn(speaker, 'speak');
  await pressControl('Hörprobe abspielen');
  expect(speak).toHaveBeenCalledWith(expect.anything(), 0.8, expect.anything());
});

test.each([
  [true, 'denied', /Zugriff auf das Mikrofon ist gesperrt/],
  [true, 'unavailable', /erkennt Deutsch nicht ohne Internet/],
  [false, 'available', /für dieses Kind ausgeschaltet/],
] as const)(
  'micEnabled %s and a listener that is %s give %s',
  async (micEnabled, availability, hint) => {
    await openSettings({ micEnabled }, { listener: createSimulatedListener(availability) });
    expect(screen.getByText(hint)).toBeOnTheScreen();
  },
);

test('a denied microphone leads to the system settings', async () => {
  await openSettings({}, { listener: createSimulatedListener('denied') });
  await pressControl('Geräteeinstellungen öffnen');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a warning shows when no direction is usable', async () => {
  await openSettings({ directions: ['read_aloud'], micEnabled: false });
  expect(screen.getByText(/bleibt keine Übung übrig/)).toBeOnTheScreen();
});
