import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '../../../components/ui/Text';
import {
  CELL_STATES,
  MISS_STATES,
  type CellState,
  type HundredChartCell,
} from '../../../domain/review/missedNumbers';
import { CELL_STATE_LABELS, REVIEW_TEXTS } from '../../../domain/review/reviewTexts';
import { spacing } from '../../../theme/theme';
import { Caption } from '../Caption';
import { CELL_COLOURS } from '../cellColours';
import { SectionCard } from '../SectionCard';

const ROW_LENGTH = 10;

function getCellStyle(state: CellState): ViewStyle {
  return { backgroundColor: CELL_COLOURS[state].fill, borderColor: CELL_COLOURS[state].border };
}

/** One label for the whole chart, so that a screen reader does not stop at a hundred cells. */
function describeChart(cells: readonly HundredChartCell[]): string {
  const descriptions = MISS_STATES.flatMap((state) => {
    const numbers = cells.filter((cell) => cell.state === state).map((cell) => cell.number);
    return numbers.length > 0 ? [`${CELL_STATE_LABELS[state]}: ${numbers.join(', ')}`] : [];
  });
  return descriptions.reverse().join('. ') || 'Keine Zahl bis 100 verfehlt';
}

export function HundredChartCard({ cells }: { cells: readonly HundredChartCell[] }): ReactElement {
  const rows = Array.from({ length: cells.length / ROW_LENGTH }, (_, rowIndex) =>
    cells.slice(rowIndex * ROW_LENGTH, (rowIndex + 1) * ROW_LENGTH),
  );
  return (
    <SectionCard title={REVIEW_TEXTS.hundredChart}>
      <View accessible role="img" aria-label={describeChart(cells)} style={styles.chart}>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map(({ number, state }) => (
              <View key={number} style={[styles.cell, getCellStyle(state)]}>
                <Text
                  allowFontScaling={false}
                  variant={state === 'not_practised' ? 'caption' : 'smallLabel'}
                  colour={CELL_COLOURS[state].text}
                  style={styles.number}
                >
                  {number}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {CELL_STATES.map((state) => (
          <View key={state} style={styles.legendEntry}>
            <View style={[styles.swatch, getCellStyle(state)]} />
            <Caption style={styles.legendLabel}>{CELL_STATE_LABELS[state]}</Caption>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const CELL_GAP = 2;

const styles = StyleSheet.create({
  chart: { gap: CELL_GAP },
  row: { flexDirection: 'row', gap: CELL_GAP },
  cell: {
    flex: 1,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
  },
  number: { fontSize: 11, letterSpacing: -0.3 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendLabel: { flexShrink: 1 },
  swatch: { width: 14, height: 14, borderRadius: 4, borderWidth: 1 },
});
