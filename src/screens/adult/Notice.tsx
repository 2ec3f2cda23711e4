import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/ui/Icon';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { colours, radii, spacing } from '../../theme/theme';
import { Paragraph } from './Paragraph';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: 'attention' | 'plain';
  /** For the result of an action, which a screen reader would otherwise miss. */
  isAnnounced?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  icon,
  message,
  tone = 'attention',
  isAnnounced = false,
  action,
}: NoticeProps): ReactElement {
  useEffect(() => {
    if (isAnnounced) AccessibilityInfo.announceForAccessibility(message);
  }, [isAnnounced, message]);

  return (
    <View style={[styles.notice, tone === 'plain' && styles.plain]}>
      <Icon name={icon} size={18} />
      <View style={styles.texts}>
        <Paragraph variant="caption">{message}</Paragraph>
        {action && (
          <PressableSurface
            aria-label={action.label}
            variant="flat"
            style={styles.action}
            onPress={action.onPress}
          >
            <Paragraph variant="label" style={styles.actionLabel}>
              {action.label}
            </Paragraph>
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
