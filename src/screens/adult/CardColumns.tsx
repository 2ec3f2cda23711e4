import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/theme';
import { useAdultLayout } from './useAdultLayout';

interface CardColumnsProps {
  left: ReactNode;
  right: ReactNode;
}

/** Two columns of cards on a tablet; on a phone, `right` follows `left`. */
export function CardColumns({ left, right }: CardColumnsProps): ReactElement {
  const { hasTwoColumns } = useAdultLayout();
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <View style={[styles.stack, hasTwoColumns && styles.row]}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
