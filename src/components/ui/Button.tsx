import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useLayoutClass } from '../../hooks/useLayoutClass';
import { colours, spacing } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { PressableSurface, type SurfaceVariant } from './PressableSurface';
import { Text } from './Text';

interface ButtonProps {
  label: string;
  icon?: IconName;
  variant?: SurfaceVariant;
  /** 'large' is for the actions at the foot of a screen. */
  size?: 'large' | 'medium';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  style,
  ...surfaceProps
}: ButtonProps): ReactElement {
  const { isShort } = useLayoutClass();
  const isLarge = size === 'large';
  const colour = variant === 'primary' ? colours.textOnPrimary : colours.text;
  return (
    <PressableSurface
      aria-label={label}
      variant={variant}
      style={[styles.button, isLarge && !isShort && styles.tall, style]}
      {...surfaceProps}
    >
      {icon && <Icon name={icon} size={isLarge ? 22 : 20} colour={colour} />}
      <Text variant={isLarge ? 'heading' : 'label'} colour={colour} isCentred style={styles.label}>
        {label}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  tall: { minHeight: 60 },
  label: { flexShrink: 1 },
});
