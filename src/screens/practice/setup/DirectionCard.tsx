import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { DirectionRow } from '../../../components/DirectionRow';
import { Card } from '../../../components/ui/Card';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { DIRECTIONS, type Direction } from '../../../domain/practice/direction';
import { SETUP_SENTENCES } from '../../../domain/speech/sentences/setupSentences';
import { createSentenceSpeech } from '../../../domain/speech/speechSegment';
import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import type { MicrophoneStatus } from '../../../hooks/useMicrophoneStatus';
import { useSpeech } from '../../../hooks/useSpeech';
import { colours, spacing } from '../../../theme/theme';
import type { PracticeSetup } from './usePracticeSetup';

interface DirectionCardProps {
  setup: PracticeSetup;
  style?: StyleProp<ViewStyle>;
}

const DISABLED_REASONS: Record<MicrophoneStatus, string | undefined> = {
  usable: undefined,
  switched_off: 'Mikrofon ist aus',
  denied: 'Mikrofon ist gesperrt',
  unavailable: 'Geht hier nicht',
};

/** The directions that an adult has enabled for this child, and whether to mix them. */
export function DirectionCard({ setup, style }: DirectionCardProps): ReactElement {
  const { options, microphoneStatus, changeOptions } = setup;
  const profile = useActiveProfile();
  const { isTablet } = useLayoutClass();
  const { speak } = useSpeech();
  const directions = DIRECTIONS.filter((direction) => profile.directions.includes(direction));

  function toggleDirection(direction: Direction, isChecked: boolean): void {
    const otherDirections = options.directions.filter((other) => other !== direction);
    changeOptions({ directions: isChecked ? [...otherDirections, direction] : otherDirections });
    if (isChecked) void speak(createSentenceSpeech(SETUP_SENTENCES[direction]));
  }

  return (
    <Card style={[isTablet ? styles.tabletCard : styles.phoneCard, style]}>
      {directions.map((direction) => {
        const reason = direction === 'read_aloud' ? DISABLED_REASONS[microphoneStatus] : undefined;
        return (
          <DirectionRow
            key={direction}
            direction={direction}
            isChecked={options.directions.includes(direction)}
            isDisabled={reason !== undefined}
            detail={reason}
            onChange={(isChecked) => toggleDirection(direction, isChecked)}
          />
        );
      })}
      {directions.length > 1 && (
        <>
          <View style={styles.divider} />
          <SwitchRow
            label="Mischen"
            icon="shuffle"
            isOn={options.mixDirections}
            isDisabled={options.directions.length < 2}
            onChange={(mixDirections) => changeOptions({ mixDirections })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  phoneCard: { gap: 0, paddingVertical: spacing.xs },
  tabletCard: { padding: spacing.xl, paddingVertical: spacing.lg },
  divider: { height: 1, backgroundColor: colours.border },
});
