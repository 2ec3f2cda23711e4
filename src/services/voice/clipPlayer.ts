export interface PlayerPosition {
  trackIndex: number;
  /** Within the track, at rate 1. */
  offsetMs: number;
}

/** Plays clips one after another. `play` and `getPosition` may throw. */
export interface ClipPlayer {
  play(clipNames: readonly string[], rate: number): void;
  getPosition(): PlayerPosition;
  stop(): void;
  /** Stops, and discards the native player so that the next `play` starts with a new one. */
  reset(): void;
}
