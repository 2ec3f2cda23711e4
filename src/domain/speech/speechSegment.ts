import { splitNumberWord } from '../numbers/numberWord';
import { getCardValue, listNonzeroPlaceValues, type PlaceValue } from '../numbers/placeValue';

/** The part of a number that lights up while a segment is spoken. */
export interface SpokenPart {
  value: number;
  /** An index into `splitNumberWord(value)`; null while a place-value card is spoken. */
  segmentIndex: number | null;
  placeValues: PlaceValue[];
}

export interface SpeechSegment {
  /** A sentence or a piece of a number word; the key of its clip. */
  text: string;
  /** 0 joins the segment with the next into one word. */
  pauseAfterMs: number;
  spokenPart: SpokenPart | null;
}

export type PlaybackMode = 'whole' | 'split';

/** The only pause length: between the pieces of split speech, and after a word or a sentence. */
export const PAUSE_MS = 400;

export function createSentenceSpeech(text: string): SpeechSegment[] {
  return [{ text, pauseAfterMs: PAUSE_MS, spokenPart: null }];
}

export function createNumberSpeech(value: number, mode: PlaybackMode): SpeechSegment[] {
  const wordSegments = splitNumberWord(value);
  return wordSegments.map(({ text, placeValues }, segmentIndex) => ({
    text,
    pauseAfterMs: mode === 'split' || segmentIndex === wordSegments.length - 1 ? PAUSE_MS : 0,
    spokenPart: { value, segmentIndex, placeValues },
  }));
}

/** Lights the pieces of the word but no digit, where a lit digit would give the answer away. */
export function createWordOnlySpeech(value: number): SpeechSegment[] {
  return createNumberSpeech(value, 'whole').map((segment, segmentIndex) => ({
    ...segment,
    spokenPart: { value, segmentIndex, placeValues: [] },
  }));
}

export function createPieceSpeech(value: number, segmentIndex: number): SpeechSegment[] {
  return createNumberSpeech(value, 'split').slice(segmentIndex, segmentIndex + 1);
}

/** Speaks the place-value cards of `value` in written order: "vierzig und sieben". */
export function createCardSpeech(
  value: number,
  placeValues: readonly PlaceValue[] = listNonzeroPlaceValues(value),
): SpeechSegment[] {
  return placeValues.flatMap((placeValue, index) => {
    const cardValue = getCardValue(value, placeValue);
    const spokenPart = { value, segmentIndex: null, placeValues: [placeValue] };
    const cardSegments = createNumberSpeech(cardValue, 'whole').map((segment) => ({
      ...segment,
      spokenPart,
    }));
    return index === 0 ? cardSegments : [...createSentenceSpeech('und'), ...cardSegments];
  });
}
