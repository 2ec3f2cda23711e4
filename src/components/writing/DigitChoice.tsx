import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Stroke } from '../../domain/ink/stroke';
import { INPUT_SENTENCES } from '../../domain/speech/sentences/inputSentences';
import { createSentenceSpeech } from '../../domain/speech/speechSegment';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useInstruction } from '../../hooks/useSpeech';
import type { DigitReading } from '../../services/digitRecognizer';
import { colours, radii, spacing } from '../../theme/theme';
import { Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { OwlPrompt } from '../ui/OwlPrompt';
import { PressableSurface } from '../ui/PressableSurface';
import { SchoolText } from '../ui/SchoolText';
import { InkDigit } from './InkDigit';

interface DigitChoiceProps {
  strokes: readonly Stroke[];
  candidates: readonly DigitReading[];
  onChoose: (reading: DigitReading) => void;
  onRewrite: () => void;
}

/** The question about one digit. It repeats the ink, since the sheet can cover the pad. */
export function DigitChoice({
  strokes,
  candidates,
  onChoose,
  onRewrite,
}: DigitChoiceProps): ReactElement {
  const { isShort, gap } = useLayoutClass();
  const repeatQuestion = useInstruction(createSentenceSpeech(INPUT_SENTENCES.whichDigit));
  return (
    <DoubleTapGuard style={{ gap }}>
      <View style={styles.row}>
        <View style={styles.question}>
          <OwlPrompt title={INPUT_SENTENCES.whichDigit} pose="think" onRepeat={repeatQuestion} />
        </View>
        <View style={styles.ink}>
          <InkDigit strokes={strokes} width={44} height={56} />
        </View>
      </View>
      <View style={styles.row}>
        {candidates.map((candidate) => (
          <PressableSurface
            key={candidate.digit}
            aria-label={`Ziffer ${candidate.digit}`}
            style={[styles.candidate, { height: isShort ? 72 : 96 }]}
            onPress={() => onChoose(candidate)}
          >
            <SchoolText fontSize={isShort ? 48 : 60}>{candidate.digit}</SchoolText>
          </PressableSurface>
        ))}
      </View>
      <Button label="Neu schreiben" icon="create-outline" variant="secondary" onPress={onRewrite} />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  question: { flex: 1 },
  ink: {
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colours.reward,
    backgroundColor: colours.rewardTint,
  },
  candidate: { flex: 1, borderRadius: radii.tile },
});
