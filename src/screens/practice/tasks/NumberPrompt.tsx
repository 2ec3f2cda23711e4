import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { NumberDigits } from '../../../components/numbers/NumberDigits';
import { Card } from '../../../components/ui/Card';
import type { Aids } from '../../../domain/practice/aids';
import { spacing } from '../../../theme/theme';

interface NumberPromptProps {
  value: number;
  aids: Aids;
  maxFontSize: number;
  style?: StyleProp<ViewStyle>;
}

/** A target in digits. The place-value letters are its form of the box aid. */
export function NumberPrompt({ value, aids, maxFontSize, style }: NumberPromptProps): ReactElement {
  return (
    <Card testID="number-prompt" style={[styles.card, style]}>
      <NumberDigits
        value={value}
        maxFontSize={maxFontSize}
        isColoured={aids.hasColours}
        hasLabels={aids.hasBoxes}
        isSpelledOut
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', paddingVertical: spacing.xs },
});
