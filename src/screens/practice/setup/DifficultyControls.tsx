import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HelpModeControl } from '../../../components/HelpModeControl';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Text } from '../../../components/ui/Text';
import { RANGE_LABELS } from '../../../domain/numbers/numberRange';
import { listSelectableRanges } from '../../../domain/practice/practiceOptions';
import type { HelpMode } from '../../../domain/practice/task';
import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { colours, spacing } from '../../../theme/theme';
import type { PracticeSetup } from './usePracticeSetup';

const HELP_DESCRIPTIONS: Record<HelpMode, string> = {
  auto: 'passt sich dir an',
  1: 'mit Farben und Kästchen',
  2: 'mit Kästchen',
  3: 'ganz allein',
};

/** From four ranges on, "bis" in every segment would overflow a small phone. */
const MAX_PREFIXED_RANGE_COUNT = 3;

export function DifficultyControls({ setup }: { setup: PracticeSetup }): ReactElement {
  const { options, changeOptions } = setup;
  const ranges = listSelectableRanges(useActiveProfile());
  const rangePrefix = ranges.length <= MAX_PREFIXED_RANGE_COUNT ? 'bis ' : '';
  return (
    <>
      {ranges.length > 1 && (
        <View style={styles.field}>
          <Text variant="eyebrow">Zahlenraum</Text>
          <SegmentedControl
            label="Zahlenraum"
            options={ranges.map((value) => ({ value, label: rangePrefix + RANGE_LABELS[value] }))}
            selectedValue={options.range}
            onChange={(range) => changeOptions({ range })}
          />
        </View>
      )}
      <View style={styles.field}>
        <View style={styles.heading}>
          <Text variant="eyebrow">Hilfe</Text>
          <Text variant="caption" colour={colours.textSecondary}>
            {HELP_DESCRIPTIONS[options.helpMode]}
          </Text>
        </View>
        <HelpModeControl
          helpMode={options.helpMode}
          onChange={(helpMode) => changeOptions({ helpMode })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
