import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { getShare } from '../../../domain/review/ratio';
import { getTrendMaximum, type TrendWeek } from '../../../domain/review/reversalTrend';
import {
  formatPercent,
  formatPossibleRatio,
  formatWeekStart,
} from '../../../domain/review/reviewFormat';
import { REVIEW_TEXTS } from '../../../domain/review/reviewTexts';
import { colours, spacing } from '../../../theme/theme';
import { Caption } from '../Caption';
import { RatioBar } from '../RatioBar';
import { SectionCard } from '../SectionCard';
import { useAdultLayout } from '../useAdultLayout';

const MAX_BAR_HEIGHT = 96;
/** Eight labels fill the card's width; a large font gets horizontal bars instead. */
const CHART_TEXT_PROPS = {
  allowFontScaling: false,
  isCentred: true,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
};

function formatWeekLabel(week: TrendWeek): string {
  return `Woche ab ${formatWeekStart(week.startMs)}`;
}

export function TrendCard({ weeks }: { weeks: readonly TrendWeek[] }): ReactElement {
  const { isTextLarge } = useAdultLayout();
  const barHeightPerShare = MAX_BAR_HEIGHT / getTrendMaximum(weeks);
  return (
    <SectionCard title={REVIEW_TEXTS.trend}>
      {isTextLarge &&
        weeks.map((week) => (
          <RatioBar
            key={week.startMs}
            label={formatWeekLabel(week)}
            ratio={week.reversals}
            value={formatPossibleRatio(week.reversals)}
          />
        ))}
      {!isTextLarge && weeks.length > 0 && (
        <View style={styles.chart}>
          {weeks.map((week) => (
            <View
              key={week.startMs}
              accessible
              role="img"
              aria-label={`${formatWeekLabel(week)}: ${formatPossibleRatio(week.reversals)}`}
              style={styles.column}
            >
              <Text variant="smallLabel" style={styles.chartText} {...CHART_TEXT_PROPS}>
                {formatPercent(week.reversals)}
              </Text>
              <View
                style={[styles.bar, { height: getShare(week.reversals) * barHeightPerShare }]}
              />
              <View style={styles.axis}>
                <Text variant="caption" style={styles.chartText} {...CHART_TEXT_PROPS}>
                  {formatWeekStart(week.startMs)}
                </Text>
                <Caption style={styles.chartText} {...CHART_TEXT_PROPS}>
                  {week.reversals.count}/{week.reversals.base}
                </Caption>
              </View>
            </View>
          ))}
        </View>
      )}
      <Caption>{weeks.length > 0 ? REVIEW_TEXTS.trendNote : REVIEW_TEXTS.noTrend}</Caption>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.sm },
  column: { flex: 1 },
  bar: {
    width: '62%',
    maxWidth: 40,
    alignSelf: 'center',
    marginTop: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colours.primary,
  },
  axis: { paddingTop: spacing.xs, borderTopWidth: 1, borderColor: colours.outline },
  chartText: { fontSize: 11, lineHeight: 15, letterSpacing: -0.5 },
});
