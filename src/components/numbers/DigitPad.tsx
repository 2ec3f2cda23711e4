import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/theme';
import { PressableSurface } from '../ui/PressableSurface';
import { SchoolText } from '../ui/SchoolText';

interface DigitPadProps {
  keyHeight?: number;
  /** One further key for the end of each row, where the width allows six. */
  trailingKeys?: readonly [ReactNode, ReactNode];
  onDigitPress: (digit: number) => void;
}

// Two rows of five, like the material.
const DIGIT_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 0],
];

export function DigitPad({
  keyHeight = sizes.touchTarget,
  trailingKeys,
  onDigitPress,
}: DigitPadProps): ReactElement {
  return (
    <View style={styles.pad}>
      {DIGIT_ROWS.map((digits, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {digits.map((digit) => (
            <PressableSurface
              key={digit}
              aria-label={String(digit)}
              style={[styles.key, { height: keyHeight }]}
              onPress={() => onDigitPress(digit)}
            >
              <SchoolText fontSize={Math.round(keyHeight * 0.52)}>{digit}</SchoolText>
            </PressableSurface>
          ))}
          {trailingKeys?.[rowIndex]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignSelf: 'stretch', gap: spacing.sm },
  row: { flexDirection: 'row', gap: 5 },
  key: { flex: 1 },
});
