import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberDigits } from '../../../components/numbers/NumberDigits';
import { NumberWord } from '../../../components/numbers/NumberWord';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { OwlPrompt } from '../../../components/ui/OwlPrompt';
import { PressableSurface } from '../../../components/ui/PressableSurface';
import { createSolutionSpeech } from '../../../domain/speech/feedbackSpeech';
import { PRACTICE_SENTENCES } from '../../../domain/speech/sentences/practiceSentences';
import { createSentenceSpeech, createWordOnlySpeech } from '../../../domain/speech/speechSegment';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import { useInstruction, useSpeech } from '../../../hooks/useSpeech';
import { colours, radii, spacing } from '../../../theme/theme';
import { FeedbackSheet } from '../../session/FeedbackSheet';
import { SessionFooter } from '../../session/SessionFooter';

interface ContrastTaskProps {
  target: number;
  /** The target and its reversal, in random order. */
  choices: readonly string[];
  chosen: string | null;
  onChoose: (digits: string) => void;
  onContinue: () => void;
}

export function ContrastTask({
  target,
  choices,
  chosen,
  onChoose,
  onContinue,
}: ContrastTaskProps): ReactElement {
  const { isShort, isTablet, gap } = useLayoutClass();
  const { speak } = useSpeech();
  const question = PRACTICE_SENTENCES.contrastQuestion;
  const wordSpeech = createWordOnlySpeech(target);
  const repeatQuestion = useInstruction([...createSentenceSpeech(question), ...wordSpeech]);
  const isAnswered = chosen !== null;
  const isCorrect = chosen === String(target);
  const verdict = isCorrect ? PRACTICE_SENTENCES.correct : PRACTICE_SENTENCES.contrastSolution;
  const tileHeight = isShort ? 128 : 220;

  const tiles = choices.map((digits) => {
    const isSolution = isAnswered && digits === String(target);
    return (
      <PressableSurface
        key={digits}
        aria-label={`Ziffern ${[...digits].join(', ')}`}
        disabled={isAnswered}
        isDisabled={isAnswered && !isSolution}
        style={[
          styles.tile,
          { height: isAnswered ? tileHeight * 0.7 : tileHeight },
          isSolution && styles.solutionTile,
        ]}
        onPress={() => onChoose(digits)}
      >
        <NumberDigits
          value={digits}
          maxFontSize={tileHeight * 0.46}
          isColoured={isSolution}
          isSpelledOut
        />
      </PressableSurface>
    );
  });

  return (
    <>
      <OwlPrompt eyebrow="Genau hinhören" title={question} onRepeat={repeatQuestion} />
      <Card style={[styles.wordCard, { gap: gap * 2 }]}>
        <NumberWord
          value={target}
          maxFontSize={isTablet ? 64 : 44}
          minFontSize={isShort ? 18 : 26}
          isColoured={isAnswered}
        />
        {!isAnswered && (
          <IconButton
            icon="volume-high"
            label="Zahl anhören"
            variant="primary"
            size={isShort ? 56 : 72}
            onPress={() => void speak(wordSpeech)}
          />
        )}
      </Card>
      {isAnswered ? (
        <>
          <View style={[styles.tiles, { gap }]}>{tiles}</View>
          <FeedbackSheet
            isCorrect={isCorrect}
            title={verdict}
            speech={[...createSentenceSpeech(verdict), ...createSolutionSpeech(target)]}
            onContinue={onContinue}
          />
        </>
      ) : (
        <SessionFooter>{tiles}</SessionFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wordCard: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tiles: { flexDirection: 'row' },
  tile: { flex: 1, paddingHorizontal: spacing.sm, borderRadius: radii.card },
  solutionTile: { borderWidth: 3, borderColor: colours.reward },
});
