import { createNumberSpeech, type PlaybackMode } from '../../../domain/speech/speechSegment';
import { useSpeech } from '../../../hooks/useSpeech';
import { selectValue } from '../../../stores/exploreStore';
import { useExploreStore } from '../exploreContext';

/** Returns the function that speaks the current number. */
export function usePlayback(): (mode: PlaybackMode) => void {
  const { speak } = useSpeech();
  const value = useExploreStore(selectValue);
  return (mode) => void speak(createNumberSpeech(value, mode));
}
