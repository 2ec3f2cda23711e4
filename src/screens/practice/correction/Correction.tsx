import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { OwlPrompt } from '../../../components/ui/OwlPrompt';
import { listSwappedPairs } from '../../../domain/practice/swappedPairs';
import { createCorrectionSpeech } from '../../../domain/speech/feedbackSpeech';
import { PRACTICE_SENTENCES } from '../../../domain/speech/sentences/practiceSentences';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import { useInstruction } from '../../../hooks/useSpeech';
import { SessionFooter } from '../../session/SessionFooter';
import type { FeedbackProps } from '../feedback/feedbackProps';
import { MirroredDigits } from '../feedback/MirroredDigits';
import { PairCards } from './PairCards';
import { SwapDiagram } from './SwapDiagram';

interface CorrectionProps extends FeedbackProps {
  answer: string;
}

/** Follows a reversal in every direction. There is no second attempt. */
export function Correction({
  target,
  answer,
  writtenDigits,
  onContinue,
}: CorrectionProps): ReactElement {
  const { isShort } = useLayoutClass();
  const swappedPairs = listSwappedPairs(target, answer);
  const repeatSpeech = useInstruction(createCorrectionSpeech(target, swappedPairs));
  const [replayCount, setReplayCount] = useState(0);

  function replayCorrection(): void {
    setReplayCount(replayCount + 1);
    repeatSpeech();
  }

  return (
    <>
      <OwlPrompt
        eyebrow="Zahlendreher"
        title={PRACTICE_SENTENCES.swapDigits}
        pose="think"
        onRepeat={replayCorrection}
      />
      <Card style={styles.card}>
        <SwapDiagram
          target={target}
          answer={answer}
          writtenDigits={writtenDigits}
          swappedPairs={swappedPairs}
          replayCount={replayCount}
        />
        <PairCards target={target} pairs={swappedPairs} />
        <MirroredDigits writtenDigits={writtenDigits} />
      </Card>
      <SessionFooter>
        <IconButton
          icon="refresh"
          label="Noch einmal zeigen"
          size={isShort ? 48 : 60}
          onPress={replayCorrection}
        />
        <Button
          label="Weiter"
          icon="arrow-forward"
          style={styles.continueButton}
          onPress={onContinue}
        />
      </SessionFooter>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  continueButton: { flex: 1 },
});
