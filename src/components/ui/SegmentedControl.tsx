import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, radii, shadows } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Shown above the label. */
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const colour = isSelected ? colours.text : colours.textSecondary;
        return (
          <PressableSurface
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            variant="flat"
            style={[styles.segment, isSelected && styles.selectedSegment]}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon name={option.icon} size={20} colour={colour} />}
            <Text variant={option.icon ? 'smallLabel' : 'label'} colour={colour} isCentred>
              {option.label}
            </Text>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Segments wrap instead of breaking a word when the system font is large.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.button,
    backgroundColor: colours.inset,
  },
  segment: { flexGrow: 1, paddingHorizontal: 4, borderRadius: radii.button - 2 },
  selectedSegment: { backgroundColor: colours.card, boxShadow: shadows.raised },
});
