import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HelpModeControl } from '../../../components/HelpModeControl';
import { Chip } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { DIRECTION_LABELS, DIRECTIONS } from '../../../domain/practice/direction';
import { useProfileStore } from '../../../hooks/useStores';
import { spacing } from '../../../theme/theme';
import { Caption } from '../Caption';
import { HELP_LEVELS_DESCRIPTION, HELP_MODE_DESCRIPTIONS } from '../helpDescriptions';
import { Notice } from '../Notice';
import { SectionCard } from '../SectionCard';
import { useAdultLayout } from '../useAdultLayout';
import type { SettingProps } from './settingProps';

export function HelpCard({ profile, onChange }: SettingProps): ReactElement {
  const helpStates = useProfileStore((state) => state.statsByProfileId[profile.id]?.helpStates);
  const { isTextLarge } = useAdultLayout();
  return (
    <SectionCard title="Hilfe">
      <HelpModeControl
        helpMode={profile.helpMode}
        onChange={(helpMode) => onChange({ helpMode })}
      />
      <Caption>{HELP_MODE_DESCRIPTIONS[profile.helpMode]}</Caption>
      {profile.helpMode === 'auto' && helpStates && (
        <>
          <View style={styles.levels}>
            <Text variant="label">Aktuelle Stufen</Text>
            {DIRECTIONS.map((direction) => (
              <View key={direction} accessible style={isTextLarge ? styles.stack : styles.row}>
                <Text style={styles.direction}>{DIRECTION_LABELS[direction]}</Text>
                <Chip label={`Stufe ${helpStates[direction].level}`} />
              </View>
            ))}
          </View>
          <Notice
            icon="information-circle-outline"
            tone="plain"
            message={HELP_LEVELS_DESCRIPTION}
          />
        </>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  levels: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stack: { alignItems: 'flex-start' },
  direction: { flexShrink: 1 },
});
