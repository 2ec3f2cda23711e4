import type { ReactElement } from 'react';

import type { Rect } from '../../domain/geometry';
import { colours } from '../../theme/theme';
import { Icon } from '../ui/Icon';
import { PressableSurface } from '../ui/PressableSurface';
import { Text } from '../ui/Text';
import { createRectStyle } from './rectStyle';

interface BundleButtonProps {
  rect: Rect;
  isDisabled: boolean;
  onPress: () => void;
}

export function BundleButton({ rect, ...surfaceProps }: BundleButtonProps): ReactElement {
  return (
    <PressableSurface
      aria-label="Bündeln"
      variant="primary"
      style={createRectStyle(rect)}
      {...surfaceProps}
    >
      <Icon name="magnet" size={20} colour={colours.textOnPrimary} />
      <Text variant="smallLabel" colour={colours.textOnPrimary} allowFontScaling={false}>
        Bündeln
      </Text>
    </PressableSurface>
  );
}
