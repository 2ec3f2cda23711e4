import { addVolumeListener, getVolume } from 'react-native-volume-manager';

import { emitAppState } from '../../../test/emitAppState';
import { watchSystemVolume } from './systemVolume.android';

jest.mock('react-native-volume-manager', () => ({
  addVolumeListener: jest.fn(),
  getVolume: jest.fn(),
}));

const onVolume = jest.fn();

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.mocked(getVolume).mockResolvedValue({ volume: 0.5 });
  watchSystemVolume(onVolume);
  await jest.runAllTimersAsync();
});

describe('watchSystemVolume', () => {
  it('reports the volume at the start', () => {
    expect(onVolume.mock.calls).toEqual([[0.5]]);
  });

  it('follows the media volume, not the ring volume', () => {
    const emitVolume = jest.mocked(addVolumeListener).mock.lastCall?.[0];
    emitVolume?.({ type: 'music', volume: 0.2 });
    emitVolume?.({ type: 'ring', volume: 0 });

    expect(onVolume).toHaveBeenLastCalledWith(0.2);
  });

  it('reads the volume again in the foreground', async () => {
    jest.mocked(getVolume).mockResolvedValue({ volume: 0 });
    emitAppState('active');
    await jest.runAllTimersAsync();

    expect(onVolume).toHaveBeenLastCalledWith(0);
  });
});
