import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Owl, type OwlPose } from '../../components/ui/Owl';
import { Text } from '../../components/ui/Text';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { colours, spacing } from '../../theme/theme';

interface EmptyStateProps {
  pose?: OwlPose;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Fills the place of missing content and says what to do next. */
export function EmptyState({ pose, title, message, children }: EmptyStateProps): ReactElement {
  const { isShort } = useLayoutClass();
  return (
    <Card style={styles.card}>
      <Owl pose={pose} size={isShort ? 80 : 128} />
      <Text role="heading" variant="prompt" isCentred>
        {title}
      </Text>
      <Text colour={colours.textSecondary} isCentred style={styles.message}>
        {message}
      </Text>
      {children}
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
});
