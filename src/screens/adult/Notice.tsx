import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/ui/Icon';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { Text } from '../../components/ui/Text';
import { colours, radii, spacing } from '../../theme/theme';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: 'attention' | 'plain';
  action?: { label: string; onPress: () => void };
}

export function Notice({ icon, message, tone = 'attention', action }: NoticeProps): ReactElement {
  return (
    <View style={[styles.notice, tone === 'plain' && styles.plain]}>
      <Icon name={icon} size={18} />
      <View style={styles.texts}>
        <Text aria-live="polite" variant="caption">
          {message}
        </Text>
        {action && (
          <PressableSurface
            aria-label={action.label}
            variant="flat"
            style={styles.action}
            onPress={action.onPress}
          >
            <Text variant="label" style={styles.actionLabel}>
              {action.label}
            </Text>
          </PressableSurface>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colours.rewardTint,
  },
  plain: { backgroundColor: colours.inset },
  texts: { flex: 1 },
  action: { alignItems: 'stretch', marginBottom: -spacing.sm },
  actionLabel: { fontSize: 13, textDecorationLine: 'underline' },
});
