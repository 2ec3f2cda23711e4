import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colours, fonts, radii, sizes, spacing } from '../../../theme/theme';
import { MAX_ADULT_FONT_SCALE } from '../useAdultLayout';

export const NAME_FIELD_LABEL = 'Vorname oder Spitzname';

/** Has no `maxLength`, which counts UTF-16 units and would cut a pasted list or an emoji. */
export function NameField(inputProps: TextInputProps): ReactElement {
  return (
    <TextInput
      aria-label={NAME_FIELD_LABEL}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_ADULT_FONT_SCALE}
      placeholderTextColor={colours.textSecondary}
      cursorColor={colours.primary}
      style={[styles.field, inputProps.multiline && styles.multiline]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colours.outline,
    color: colours.text,
    fontFamily: fonts.regular,
    fontSize: 17,
  },
  // A long list scrolls inside the field, so that its last line stays above the keyboard.
  multiline: { minHeight: 92, maxHeight: 112, textAlignVertical: 'top' },
});
