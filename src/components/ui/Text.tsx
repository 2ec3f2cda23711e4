import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colours, typography } from '../../theme/theme';

/** A child's screen cannot scroll, so its text grows little; adult screens raise the limit. */
export const MaxFontScaleContext = createContext(1.15);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  colour?: string;
  isCentred?: boolean;
}

export function Text({
  variant = 'body',
  colour,
  isCentred = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      accessibilityLanguage="de-DE"
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[
        { color: colours.text },
        typography[variant],
        colour !== undefined && { color: colour },
        isCentred && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
