import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, radii, spacing } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: 'plain' | 'reward';
}

export function Chip({ label, icon, tone = 'plain' }: ChipProps): ReactElement {
  const isReward = tone === 'reward';
  return (
    <View style={[styles.chip, isReward && styles.reward]}>
      {icon && <Icon name={icon} size={15} colour={isReward ? colours.rewardText : colours.text} />}
      <Text variant="smallLabel" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  reward: { borderColor: colours.rewardBorder, backgroundColor: colours.rewardTint },
  label: { flexShrink: 1 },
});
