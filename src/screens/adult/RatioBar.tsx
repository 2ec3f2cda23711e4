import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { getShare } from '../../domain/review/ratio';
import type { RatioRow } from '../../domain/review/ratioSections';
import { colours, radii, spacing } from '../../theme/theme';
import { Caption } from './Caption';

const BAR_HEIGHT = 8;

export function RatioBar({ label, ratio, value }: RatioRow): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label" style={styles.text}>
          {label}
        </Text>
        <Caption style={styles.text}>{value}</Caption>
      </View>
      <View style={styles.track}>
        {ratio.count > 0 && <View style={[styles.fill, { width: `${100 * getShare(ratio)}%` }]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colours.inset },
  fill: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colours.primary,
  },
});
