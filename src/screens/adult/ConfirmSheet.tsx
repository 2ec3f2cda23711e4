import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { DoubleTapGuard } from '../../components/ui/DoubleTapGuard';
import type { IconName } from '../../components/ui/Icon';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { colours, spacing } from '../../theme/theme';
import { useAdultLock } from './gate/adultLock';
import { MAX_TITLE_FONT_SCALE } from './useAdultLayout';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmIcon?: IconName;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something is lost. Cancelling is the primary action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmIcon,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement | null {
  // A modal has its own window and would stay above the gate.
  if (useAdultLock().isLocked) return null;
  return (
    <Sheet label={title} onDismiss={onCancel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text role="heading" variant="prompt" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </Text>
        <Text colour={colours.textSecondary}>{message}</Text>
      </ScrollView>
      <DoubleTapGuard>
        <Button label={confirmLabel} icon={confirmIcon} variant="secondary" onPress={onConfirm} />
      </DoubleTapGuard>
      <Button label={cancelLabel} onPress={onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingVertical: spacing.xs },
});
