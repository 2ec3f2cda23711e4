import { splitNumberWord, type WordSegment } from '../numbers/numberWord';
import { getDigit, listNonzeroPlaceValues, type PlaceValue } from '../numbers/placeValue';
import { DIGIT_PAIRS } from '../numbers/reversal';
import { findTrapType, type NumberPair } from './trap';

function describeSegment({ text, placeValues }: WordSegment): string {
  // "tausend" spans its whole group, so its place values are left out of the comparison.
  return text === 'tausend' ? text : [text, ...placeValues].join();
}

/** The indexes of the pieces of `value`'s word that differ from the word of `otherValue`. */
export function listDifferingSegmentIndexes(value: number, otherValue: number): number[] {
  const otherSegments = splitNumberWord(otherValue).map(describeSegment);
  const isTeenTy = findTrapType({ number: value, wordNumber: otherValue }) === 'teen_ty';
  return splitNumberWord(value).flatMap((segment, index) => {
    // "vierzehn" and "vierzig" share their first syllable.
    const isSharedStem = isTeenTy && !/(zehn|ig)$/.test(segment.text);
    const isShared = segment.text === 'und' || otherSegments.includes(describeSegment(segment));
    return isShared || isSharedStem ? [] : [index];
  });
}

/** The place values of the cards that `value` has and `otherValue` lacks, in written order. */
export function listDifferingPlaceValues(value: number, otherValue: number): PlaceValue[] {
  return listNonzeroPlaceValues(value).filter(
    (placeValue) => getDigit(value, placeValue) !== getDigit(otherValue, placeValue),
  );
}

/** The two-digit numbers that a teen/ty trap exchanges, the teen first: [14, 40] for 314 and 340. */
export function listTeenTyNumbers({ number, wordNumber }: NumberPair): number[] {
  return DIGIT_PAIRS.filter(({ tens }) => getDigit(number, tens) !== getDigit(wordNumber, tens))
    .flatMap(({ tens, units }) =>
      [number, wordNumber].map((value) => getDigit(value, tens) * 10 + getDigit(value, units)),
    )
    .sort((left, right) => left - right);
}
