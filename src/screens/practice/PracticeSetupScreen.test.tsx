import { screen } from '@testing-library/react-native';

import { createSimulatedListener } from '../../../dev/listener/createSimulatedListener';
import { pressControl, renderHome } from '../../../test/renderApp';

const START = 'Los geht’s';

async function renderSetup(...parameters: Parameters<typeof renderHome>) {
  const app = await renderHome(...parameters);
  await pressControl('Üben', 'tab');
  return app;
}

describe('PracticeSetupScreen', () => {
  it('speaks its instruction', async () => {
    const { speaker } = await renderSetup();

    expect(speaker.playbacks.at(-1)).toMatch(/^Was übst du\?/);
  });

  it('offers only the directions of the profile', async () => {
    await renderSetup({ directions: ['hear_write', 'build_word'] });

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  it('offers no range above that of the profile', async () => {
    await renderSetup({ range: 100 });

    expect(screen.getAllByRole('radio', { name: /^bis/ })).toHaveLength(2);
  });

  it('starts a session in the direction that is left', async () => {
    await renderSetup({ directions: ['hear_write', 'build_word'], mixDirections: false });

    await pressControl('Hören und schreiben', 'checkbox');
    await pressControl(START);

    expect(screen.getByText('Zahlwort bauen')).toBeOnTheScreen();
  });

  it('returns to the settings of the profile after a session', async () => {
    await renderSetup({ range: 100, directions: ['build_word'] });

    await pressControl('bis 20', 'radio');
    await pressControl(START);
    await pressControl('Runde beenden');

    expect(screen.getByRole('radio', { name: 'bis 100' })).toBeChecked();
  });

  it('disables "Vorlesen" with its reason when the microphone is denied', async () => {
    await renderSetup({}, { listener: createSimulatedListener('denied') });

    expect(screen.getByRole('checkbox', { name: 'Vorlesen' })).toBeDisabled();
    expect(screen.getByText('Mikrofon ist gesperrt')).toBeOnTheScreen();
  });

  it('cannot start without a selected direction, and says so', async () => {
    const { speaker } = await renderSetup({ directions: ['build_word'] });

    await pressControl('Zahlwort bauen', 'checkbox');

    expect(screen.getByRole('button', { name: START })).toBeDisabled();
    expect(speaker.playbacks.at(-1)).toBe('Wähle eine Übung aus.');
  });

  it('cannot start without a usable direction, and says why', async () => {
    await renderSetup({ directions: ['read_aloud'], micEnabled: false });

    expect(screen.getByRole('button', { name: START })).toBeDisabled();
    expect(screen.getByText(/^Vorlesen geht gerade nicht/)).toBeOnTheScreen();
  });
});
