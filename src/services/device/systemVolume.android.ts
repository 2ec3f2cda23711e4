import { AppState } from 'react-native';
import { addVolumeListener, getVolume } from 'react-native-volume-manager';

export function watchSystemVolume(onVolume: (volume: number) => void): void {
  async function reportVolume(): Promise<void> {
    const { volume } = await getVolume();
    onVolume(volume);
  }

  void reportVolume();
  addVolumeListener(({ type, volume }) => {
    if (type === 'music') onVolume(volume);
  });
  // The library reports no change that happens in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void reportVolume();
  });
}
