import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colours, radii, sizes } from '../../theme/theme';
import { playTapHaptic } from './haptics';

/** 'flat' has no surface of its own, for rows and text inside a card. */
export type SurfaceVariant = 'primary' | 'secondary' | 'flat';

interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'children'> {
  'aria-label': string;
  variant?: SurfaceVariant;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const EDGE_HEIGHT = 3;

/** The base of every control: it presses down onto its lower edge, with a light haptic. */
export function PressableSurface({
  variant = 'secondary',
  isDisabled = false,
  style,
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLanguage="de-DE"
      disabled={isDisabled}
      onPressIn={playTapHaptic}
      style={({ pressed }) => [
        styles.surface,
        styles[variant],
        style,
        pressed && (variant === 'flat' ? styles.flatPressed : styles.pressed),
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  surface: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  primary: {
    backgroundColor: colours.primary,
    boxShadow: `0 ${EDGE_HEIGHT}px 0 ${colours.primaryEdge}`,
  },
  secondary: {
    backgroundColor: colours.card,
    borderWidth: 1,
    borderColor: colours.border,
    boxShadow: `0 ${EDGE_HEIGHT}px 0 ${colours.secondaryEdge}`,
  },
  flat: {},
  pressed: { transform: [{ translateY: EDGE_HEIGHT }], boxShadow: [] },
  flatPressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
