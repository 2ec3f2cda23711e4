export interface Clip {
  /** The file in assets/voice, without its extension. */
  name: string;
  durationMs: number;
  /** Where each segment starts within the clip, at rate 1. */
  segmentOffsetsMs: number[];
}

/** Maps the key from `createClipKey` to its clip. */
export type VoiceManifest = Record<string, Clip>;

export const PAUSE_CLIP_NAME = 'silent_pause';

export function createClipKey(segmentTexts: readonly string[]): string {
  return segmentTexts.join('|');
}
