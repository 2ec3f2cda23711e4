import type { SpeechSegment } from '../domain/speech/speechSegment';

/** In every state but 'audible', screens show captions and `onSegment` runs on a timer. */
export type Audibility = 'audible' | 'muted' | 'volume_zero' | 'unavailable';

export type PlaybackOutcome = 'finished' | 'stopped';

export interface Speaker {
  /** Stops the previous playback. Calls `onSegment` as each segment starts. Never rejects. */
  speak(
    segments: readonly SpeechSegment[],
    rate: number,
    onSegment: (index: number) => void,
  ): Promise<PlaybackOutcome>;
  stop(): void;
  setMuted(isMuted: boolean): void;
  getAudibility: () => Audibility;
  /** Returns the function that unsubscribes. */
  subscribeToAudibility: (onChange: () => void) => () => void;
}
