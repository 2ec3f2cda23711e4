import { useState } from 'react';

import { createSentenceSpeech, type SpeechSegment } from '../../../domain/speech/speechSegment';
import { useInstruction, useSpeech } from '../../../hooks/useSpeech';

export interface TaskPrompt {
  /** The instruction, or the message that stands in for it. */
  title: string;
  isMessage: boolean;
  repeat: () => void;
  /** Shows and speaks why an input was not scored. */
  showMessage: (sentence: string) => void;
  clearMessage: () => void;
}

/** Speaks `instruction` and then `followingSpeech` when the task appears. */
export function useTaskPrompt(
  instruction: string,
  followingSpeech: readonly SpeechSegment[] = [],
): TaskPrompt {
  const { speak } = useSpeech();
  const [message, setMessage] = useState<string | null>(null);
  const title = message ?? instruction;
  const repeat = useInstruction([...createSentenceSpeech(title), ...followingSpeech]);

  function showMessage(sentence: string): void {
    setMessage(sentence);
    void speak(createSentenceSpeech(sentence));
  }

  return {
    title,
    isMessage: message !== null,
    repeat,
    showMessage,
    clearMessage: () => setMessage(null),
  };
}
