import { screen } from '@testing-library/react-native';

import { createSimulatedListener } from '../../dev/listener/createSimulatedListener';
import { openProfile, passAdultGate } from '../passAdultGate';
import { solveDictations, startPractice } from '../playPractice';
import { pressControl, renderHome } from '../renderApp';

function renderWithDeniedMicrophone() {
  return renderHome(
    { directions: ['hear_write', 'read_aloud'], mixDirections: true },
    { listener: createSimulatedListener('denied') },
  );
}

describe('acceptance check 9: Microphone denied', () => {
  it('leaves read_aloud out of a mixed session', async () => {
    const { speaker } = await renderWithDeniedMicrophone();
    await startPractice();

    await solveDictations(speaker, 10);

    expect(screen.getByLabelText('10 von 10 richtig')).toBeOnTheScreen();
    expect(speaker.playbacks.join()).not.toContain('Sag die Zahl laut.');
  });

  it('shows a hint in Settings', async () => {
    await renderWithDeniedMicrophone();

    await pressControl('Erwachsene', 'tab');
    await passAdultGate();
    await openProfile('Mia');
    await pressControl('Einstellungen', 'radio');

    expect(screen.getByText(/Zugriff auf das Mikrofon ist gesperrt/)).toBeOnTheScreen();
  });
});
