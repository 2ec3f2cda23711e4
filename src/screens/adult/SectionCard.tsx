import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../theme/theme';

interface SectionCardProps {
  title: string;
  /** Grows to the height of the neighbouring column. */
  fillsColumn?: boolean;
  children: ReactNode;
}

export function SectionCard({
  title,
  fillsColumn = false,
  children,
}: SectionCardProps): ReactElement {
  return (
    <Card style={[styles.card, fillsColumn && styles.filled]}>
      <Text role="heading" variant="eyebrow">
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md },
  filled: { flexGrow: 1 },
});
