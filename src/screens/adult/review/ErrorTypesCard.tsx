import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import type { RatioSection } from '../../../domain/review/ratioSections';
import { useElementSize } from '../../../hooks/useElementSize';
import { colours, radii, spacing } from '../../../theme/theme';
import { Caption } from '../Caption';
import { SectionCard } from '../SectionCard';
import { useAdultLayout } from '../useAdultLayout';
import { ErrorRing } from './ErrorRing';

/** In the order of WRONG_ANSWER_TYPES. Green, blue and red are reserved for place values. */
const SEGMENT_COLOURS = [colours.primary, colours.reward, colours.rewardText, colours.outline];
const LEGEND_WIDTH = 166;
const MIN_RING_SIZE = 84;
const MAX_RING_SIZE = 176;

export function ErrorTypesCard({ section }: { section: RatioSection }): ReactElement {
  const { isTextLarge } = useAdultLayout();
  const { width, onLayout } = useElementSize();
  const rows = section.rows.map((row, index) => ({
    ...row,
    count: row.ratio.count,
    colour: SEGMENT_COLOURS[index] ?? colours.outline,
  }));
  const ringSize = Math.min(MAX_RING_SIZE, Math.max(MIN_RING_SIZE, 0.8 * (width - LEGEND_WIDTH)));
  return (
    <SectionCard title={section.title} fillsColumn>
      <View style={[styles.chart, !isTextLarge && styles.row]} onLayout={onLayout}>
        <ErrorRing segments={rows} size={isTextLarge ? MAX_RING_SIZE : ringSize} />
        <View style={styles.legend}>
          {rows.map(({ label, value, count, colour }) => (
            <View key={label} accessible style={styles.entry}>
              <View style={[styles.swatch, { backgroundColor: colour }]} />
              <View style={styles.texts}>
                <Text variant="label" colour={count > 0 ? colours.text : colours.textSecondary}>
                  {label}
                </Text>
                <Caption style={styles.value}>{value}</Caption>
              </View>
            </View>
          ))}
        </View>
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: spacing.md },
  row: { flexDirection: 'row' },
  legend: { flexShrink: 1, maxWidth: '100%', gap: spacing.xs },
  entry: { flexDirection: 'row', gap: spacing.sm },
  swatch: { width: 6, marginVertical: 3, borderRadius: radii.pill },
  texts: { flexShrink: 1 },
  value: { fontSize: 12, lineHeight: 15 },
});
