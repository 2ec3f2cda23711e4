import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../../../components/ui/Icon';
import { PressableSurface } from '../../../components/ui/PressableSurface';
import { colours, radii } from '../../../theme/theme';

interface MicrophoneButtonProps {
  size: number;
  isListening: boolean;
  onPress: () => void;
}

const HALO_SCALE = 1.5;
const PULSE_MS = 700;

export function MicrophoneButton({
  size,
  isListening,
  onPress,
}: MicrophoneButtonProps): ReactElement {
  return (
    <View style={[styles.container, { width: size * HALO_SCALE, height: size * HALO_SCALE }]}>
      {isListening && <PulsingHalo />}
      <PressableSurface
        aria-label={isListening ? 'Zuhören beenden' : 'Zahl sagen'}
        variant="primary"
        style={[styles.button, { width: size, height: size }]}
        onPress={onPress}
      >
        <Icon name="mic" size={size * 0.48} colour={colours.textOnPrimary} />
      </PressableSurface>
    </View>
  );
}

function PulsingHalo(): ReactElement {
  const scale = useSharedValue(0.88);
  useEffect(() => scale.set(withRepeat(withTiming(1, { duration: PULSE_MS }), -1, true)), [scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={[styles.halo, pulseStyle]}>
      <View style={styles.innerHalo} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  button: { borderRadius: radii.pill },
  halo: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.pill,
    backgroundColor: colours.rewardTint,
  },
  innerHalo: {
    flex: 1,
    margin: '8%',
    borderRadius: radii.pill,
    backgroundColor: colours.rewardBorder,
  },
});
