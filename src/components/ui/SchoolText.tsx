import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import { fonts } from '../../theme/theme';
import { Text } from './Text';

/** Metrics of Kauz Schule, in em. */
export const SCHOOL_FONT_METRICS = {
  digitWidth: 0.61,
  /** The mean letter of the widest number words. */
  letterWidth: 0.58,
  /** The mean letter of a typical number word. */
  meanLetterWidth: 0.53,
  lineHeight: 1.25,
};

interface SchoolTextProps extends TextProps {
  fontSize: number;
  colour?: string;
  isCentred?: boolean;
}

/** Numbers, number words and names. Callers fit `fontSize`, so the system font scale is off. */
export function SchoolText({
  fontSize: fittedFontSize,
  style,
  ...textProps
}: SchoolTextProps): ReactElement {
  // Android throws for a size of 0 or less, which fitting into a tiny box can give.
  const fontSize = Math.max(1, fittedFontSize);
  const lineHeight = Math.ceil(fontSize * SCHOOL_FONT_METRICS.lineHeight);
  return (
    <Text
      allowFontScaling={false}
      style={[{ fontFamily: fonts.school, fontSize, lineHeight, includeFontPadding: false }, style]}
      {...textProps}
    />
  );
}
