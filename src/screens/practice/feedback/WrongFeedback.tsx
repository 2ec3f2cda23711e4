import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaterialPicture } from '../../../components/material/MaterialPicture';
import { NumberWord } from '../../../components/numbers/NumberWord';
import { PlaceBoxRow } from '../../../components/numbers/PlaceBoxRow';
import { Card } from '../../../components/ui/Card';
import { SchoolText } from '../../../components/ui/SchoolText';
import { Text } from '../../../components/ui/Text';
import { formatDigits, isDigitString } from '../../../domain/numbers/digitString';
import { countDigits } from '../../../domain/numbers/placeValue';
import type { ErrorType } from '../../../domain/practice/task';
import { createSolutionSpeech } from '../../../domain/speech/feedbackSpeech';
import { PRACTICE_SENTENCES } from '../../../domain/speech/sentences/practiceSentences';
import { createSentenceSpeech } from '../../../domain/speech/speechSegment';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import { colours, radii, spacing } from '../../../theme/theme';
import { FeedbackSheet } from '../../session/FeedbackSheet';
import type { FeedbackProps } from './feedbackProps';
import { createMirroredDigitSpeech, MirroredDigits } from './MirroredDigits';

interface WrongFeedbackProps extends FeedbackProps {
  answer: string;
  errorType: ErrorType;
}

const ADVICE: Partial<Record<ErrorType, string>> = {
  teen_ty: PRACTICE_SENTENCES.teenTyAdvice,
  zero_misplaced: PRACTICE_SENTENCES.zeroAdvice,
};

/** The right answer from every side, after any error but a reversal. */
export function WrongFeedback({
  target,
  answer,
  errorType,
  writtenDigits,
  onContinue,
}: WrongFeedbackProps): ReactElement {
  const { isShort, gap } = useLayoutClass();
  const title = PRACTICE_SENTENCES.showSolution;
  const advice = ADVICE[errorType] ?? PRACTICE_SENTENCES.willRepeat;
  const speech = [
    ...createSentenceSpeech(title),
    ...createSolutionSpeech(target),
    ...createSentenceSpeech(advice),
    ...createMirroredDigitSpeech(writtenDigits),
  ];
  return (
    <>
      <View style={styles.givenAnswer}>
        <Text variant="eyebrow">Deine Antwort</Text>
        <SchoolText
          fontSize={isShort ? 18 : 24}
          colour={colours.textSecondary}
          numberOfLines={1}
          style={styles.answerText}
        >
          {isDigitString(answer) ? formatDigits(answer) : answer}
        </SchoolText>
      </View>
      <Card style={[styles.solution, { gap }]}>
        <PlaceBoxRow
          digits={String(target)}
          boxCount={countDigits(target)}
          boxHeight={isShort ? 52 : 96}
          spokenValue={target}
        />
        <NumberWord
          value={target}
          maxFontSize={isShort ? 26 : 34}
          minFontSize={isShort ? 15 : 20}
        />
        <MaterialPicture value={target} isColoured />
      </Card>
      <FeedbackSheet isCorrect={false} title={title} speech={speech} onContinue={onContinue}>
        <Text variant={isShort ? 'caption' : 'body'}>{advice}</Text>
        <MirroredDigits writtenDigits={writtenDigits} />
      </FeedbackSheet>
    </>
  );
}

const styles = StyleSheet.create({
  givenAnswer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colours.inset,
  },
  answerText: { flexShrink: 1 },
  solution: { flex: 1 },
});
