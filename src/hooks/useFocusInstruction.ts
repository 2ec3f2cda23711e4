import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { createSentenceSpeech } from '../domain/speech/speechSegment';
import { useSpeech } from './useSpeech';

/**
 * For a tab, which stays mounted: speaks `sentences` whenever it gains the focus or they change.
 * Returns the function that repeats them.
 */
export function useFocusInstruction(sentences: readonly string[]): () => void {
  const { speak } = useSpeech();
  const isFocused = useIsFocused();
  const speakInstruction = (): void => void speak(sentences.flatMap(createSentenceSpeech));
  const speakOnFocus = useEffectEvent(speakInstruction);
  const instructionText = sentences.join(' ');
  useEffect(() => {
    if (isFocused) speakOnFocus();
  }, [isFocused, instructionText]);
  return speakInstruction;
}
