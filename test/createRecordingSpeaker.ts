import { createTimerSpeaker } from '../src/services/createTimerSpeaker';
import type { Speaker } from '../src/services/speaker';

export interface RecordingSpeaker extends Speaker {
  /** One text per playback, with a space for each pause: "sieben und vierzig siebenundvierzig". */
  playbacks: string[];
}

/** A timer speaker that counts as audible until it is muted, and records what it is asked to say. */
export function createRecordingSpeaker(): RecordingSpeaker {
  const speaker = createTimerSpeaker();
  const playbacks: string[] = [];
  return {
    ...speaker,
    playbacks,
    getAudibility: () => (speaker.getAudibility() === 'muted' ? 'muted' : 'audible'),
    speak(segments, rate, onSegment) {
      const texts = segments.map(({ text, pauseAfterMs }) =>
        pauseAfterMs > 0 ? `${text} ` : text,
      );
      playbacks.push(texts.join('').trim());
      return speaker.speak(segments, rate, onSegment);
    },
  };
}
