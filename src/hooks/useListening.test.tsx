import { useIsFocused } from '@react-navigation/native';
import { act } from '@testing-library/react-native';

import { createSimulatedListener } from '../../dev/listener/createSimulatedListener';
import { emitAppState } from '../../test/emitAppState';
import { renderMicrophoneHook } from '../../test/renderMicrophoneHook';
import { createNumberSpeech } from '../domain/speech/speechSegment';
import type { ListenerAvailability } from '../services/listener';
import { useListening } from './useListening';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

async function startListening(availability: ListenerAvailability = 'available') {
  const listener = createSimulatedListener(availability);
  const hook = await renderMicrophoneHook(useListening, listener);
  await act(() => hook.stores.microphoneStore.getState().refreshAvailability());
  act(() => void hook.result.current.listen());
  return { ...hook, isMicrophoneOn: () => listener.store.getState().resolveAttempt !== null };
}

beforeEach(() => jest.mocked(useIsFocused).mockReturnValue(true));

describe('useListening', () => {
  it('stops the speaker before it listens', async () => {
    const { result, services } = await renderMicrophoneHook(
      useListening,
      createSimulatedListener(),
    );
    const outcome = services.speaker.speak(createNumberSpeech(47, 'whole'), 1, jest.fn());

    act(() => void result.current.listen());

    expect(await outcome).toBe('stopped');
  });

  it('stops the microphone on unmount', async () => {
    const { unmount, isMicrophoneOn } = await startListening();
    unmount();

    expect(isMicrophoneOn()).toBe(false);
  });

  it('stops the microphone when the screen loses the focus', async () => {
    const { rerender, isMicrophoneOn } = await startListening();
    jest.mocked(useIsFocused).mockReturnValue(false);
    rerender(undefined);

    expect(isMicrophoneOn()).toBe(false);
  });

  it('stops the microphone in the background', async () => {
    const { isMicrophoneOn } = await startListening();
    act(() => emitAppState('background'));

    expect(isMicrophoneOn()).toBe(false);
  });

  it("goes on behind Android's permission dialog", async () => {
    const { isMicrophoneOn } = await startListening('undetermined');
    act(() => emitAppState('background'));

    expect(isMicrophoneOn()).toBe(true);
  });
});
