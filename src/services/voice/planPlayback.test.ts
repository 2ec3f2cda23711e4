import {
  createCardSpeech,
  createNumberSpeech,
  type SpeechSegment,
} from '../../domain/speech/speechSegment';
import { PAUSE_CLIP_NAME } from './clip';
import { planPlayback } from './planPlayback';

const PAUSE = PAUSE_CLIP_NAME;

function listClipNames(segments: SpeechSegment[]): string[] {
  return planPlayback(segments).tracks.map((track) => track.clipName);
}

describe('planPlayback', () => {
  it('joins the longest clips for a whole word', () => {
    expect(listClipNames(createNumberSpeech(21_347, 'whole'))).toEqual([
      'einundzwanzig',
      'tausend',
      'dreihundert',
      'siebenundvierzig',
      PAUSE,
    ]);
  });

  it('pauses after each piece of split speech', () => {
    expect(listClipNames(createNumberSpeech(16, 'split'))).toEqual(['sech', PAUSE, 'zehn', PAUSE]);
  });

  it('speaks each place-value card as a word of its own', () => {
    expect(listClipNames(createCardSpeech(7040)).filter((name) => name !== PAUSE)).toEqual([
      'siebentausend',
      'und',
      'vierzig',
    ]);
  });

  it('starts the segments one after another', () => {
    const segments = createNumberSpeech(727_727, 'whole');
    const { segmentStartsMs } = planPlayback(segments);

    expect(new Set(segmentStartsMs).size).toBe(segments.length);
    expect(segmentStartsMs).toEqual([...segmentStartsMs].sort((left, right) => left - right));
  });
});
