import { PAUSE_MS, type SpeechSegment } from '../../domain/speech/speechSegment';
import { createClipKey, PAUSE_CLIP_NAME, type Clip } from './clip';
import { VOICE_MANIFEST } from './voiceManifest.generated';

/** All times count from the start of the playback, at rate 1. */
export interface PlaybackPlan {
  /** The last track is always a pause. */
  tracks: { clipName: string; startMs: number }[];
  segmentStartsMs: number[];
  durationMs: number;
}

const PAUSE_CLIP: Clip = { name: PAUSE_CLIP_NAME, durationMs: PAUSE_MS, segmentOffsetsMs: [] };
const ESTIMATED_MS_PER_CHARACTER = 80;

function groupIntoWords(segments: readonly SpeechSegment[]): string[][] {
  const words: string[][] = [];
  let pieces: string[] = [];
  segments.forEach(({ text, pauseAfterMs }, index) => {
    pieces.push(text);
    if (pauseAfterMs > 0 || index === segments.length - 1) {
      words.push(pieces);
      pieces = [];
    }
  });
  return words;
}

/** A text without a clip keeps its caption on screen for about as long as it takes to say. */
function estimateClip(text: string): Clip {
  return {
    name: text,
    durationMs: text.length * ESTIMATED_MS_PER_CHARACTER,
    segmentOffsetsMs: [0],
  };
}

/** Covers a word with the longest clips that spell it, since every join is audible. */
function chooseClips(pieces: readonly string[]): Clip[] {
  const [firstPiece] = pieces;
  if (firstPiece === undefined) return [];
  for (let pieceCount = pieces.length; pieceCount > 0; pieceCount -= 1) {
    const clip = VOICE_MANIFEST[createClipKey(pieces.slice(0, pieceCount))];
    if (clip) return [clip, ...chooseClips(pieces.slice(pieceCount))];
  }
  return [estimateClip(firstPiece), ...chooseClips(pieces.slice(1))];
}

export function planPlayback(segments: readonly SpeechSegment[]): PlaybackPlan {
  const plan: PlaybackPlan = { tracks: [], segmentStartsMs: [], durationMs: 0 };
  const clips = groupIntoWords(segments).flatMap((pieces) => [...chooseClips(pieces), PAUSE_CLIP]);
  for (const clip of clips) {
    const startMs = plan.durationMs;
    plan.tracks.push({ clipName: clip.name, startMs });
    plan.segmentStartsMs.push(...clip.segmentOffsetsMs.map((offsetMs) => startMs + offsetMs));
    plan.durationMs += clip.durationMs;
  }
  return plan;
}
