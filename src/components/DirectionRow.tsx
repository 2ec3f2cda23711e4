import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DIRECTION_LABELS, type Direction } from '../domain/practice/direction';
import { colours, radii, spacing } from '../theme/theme';
import { Icon, type IconName } from './ui/Icon';
import { PressableSurface } from './ui/PressableSurface';
import { SchoolText } from './ui/SchoolText';
import { Text } from './ui/Text';

interface DirectionRowProps {
  direction: Direction;
  isChecked: boolean;
  isDisabled?: boolean;
  /** A second line, such as the reason why the row is disabled. */
  detail?: string;
  /** False where a large system font needs the width. */
  hasPictogram?: boolean;
  onChange: (isChecked: boolean) => void;
}

const PICTOGRAMS: Record<Direction, { source: IconName | 'digits'; target: IconName }> = {
  hear_write: { source: 'ear-outline', target: 'create-outline' },
  read_aloud: { source: 'digits', target: 'mic-outline' },
  build_word: { source: 'digits', target: 'extension-puzzle-outline' },
  identify_material: { source: 'cube-outline', target: 'keypad' },
  build_material: { source: 'digits', target: 'cube-outline' },
};

/** A checkbox for one direction, with a pictogram for children who cannot read. */
export function DirectionRow({
  direction,
  isChecked,
  isDisabled,
  detail,
  hasPictogram = true,
  onChange,
}: DirectionRowProps): ReactElement {
  const { source, target } = PICTOGRAMS[direction];
  const label = DIRECTION_LABELS[direction];
  return (
    <PressableSurface
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={detail}
      variant="flat"
      disabled={isDisabled}
      style={styles.row}
      onPress={() => onChange(!isChecked)}
    >
      {hasPictogram && (
        <View aria-hidden style={[styles.pictogram, isDisabled && styles.dimmed]}>
          {source === 'digits' ? (
            <SchoolText fontSize={16}>47</SchoolText>
          ) : (
            <Icon name={source} size={20} />
          )}
          <Icon name="arrow-forward" size={12} colour={colours.textSecondary} />
          <Icon name={target} size={20} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="label" colour={isDisabled ? colours.textSecondary : colours.text}>
          {label}
        </Text>
        {detail && (
          <Text variant="caption" colour={colours.textSecondary}>
            {detail}
          </Text>
        )}
      </View>
      <View style={[styles.checkbox, isChecked && styles.checked, isDisabled && styles.dimmed]}>
        {isChecked && <Icon name="checkmark" size={18} colour={colours.textOnPrimary} />}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.xs },
  pictogram: {
    width: 70,
    height: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.small,
    backgroundColor: colours.inset,
  },
  texts: { flex: 1 },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colours.outline,
  },
  checked: { borderColor: colours.primary, backgroundColor: colours.primary },
  dimmed: { opacity: 0.4 },
});
