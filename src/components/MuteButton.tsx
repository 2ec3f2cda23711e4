import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAudibility } from '../hooks/useAudibility';
import { useServices } from '../hooks/useServices';
import { colours } from '../theme/theme';
import { IconButton } from './ui/IconButton';

export function MuteButton(): ReactElement {
  const { speaker } = useServices();
  const audibility = useAudibility();
  const isMuted = audibility === 'muted';
  return (
    <IconButton
      icon={audibility === 'audible' ? 'volume-high-outline' : 'volume-mute'}
      label={isMuted ? 'Ton einschalten' : 'Ton ausschalten'}
      style={isMuted && styles.muted}
      onPress={() => speaker.setMuted(!isMuted)}
    />
  );
}

const styles = StyleSheet.create({
  muted: { borderColor: colours.reward, backgroundColor: colours.rewardTint },
});
