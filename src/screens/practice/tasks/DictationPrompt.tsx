import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NumberWord } from '../../../components/numbers/NumberWord';
import { SpeechButtons } from '../../../components/numbers/SpeechButtons';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import type { Aids } from '../../../domain/practice/aids';
import { createNumberSpeech } from '../../../domain/speech/speechSegment';
import { useAudibility } from '../../../hooks/useAudibility';
import { useSpeech } from '../../../hooks/useSpeech';
import { spacing } from '../../../theme/theme';

interface DictationPromptProps {
  value: number;
  aids: Aids;
}

/** The buttons that repeat the number or, where nothing can be heard, its word as a caption. */
export function DictationPrompt({ value, aids }: DictationPromptProps): ReactElement {
  const { speak } = useSpeech();
  const isAudible = useAudibility() === 'audible';
  if (isAudible) return <SpeechButtons value={value} hasSplitSpeech={aids.hasSplitSpeech} />;
  return (
    <Card testID="caption" style={styles.caption}>
      <NumberWord
        value={value}
        maxFontSize={32}
        minFontSize={15}
        isColoured={aids.hasColours}
        style={styles.word}
      />
      <IconButton
        icon={aids.hasSplitSpeech ? 'word-parts' : 'refresh'}
        label={aids.hasSplitSpeech ? 'In Teilen' : 'Noch mal'}
        variant="flat"
        onPress={() =>
          void speak(createNumberSpeech(value, aids.hasSplitSpeech ? 'split' : 'whole'))
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  word: { flex: 1, alignSelf: 'center' },
});
