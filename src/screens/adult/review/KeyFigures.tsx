import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { listKeyFigures } from '../../../domain/review/keyFigures';
import type { Review } from '../../../domain/review/review';
import { radii, spacing } from '../../../theme/theme';
import { Caption } from '../Caption';
import { useAdultLayout } from '../useAdultLayout';

export function KeyFigures({ review }: { review: Review }): ReactElement {
  const { hasTwoColumns, isTextLarge } = useAdultLayout();
  return (
    <View style={[styles.figures, !isTextLarge && styles.row]}>
      {listKeyFigures(review).map(({ value, label, detail }) => (
        <Card key={label} accessible style={[styles.card, !isTextLarge && styles.column]}>
          <Text variant={hasTwoColumns ? 'title' : 'prompt'}>{value}</Text>
          <Text variant={hasTwoColumns ? 'label' : 'smallLabel'}>{label}</Text>
          <Caption style={!hasTwoColumns && styles.smallDetail}>{detail}</Caption>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  card: { alignItems: 'center', gap: 0, paddingHorizontal: spacing.xs, borderRadius: radii.tile },
  column: { flex: 1 },
  smallDetail: { fontSize: 11, lineHeight: 16 },
});
