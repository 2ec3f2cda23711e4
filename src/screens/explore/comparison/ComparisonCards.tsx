import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberPortrait } from '../../../components/material/NumberPortrait';
import { findReversedDigits } from '../../../domain/numbers/reversal';
import { selectValue } from '../../../stores/exploreStore';
import { spacing } from '../../../theme/theme';
import { useExploreStore } from '../exploreContext';
import { NoReversalCard } from './NoReversalCard';

/** The number and its Umkehrzahl, side by side. */
export function ComparisonCards(): ReactElement {
  const value = useExploreStore(selectValue);
  const reversedDigits = findReversedDigits(value);
  const reversedValue = reversedDigits === null ? undefined : Number(reversedDigits);
  return (
    <View style={styles.row}>
      <NumberPortrait value={value} comparedValue={reversedValue} hasLabels isOutlined />
      {reversedDigits === null ? (
        <NoReversalCard value={value} />
      ) : (
        <NumberPortrait
          value={Number(reversedDigits)}
          digits={reversedDigits}
          comparedValue={value}
          hasLabels
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm },
});
