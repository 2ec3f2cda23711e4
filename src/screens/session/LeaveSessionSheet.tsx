import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { OwlPrompt } from '../../components/ui/OwlPrompt';
import { Sheet } from '../../components/ui/Sheet';
import { SESSION_SENTENCES } from '../../domain/speech/sentences/sessionSentences';
import { createSentenceSpeech } from '../../domain/speech/speechSegment';
import { useInstruction } from '../../hooks/useSpeech';

interface LeaveSessionSheetProps {
  onStay: () => void;
  onLeave: () => void;
}

export function LeaveSessionSheet({ onStay, onLeave }: LeaveSessionSheetProps): ReactElement {
  const question = SESSION_SENTENCES.confirmLeaving;
  const repeatQuestion = useInstruction(createSentenceSpeech(question));
  return (
    <Sheet label={question} onDismiss={onStay}>
      <OwlPrompt title={question} pose="think" onRepeat={repeatQuestion} />
      <Button label="Weitermachen" icon="play" onPress={onStay} />
      <Button label="Aufhören" icon="home-outline" variant="secondary" onPress={onLeave} />
    </Sheet>
  );
}
