import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDigits, hasGapBefore } from '../../domain/numbers/digitString';
import { PLACE_VALUE_LABELS } from '../../domain/numbers/placeValue';
import { useElementSize } from '../../hooks/useElementSize';
import { useIsPlaceValueSpoken } from '../../hooks/useSpokenPart';
import { getPlaceColours, radii } from '../../theme/theme';
import { SCHOOL_FONT_METRICS, SchoolText } from '../ui/SchoolText';

interface NumberDigitsProps {
  /** A string keeps its leading zeros. */
  value: number | string;
  /** The digits shrink below it to fit the parent's width. */
  maxFontSize: number;
  isColoured?: boolean;
  /** Shows Z, E and so on above the digits. */
  hasLabels?: boolean;
  /** Screen readers name each digit, where the number word is the answer. */
  isSpelledOut?: boolean;
}

const GAP_WIDTH_EM = 0.2;

/** A number in place colours. The digit that is being spoken lights up. */
export function NumberDigits({
  value,
  maxFontSize,
  isColoured = true,
  hasLabels = false,
  isSpelledOut = false,
}: NumberDigitsProps): ReactElement {
  const { width, onLayout } = useElementSize();
  const digits = [...String(value)];
  const gapCount = formatDigits(value).length - digits.length;
  const widthEm = digits.length * SCHOOL_FONT_METRICS.digitWidth + gapCount * GAP_WIDTH_EM;
  const fontSize = width === 0 ? maxFontSize : Math.min(maxFontSize, Math.floor(width / widthEm));
  return (
    <View
      accessible
      role="group"
      aria-label={isSpelledOut ? `Ziffern ${digits.join(', ')}` : String(value)}
      style={[styles.row, width === 0 && styles.unmeasured]}
      onLayout={onLayout}
    >
      {digits.map((digit, index) => (
        <Digit
          key={digits.length - index}
          digit={digit}
          value={Number(value)}
          placeValue={digits.length - 1 - index}
          fontSize={fontSize}
          isColoured={isColoured}
          label={hasLabels ? PLACE_VALUE_LABELS[digits.length - 1 - index] : undefined}
          hasGap={hasGapBefore(index, digits.length)}
        />
      ))}
    </View>
  );
}

interface DigitProps {
  digit: string;
  value: number;
  placeValue: number;
  fontSize: number;
  isColoured: boolean;
  label: string | undefined;
  hasGap: boolean;
}

function Digit({
  digit,
  value,
  placeValue,
  fontSize,
  isColoured,
  label,
  hasGap,
}: DigitProps): ReactElement {
  const isSpoken = useIsPlaceValueSpoken(value, placeValue);
  const { text, tint } = getPlaceColours(placeValue, isColoured);
  return (
    <View
      style={[
        styles.digit,
        hasGap && { marginLeft: fontSize * GAP_WIDTH_EM },
        isSpoken && { backgroundColor: tint },
      ]}
    >
      {label && (
        <SchoolText
          fontSize={Math.max(12, fontSize * 0.2)}
          colour={text}
          isCentred
          style={{ marginBottom: -fontSize * 0.14 }}
        >
          {label}
        </SchoolText>
      )}
      <SchoolText fontSize={fontSize} colour={text}>
        {digit}
      </SchoolText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center' },
  unmeasured: { opacity: 0 },
  digit: { borderRadius: radii.small },
});
