import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { colours, sizes } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { PressableSurface, type SurfaceVariant } from './PressableSurface';

interface IconButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  variant?: SurfaceVariant;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  size = sizes.touchTarget,
  style,
  ...surfaceProps
}: IconButtonProps): ReactElement {
  const colour = variant === 'primary' ? colours.textOnPrimary : colours.text;
  return (
    <PressableSurface
      aria-label={label}
      variant={variant}
      style={[{ width: size, height: size }, style]}
      {...surfaceProps}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} colour={colour} />
    </PressableSurface>
  );
}
