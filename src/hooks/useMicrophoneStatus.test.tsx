import { act } from '@testing-library/react-native';

import { createSimulatedListener } from '../../dev/listener/createSimulatedListener';
import { emitAppState } from '../../test/emitAppState';
import { renderMicrophoneHook } from '../../test/renderMicrophoneHook';
import type { ListenerAvailability } from '../services/listener';
import { useMicrophoneStatus, type MicrophoneStatus } from './useMicrophoneStatus';

describe('useMicrophoneStatus', () => {
  it.each<[ListenerAvailability, boolean, MicrophoneStatus]>([
    ['available', true, 'usable'],
    ['undetermined', true, 'usable'],
    ['denied', true, 'denied'],
    ['unavailable', true, 'unavailable'],
    ['available', false, 'switched_off'],
  ])('maps %s with micEnabled %s to %s', async (availability, micEnabled, expected) => {
    const { result } = await renderMicrophoneHook(
      () => useMicrophoneStatus({ micEnabled }),
      createSimulatedListener(availability),
    );

    expect(result.current).toBe(expected);
  });

  it('checks again when the app returns to the foreground', async () => {
    const listener = createSimulatedListener('denied');
    const { result } = await renderMicrophoneHook(
      () => useMicrophoneStatus({ micEnabled: true }),
      listener,
    );

    listener.store.setState({ availability: 'available' });
    await act(async () => emitAppState('active'));

    expect(result.current).toBe('usable');
  });
});
