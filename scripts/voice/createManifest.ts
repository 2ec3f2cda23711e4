import { sumValues } from '../../src/domain/math';
import type { VoiceManifest } from '../../src/services/voice/clip';
import type { ClipDefinition } from './clipCatalogue';

/** Inside a word, "und" is much shorter than its own clip. */
const JOINED_UND_MS = 300;
/** Around "und", proportional boundaries lie this much later than a forced alignment puts them. */
const UND_BOUNDARY_CORRECTION_MS = 110;

/** A clip holds no boundaries, so its duration is shared out as its pieces' own clips suggest. */
function estimateSegmentOffsets(
  segmentTexts: readonly string[],
  durationMs: number,
  getPieceDurationMs: (text: string) => number,
): number[] {
  const weights = segmentTexts.map((text) =>
    text === 'und' ? JOINED_UND_MS : getPieceDurationMs(text),
  );
  const correctionMs = segmentTexts.includes('und') ? UND_BOUNDARY_CORRECTION_MS : 0;
  return weights.map((_, index) => {
    const share = sumValues(weights.slice(0, index)) / sumValues(weights);
    return Math.max(0, Math.round(share * durationMs - correctionMs));
  });
}

export function createManifest(
  definitions: readonly ClipDefinition[],
  getDurationMs: (clipName: string) => number,
): VoiceManifest {
  function getPieceDurationMs(text: string): number {
    const definition = definitions.find(({ key }) => key === text);
    if (!definition) throw new Error(`definitions has no clip for the piece "${text}"`);
    return getDurationMs(definition.name);
  }

  return Object.fromEntries(
    definitions.map(({ key, name, segmentTexts }) => {
      const durationMs = getDurationMs(name);
      const segmentOffsetsMs = estimateSegmentOffsets(segmentTexts, durationMs, getPieceDurationMs);
      return [key, { name, durationMs, segmentOffsetsMs }];
    }),
  );
}
