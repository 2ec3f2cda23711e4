import { statSync } from 'node:fs';

import { sumValues } from '../../src/domain/math';
import { MAX_NUMBER } from '../../src/domain/numbers/numberRange';
import { formatNumberWord } from '../../src/domain/numbers/numberWord';
import { ALL_SENTENCES } from '../../src/domain/speech/sentences/allSentences';
import { createNumberSpeech, type PlaybackMode } from '../../src/domain/speech/speechSegment';
import { PAUSE_CLIP_NAME } from '../../src/services/voice/clip';
import { planPlayback } from '../../src/services/voice/planPlayback';
import { VOICE_MANIFEST } from '../../src/services/voice/voiceManifest.generated';
import { listClipDefinitions } from './clipCatalogue';
import { getClipPath, listClipNames, readClipDurationMs } from './clipFiles';
import { createManifest } from './createManifest';

const MAX_BYTE_COUNT = 12_000_000;

const TEXTS_BY_CLIP_NAME = new Map([
  [PAUSE_CLIP_NAME, ''],
  ...listClipDefinitions().map(({ name, segmentTexts }) => [name, segmentTexts.join('')] as const),
]);

function isSpeltByClips(value: number, mode: PlaybackMode): boolean {
  const segments = createNumberSpeech(value, mode);
  const { tracks, segmentStartsMs } = planPlayback(segments);
  const spelling = tracks.map(({ clipName }) => TEXTS_BY_CLIP_NAME.get(clipName) ?? '?').join('');
  return spelling === formatNumberWord(value) && segmentStartsMs.length === segments.length;
}

function listValues(maxValue: number): number[] {
  return Array.from({ length: maxValue + 1 }, (_, value) => value);
}

describe('voice set (after a failure, run `npm run generate:voice`)', () => {
  it('has a clip for every sentence', () => {
    expect(ALL_SENTENCES.filter((sentence) => !(sentence in VOICE_MANIFEST))).toEqual([]);
  });

  it('has a manifest that matches the audio files', () => {
    expect(VOICE_MANIFEST).toEqual(createManifest(listClipDefinitions(), readClipDurationMs));
  });

  it('has no audio file that nothing plays', () => {
    expect(listClipNames().sort()).toEqual([...TEXTS_BY_CLIP_NAME.keys()].sort());
  });

  it('stays under 12 MB', () => {
    const byteCounts = listClipNames().map((name) => statSync(getClipPath(name)).size);

    expect(sumValues(byteCounts)).toBeLessThan(MAX_BYTE_COUNT);
  });

  it('gives the synthesiser words, never digits', () => {
    expect(ALL_SENTENCES.filter((sentence) => /\d/.test(sentence))).toEqual([]);
  });

  it('spells every number as a whole word', () => {
    expect(listValues(MAX_NUMBER).filter((value) => !isSpeltByClips(value, 'whole'))).toEqual([]);
  });

  it('has a clip for every piece of split speech', () => {
    // A piece depends only on its own group of three digits.
    const values = [...listValues(999).flatMap((group) => [group, group * 1000]), MAX_NUMBER];

    expect(values.filter((value) => !isSpeltByClips(value, 'split'))).toEqual([]);
  });
});
