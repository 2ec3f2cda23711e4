import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createNumberSpeech } from '../../domain/speech/speechSegment';
import { useSpeech } from '../../hooks/useSpeech';
import { spacing } from '../../theme/theme';
import { Button } from '../ui/Button';

interface SpeechButtonsProps {
  value: number;
  hasSplitSpeech: boolean;
}

/** Repeats a dictated number, whole or in pieces. */
export function SpeechButtons({ value, hasSplitSpeech }: SpeechButtonsProps): ReactElement {
  const { speak } = useSpeech();
  return (
    <View style={styles.row}>
      <Button
        label="Noch mal"
        icon="volume-high"
        variant="secondary"
        style={styles.button}
        onPress={() => void speak(createNumberSpeech(value, 'whole'))}
      />
      {hasSplitSpeech && (
        <Button
          label="In Teilen"
          icon="word-parts"
          variant="secondary"
          style={styles.button}
          onPress={() => void speak(createNumberSpeech(value, 'split'))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
