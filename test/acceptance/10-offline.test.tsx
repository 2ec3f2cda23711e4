import { screen } from '@testing-library/react-native';

import { openProfile, passAdultGate } from '../passAdultGate';
import { renderTask, solveDictations } from '../playPractice';
import { pressControl } from '../renderApp';

// e2e/offline.spec.ts repeats this check in a browser, with all five directions and real audio.
describe('acceptance check 10: Offline', () => {
  it('runs a full session and updates the Review without a request', async () => {
    const sendRequest = jest.fn(() => {
      throw new Error('network is unavailable');
    });
    Object.assign(globalThis, {
      fetch: sendRequest,
      XMLHttpRequest: sendRequest,
      WebSocket: sendRequest,
    });
    const { speaker } = await renderTask('hear_write', 47);

    await solveDictations(speaker, 10);
    await pressControl('Fertig');
    await pressControl('Erwachsene', 'tab');
    await passAdultGate();
    await openProfile('Mia');

    expect(screen.getByText('10 von 10')).toBeOnTheScreen();
    expect(sendRequest).not.toHaveBeenCalled();
  });
});
