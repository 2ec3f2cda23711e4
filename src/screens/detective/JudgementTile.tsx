import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../components/ui/Icon';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { Text } from '../../components/ui/Text';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { colours, radii, spacing } from '../../theme/theme';

interface JudgementTileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function JudgementTile({ label, icon, onPress }: JudgementTileProps): ReactElement {
  const { isShort, isTablet } = useLayoutClass();
  const regularIconSize = isTablet ? 60 : 46;
  return (
    <PressableSurface
      aria-label={label}
      style={[styles.tile, { paddingVertical: isShort ? spacing.sm : spacing.lg }]}
      onPress={onPress}
    >
      <Icon name={icon} size={isShort ? 38 : regularIconSize} colour={colours.primary} />
      <Text variant={isShort ? 'heading' : 'prompt'}>{label}</Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radii.tile },
});
