import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getConfidentReading, type InkGroup } from '../../handwriting/inkReading';
import { colours } from '../../theme/theme';
import { SCHOOL_FONT_METRICS, SchoolText } from '../ui/SchoolText';

interface PrintedDigitProps {
  group: InkGroup;
  centreX: number;
  top: number;
  height: number;
}

/** What the app reads, under the ink: the digit, or a question mark. */
export function PrintedDigit({ group, centreX, top, height }: PrintedDigitProps): ReactElement {
  const reading = getConfidentReading(group);
  return (
    <SchoolText
      aria-hidden
      testID="printed-digit"
      fontSize={Math.floor(height / SCHOOL_FONT_METRICS.lineHeight)}
      colour={reading ? colours.textSecondary : colours.rewardText}
      isCentred
      style={[styles.digit, { left: centreX - height / 2, top, width: height }]}
    >
      {reading?.digit ?? '?'}
    </SchoolText>
  );
}

const styles = StyleSheet.create({
  digit: { position: 'absolute' },
});
