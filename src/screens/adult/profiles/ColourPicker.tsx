import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { PressableSurface } from '../../../components/ui/PressableSurface';
import { AVATAR_COLOURS } from '../../../domain/profiles/profile';
import { colours, radii, sizes, spacing } from '../../../theme/theme';

interface ColourPickerProps {
  colour: string;
  onChange: (colour: string) => void;
}

// In the order of AVATAR_COLOURS.
const COLOUR_NAMES = ['Gelb', 'Türkis', 'Rosa', 'Lila', 'Orange', 'Grün', 'Blau', 'Beige'];

export function ColourPicker({ colour, onChange }: ColourPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Farbe" style={styles.swatches}>
      {AVATAR_COLOURS.map((option, index) => (
        <PressableSurface
          key={option}
          role="radio"
          aria-label={COLOUR_NAMES[index] ?? option}
          aria-checked={option === colour}
          variant="flat"
          style={styles.cell}
          onPress={() => onChange(option)}
        >
          <View
            style={[
              styles.swatch,
              { backgroundColor: option },
              option === colour && styles.selected,
            ]}
          >
            {option === colour && <Icon name="checkmark" />}
          </View>
        </PressableSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: '25%' },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { borderWidth: 3, borderColor: colours.primary },
});
