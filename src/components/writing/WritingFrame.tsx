import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rect } from '../../domain/geometry';
import { DIGITS } from '../../domain/numbers/digitString';
import { getConfidentReading, type InkGroup } from '../../handwriting/inkReading';

interface WritingFrameProps {
  name: string;
  frame: Rect;
  groups: readonly InkGroup[];
  isDisabled: boolean;
  onEnterDigit: (digit: number) => void;
}

const DIGIT_ACTIONS = DIGITS.map((digit) => ({ name: String(digit), label: `${digit} schreiben` }));

/** A box or the line for screen readers: it reads its digits, and its actions write one. */
export function WritingFrame({
  name,
  frame: { x, y, width, height },
  groups,
  isDisabled,
  onEnterDigit,
}: WritingFrameProps): ReactElement {
  const digits = groups.map((group) => getConfidentReading(group)?.digit ?? 'nicht erkannt');
  return (
    <View
      testID="writing-frame"
      accessible
      role="img"
      aria-label={`${name}: ${digits.join(', ') || 'leer'}`}
      accessibilityLanguage="de-DE"
      accessibilityHint={isDisabled ? undefined : 'Wähle eine Ziffer aus den Aktionen.'}
      accessibilityActions={isDisabled ? undefined : DIGIT_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onEnterDigit(Number(nativeEvent.actionName))}
      style={[styles.frame, { left: x, top: y, width, height }]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
});
