import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '../../../domain/profiles/profile';
import { createNumberSpeech } from '../../../domain/speech/speechSegment';
import { useAudibility } from '../../../hooks/useAudibility';
import { useServices } from '../../../hooks/useServices';
import { useSpeech } from '../../../hooks/useSpeech';
import type { Audibility } from '../../../services/speaker';
import { colours, sizes, spacing } from '../../../theme/theme';
import { Notice } from '../Notice';
import type { SettingProps } from './settingProps';

const SAMPLE_NUMBER = 47;

const SILENCE_MESSAGES: Record<Exclude<Audibility, 'audible'>, string> = {
  muted: 'Der Ton ist in der App ausgeschaltet.',
  volume_zero: 'Die Lautstärke des Geräts steht auf null.',
  unavailable: 'Der Ton lässt sich gerade nicht abspielen.',
};

/** The native slider reports 32-bit floats, such as 0.699999988. */
function roundRate(rate: number): number {
  return Math.round(rate * 10) / 10;
}

export function SpeechRateSetting({ profile, onChange }: SettingProps): ReactElement {
  const { speak } = useSpeech();
  const { speaker } = useServices();
  const audibility = useAudibility();
  const [hasPlayedSample, setHasPlayedSample] = useState(false);
  const rateText = `${profile.speechRate.toFixed(1).replace('.', ',')}×`;

  function playSample(rate: number): void {
    setHasPlayedSample(true);
    void speak(createNumberSpeech(SAMPLE_NUMBER, 'whole'), rate);
  }

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="label">Sprechtempo</Text>
        <Text colour={colours.textSecondary}>{rateText}</Text>
      </View>
      <View style={styles.controls}>
        {/* Saves on each step, since a screen reader changes the value without ending a drag. */}
        <Slider
          // The native slider does not map aria-* props.
          accessibilityLabel="Sprechtempo"
          accessibilityValue={{ text: rateText }}
          aria-label="Sprechtempo"
          aria-valuenow={Math.round(profile.speechRate * 100)}
          aria-valuemin={MIN_SPEECH_RATE * 100}
          aria-valuemax={MAX_SPEECH_RATE * 100}
          aria-valuetext={rateText}
          minimumValue={MIN_SPEECH_RATE}
          maximumValue={MAX_SPEECH_RATE}
          step={0.1}
          value={profile.speechRate}
          tapToSeek
          minimumTrackTintColor={colours.primary}
          maximumTrackTintColor={colours.track}
          thumbTintColor={colours.primary}
          style={styles.slider}
          onValueChange={(rate) => onChange({ speechRate: roundRate(rate) })}
          onSlidingComplete={(rate) => playSample(roundRate(rate))}
        />
        <IconButton
          icon="volume-high"
          label="Hörprobe abspielen"
          onPress={() => playSample(profile.speechRate)}
        />
      </View>
      {hasPlayedSample && audibility !== 'audible' && (
        <View style={styles.notice}>
          <Notice
            icon="volume-mute-outline"
            isAnnounced
            message={SILENCE_MESSAGES[audibility]}
            action={
              audibility === 'muted'
                ? { label: 'Ton einschalten', onPress: () => speaker.setMuted(false) }
                : undefined
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  slider: { flex: 1, height: sizes.touchTarget },
  notice: { marginTop: spacing.md },
});
