import type { Speaker } from './speaker';
import { createSpeaker } from './voice/createSpeaker';

/** A silent speaker with the timing of the real voice. Its audibility is 'unavailable'. */
export function createTimerSpeaker(): Speaker {
  return createSpeaker(null);
}
