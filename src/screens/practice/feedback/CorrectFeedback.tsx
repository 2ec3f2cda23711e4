import type { ReactElement } from 'react';

import { NumberWord } from '../../../components/numbers/NumberWord';
import { createSolutionSpeech } from '../../../domain/speech/feedbackSpeech';
import { PRACTICE_SENTENCES } from '../../../domain/speech/sentences/practiceSentences';
import { createSentenceSpeech } from '../../../domain/speech/speechSegment';
import { FeedbackSheet } from '../../session/FeedbackSheet';
import type { FeedbackProps } from './feedbackProps';
import { createMirroredDigitSpeech, MirroredDigits } from './MirroredDigits';

export function CorrectFeedback({
  target,
  writtenDigits,
  onContinue,
}: FeedbackProps): ReactElement {
  const speech = [
    ...createSentenceSpeech(PRACTICE_SENTENCES.correct),
    ...createMirroredDigitSpeech(writtenDigits),
    ...createSolutionSpeech(target),
  ];
  return (
    <FeedbackSheet
      isCorrect
      title={PRACTICE_SENTENCES.correct}
      speech={speech}
      onContinue={onContinue}
    >
      <NumberWord value={target} maxFontSize={24} minFontSize={15} alignment="flex-start" />
      <MirroredDigits writtenDigits={writtenDigits} />
    </FeedbackSheet>
  );
}
