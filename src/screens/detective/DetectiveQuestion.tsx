import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberDigits } from '../../components/numbers/NumberDigits';
import { NumberWord } from '../../components/numbers/NumberWord';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { OwlPrompt } from '../../components/ui/OwlPrompt';
import type { Judgement } from '../../domain/detective/detectiveSession';
import type { NumberPair } from '../../domain/detective/trap';
import { DETECTIVE_SENTENCES } from '../../domain/speech/sentences/detectiveSentences';
import { createSentenceSpeech, createWordOnlySpeech } from '../../domain/speech/speechSegment';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useInstruction, useSpeech } from '../../hooks/useSpeech';
import { colours, spacing } from '../../theme/theme';
import { SessionFooter } from '../session/SessionFooter';
import { JudgementTile } from './JudgementTile';

interface DetectiveQuestionProps {
  pair: NumberPair;
  /** The first question of a round speaks the instruction; later ones speak only the word. */
  isFirst: boolean;
  onJudge: (judgement: Judgement) => void;
}

const SIZES = {
  short: { digits: 104, maxWord: 34, minWord: 21, speaker: 52 },
  regular: { digits: 150, maxWord: 42, minWord: 26, speaker: 64 },
  tabletLandscape: { digits: 160, maxWord: 56, minWord: 32, speaker: 64 },
  tabletPortrait: { digits: 260, maxWord: 72, minWord: 40, speaker: 80 },
};

export function DetectiveQuestion({
  pair,
  isFirst,
  onJudge,
}: DetectiveQuestionProps): ReactElement {
  const { speak } = useSpeech();
  const { isShort, isTablet, isLandscape } = useLayoutClass();
  const tabletSizes = isLandscape ? SIZES.tabletLandscape : SIZES.tabletPortrait;
  const regularSizes = isTablet ? tabletSizes : SIZES.regular;
  const sizes = isShort ? SIZES.short : regularSizes;
  const { question, howToAnswer } = DETECTIVE_SENTENCES;
  const wordSpeech = createWordOnlySpeech(pair.wordNumber);
  const fullSpeech = [...[question, howToAnswer].flatMap(createSentenceSpeech), ...wordSpeech];
  useInstruction(isFirst ? fullSpeech : wordSpeech);

  return (
    <>
      <OwlPrompt
        eyebrow="Detektiv"
        title={question}
        pose="detective"
        onRepeat={() => void speak(fullSpeech)}
      />
      <Card style={styles.card}>
        <NumberDigits
          value={pair.number}
          maxFontSize={sizes.digits}
          isColoured={false}
          isSpelledOut
        />
        <View style={styles.divider} />
        <View style={styles.word}>
          <NumberWord
            value={pair.wordNumber}
            maxFontSize={sizes.maxWord}
            minFontSize={sizes.minWord}
            isColoured={false}
          />
          <IconButton
            icon="volume-high"
            label="Wort anhören"
            size={sizes.speaker}
            onPress={() => void speak(wordSpeech)}
          />
        </View>
      </Card>
      <SessionFooter>
        <JudgementTile label="passt" icon="checkmark-circle" onPress={() => onJudge('match')} />
        <JudgementTile
          label="passt nicht"
          icon="close-circle"
          onPress={() => onJudge('mismatch')}
        />
      </SessionFooter>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-evenly', gap: 0, paddingHorizontal: spacing.lg },
  divider: { height: 1, backgroundColor: colours.border },
  word: { alignItems: 'center', gap: spacing.md },
});
