import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Owl, type OwlPose } from '../../components/ui/Owl';
import { Text } from '../../components/ui/Text';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { colours, spacing } from '../../theme/theme';
import { MAX_TITLE_FONT_SCALE } from './useAdultLayout';

interface EmptyStateProps {
  pose?: OwlPose;
  title: string;
  message: string;
  /** A button for the next step. */
  children?: ReactElement;
}

/** Fills the place of missing content and says what to do next. */
export function EmptyState({ pose, title, message, children }: EmptyStateProps): ReactElement {
  const { isShort } = useLayoutClass();
  return (
    <Card style={styles.card}>
      <Owl pose={pose} size={isShort ? 80 : 128} />
      <Text role="heading" variant="prompt" isCentred maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {title}
      </Text>
      <Text colour={colours.textSecondary} isCentred style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.action}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  message: { maxWidth: 420 },
  action: { width: '100%', maxWidth: 360 },
});
