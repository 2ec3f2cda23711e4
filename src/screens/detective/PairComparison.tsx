import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberPortrait } from '../../components/material/NumberPortrait';
import { Text } from '../../components/ui/Text';
import { listDifferingSegmentIndexes } from '../../domain/detective/pairComparison';
import type { NumberPair } from '../../domain/detective/trap';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { spacing } from '../../theme/theme';
import { LongNumberCard } from './LongNumberCard';

/** Above it, the material of two numbers side by side is too small to compare. */
const MAX_MATERIAL_VALUE = 1000;

/** Both numbers of a trap, or the one number of a match, with material or cards. */
export function PairComparison({ pair }: { pair: NumberPair }): ReactElement {
  const { gap } = useLayoutClass();
  const { number, wordNumber } = pair;
  const isMatch = number === wordNumber;
  const sides = isMatch
    ? [{ caption: 'Zahl und Wort', value: number, otherValue: number }]
    : [
        { caption: 'Zahl', value: number, otherValue: wordNumber },
        { caption: 'Wort', value: wordNumber, otherValue: number },
      ];

  if (!isMatch && Math.max(number, wordNumber) > MAX_MATERIAL_VALUE) {
    return (
      <View style={[styles.column, { gap }]}>
        {sides.map((side) => (
          <LongNumberCard key={side.caption} {...side} />
        ))}
      </View>
    );
  }
  return (
    <View style={[styles.row, { gap }]}>
      {sides.map(({ caption, value, otherValue }) => (
        <View key={caption} style={styles.portrait}>
          <Text variant="eyebrow" isCentred>
            {caption}
          </Text>
          <NumberPortrait
            value={value}
            comparedValue={otherValue}
            markedSegmentIndexes={listDifferingSegmentIndexes(value, otherValue)}
            hasLabels
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  portrait: { flex: 1, gap: spacing.xs },
});
