import { createSimulatedListener } from '../../dev/listener/createSimulatedListener';
import { createMicrophoneStore } from './microphoneStore';

describe('microphoneStore', () => {
  it('is listening until the result arrives', async () => {
    const listener = createSimulatedListener();
    const store = createMicrophoneStore(listener);
    const result = store.getState().listen();
    expect(store.getState().isListening).toBe(true);

    listener.finishAttempt({ kind: 'text', text: '47' });

    expect(await result).toEqual({ kind: 'text', text: '47' });
    expect(store.getState().isListening).toBe(false);
  });

  it('resolves a cancelled attempt to null', async () => {
    const store = createMicrophoneStore(createSimulatedListener());
    const result = store.getState().listen();
    store.getState().cancelListening();

    expect(await result).toBeNull();
  });

  it('keeps listening when a replaced attempt ends', async () => {
    const store = createMicrophoneStore(createSimulatedListener());
    const firstResult = store.getState().listen();
    void store.getState().listen();
    await firstResult;

    expect(store.getState().isListening).toBe(true);
  });

  it.each(['denied', 'unavailable'] as const)('remembers the result %s', async (kind) => {
    const store = createMicrophoneStore(createSimulatedListener(kind));
    await store.getState().listen();

    expect(store.getState().availability).toBe(kind);
  });
});
