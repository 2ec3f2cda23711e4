import type { ReactElement } from 'react';

import { OwlPrompt } from '../../components/ui/OwlPrompt';
import { createFeedbackSpeech, getFeedbackTitle } from '../../domain/detective/detectiveSpeech';
import type { DetectiveTask } from '../../domain/practice/task';
import { DETECTIVE_SENTENCES } from '../../domain/speech/sentences/detectiveSentences';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useSpeech } from '../../hooks/useSpeech';
import { FeedbackSheet } from '../session/FeedbackSheet';
import { PairComparison } from './PairComparison';
import { TrapExplanation } from './TrapExplanation';

interface DetectiveFeedbackProps {
  task: DetectiveTask;
  onContinue: () => void;
}

/** Explains the pair after right and wrong judgements alike. */
export function DetectiveFeedback({ task, onContinue }: DetectiveFeedbackProps): ReactElement {
  const { isShort } = useLayoutClass();
  const { speak } = useSpeech();
  const speech = createFeedbackSpeech(task);
  return (
    <>
      {!isShort && (
        <OwlPrompt
          eyebrow="Detektiv"
          title={DETECTIVE_SENTENCES.question}
          pose="detective"
          onRepeat={() => void speak(speech)}
        />
      )}
      <PairComparison pair={task} />
      <FeedbackSheet
        isCorrect={task.correct}
        title={getFeedbackTitle(task)}
        speech={speech}
        onContinue={onContinue}
      >
        <TrapExplanation pair={task} />
      </FeedbackSheet>
    </>
  );
}
