import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colours, radii, shadows, spacing } from '../../theme/theme';

interface CardProps extends ViewProps {
  tone?: 'plain' | 'reward';
}

export function Card({ tone = 'plain', style, ...viewProps }: CardProps): ReactElement {
  return <View style={[styles.card, tone === 'reward' && styles.reward, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
    boxShadow: shadows.card,
  },
  reward: { borderColor: colours.rewardBorder, backgroundColor: colours.rewardTint },
});
