import { splitNumberWord } from '../numbers/numberWord';
import { getDigit } from '../numbers/placeValue';
import type { DigitPair } from '../numbers/reversal';
import { PRACTICE_SENTENCES } from './sentences/practiceSentences';
import {
  createCardSpeech,
  createNumberSpeech,
  createSentenceSpeech,
  type SpeechSegment,
} from './speechSegment';

/** The pieces, then the whole word. A word of one piece is spoken once. */
export function createSolutionSpeech(value: number): SpeechSegment[] {
  const wholeSpeech = createNumberSpeech(value, 'whole');
  if (splitNumberWord(value).length === 1) return wholeSpeech;
  return [...createNumberSpeech(value, 'split'), ...wholeSpeech];
}

/** The pieces, the cards of each swapped pair ("vierzig und sieben"), then the whole word. */
export function createCorrectionSpeech(
  value: number,
  swappedPairs: readonly DigitPair[],
): SpeechSegment[] {
  const cardSpeech = swappedPairs.flatMap(({ tens, units }) =>
    createCardSpeech(
      value,
      [tens, units].filter((placeValue) => getDigit(value, placeValue) > 0),
    ),
  );
  return [
    ...createSentenceSpeech(PRACTICE_SENTENCES.swapDigits),
    ...createNumberSpeech(value, 'split'),
    ...cardSpeech,
    ...createNumberSpeech(value, 'whole'),
  ];
}
