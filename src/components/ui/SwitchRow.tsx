import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colours, radii, shadows, spacing } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  icon?: IconName;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** The whole row is the touch target, since a system switch is smaller than 48 points. */
export function SwitchRow({
  label,
  icon,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <PressableSurface
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      variant="flat"
      isDisabled={isDisabled}
      style={styles.row}
      onPress={() => onChange(!isOn)}
    >
      {icon && <Icon name={icon} />}
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  label: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colours.secondaryEdge,
  },
  trackOn: { backgroundColor: colours.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colours.card,
    boxShadow: shadows.raised,
  },
});
