import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionRow } from '../../../components/DirectionRow';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { DIRECTIONS, type Direction } from '../../../domain/practice/direction';
import { useMicrophoneStatus } from '../../../hooks/useMicrophoneStatus';
import { spacing } from '../../../theme/theme';
import { Caption } from '../Caption';
import { Notice } from '../Notice';
import { SectionCard } from '../SectionCard';
import { useAdultLayout } from '../useAdultLayout';
import type { SettingProps } from './settingProps';

export function DirectionsCard({ profile, onChange }: SettingProps): ReactElement {
  const { directions, mixDirections } = profile;
  const { isTextLarge } = useAdultLayout();
  const isReadAloudSkipped =
    useMicrophoneStatus(profile) !== 'usable' && directions.includes('read_aloud');
  const onlyDirection = directions.length === 1 ? directions[0] : undefined;

  function changeDirection(direction: Direction, isChecked: boolean): void {
    onChange({
      directions: DIRECTIONS.filter((other) =>
        other === direction ? isChecked : directions.includes(other),
      ),
    });
  }

  function getDetail(direction: Direction): string | undefined {
    if (direction === onlyDirection) return 'Eine muss bleiben';
    return direction === 'read_aloud' && isReadAloudSkipped ? 'Braucht Mikrofon' : undefined;
  }

  return (
    <SectionCard title="Übungen">
      <View style={styles.directions}>
        {DIRECTIONS.map((direction) => (
          <DirectionRow
            key={direction}
            direction={direction}
            isChecked={directions.includes(direction)}
            isDisabled={direction === onlyDirection}
            hasPictogram={!isTextLarge}
            detail={getDetail(direction)}
            onChange={(isChecked) => changeDirection(direction, isChecked)}
          />
        ))}
      </View>
      {isReadAloudSkipped && onlyDirection && (
        <Notice
          icon="warning-outline"
          message="Ohne Mikrofon bleibt keine Übung übrig. Wählen Sie eine weitere aus."
        />
      )}
      <View>
        <SwitchRow
          label="Mischen"
          icon="shuffle"
          isOn={mixDirections}
          onChange={(isOn) => onChange({ mixDirections: isOn })}
        />
        <Caption>
          {mixDirections ? 'Die Übungen wechseln sich ab.' : 'Die Übungen kommen in Blöcken.'}
        </Caption>
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  directions: { gap: spacing.xs },
});
