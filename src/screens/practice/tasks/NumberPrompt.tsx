import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { NumberDigits } from '../../../components/numbers/NumberDigits';
import { Card } from '../../../components/ui/Card';
import { clampValue } from '../../../domain/math';
import type { Aids } from '../../../domain/practice/aids';
import { useElementSize } from '../../../hooks/useElementSize';
import { useLayoutClass } from '../../../hooks/useLayoutClass';

interface NumberPromptProps {
  value: number;
  aids: Aids;
  /** Sets the card's height, which the digits follow. */
  style: StyleProp<ViewStyle>;
}

const MIN_FONT_SIZE = 32;

/** A target in digits. The place-value letters are its form of the box aid. */
export function NumberPrompt({ value, aids, style }: NumberPromptProps): ReactElement {
  const { height, onLayout } = useElementSize();
  const maxFontSize = useLayoutClass().isTablet ? 240 : 144;
  const fontSize = clampValue(Math.floor(height * 0.56), MIN_FONT_SIZE, maxFontSize);
  return (
    <Card testID="number-prompt" style={[styles.card, style]} onLayout={onLayout}>
      <NumberDigits
        value={value}
        maxFontSize={fontSize}
        isColoured={aids.hasColours}
        hasLabels={aids.hasBoxes}
        isSpelledOut
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 60, justifyContent: 'center', paddingVertical: 0 },
});
