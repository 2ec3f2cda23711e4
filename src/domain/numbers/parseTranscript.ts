import { getCardValue, listNonzeroPlaceValues } from './placeValue';
import { findNumberPhrase } from './transcript/findNumberPhrase';
import { listNumberPieces, readNumberPieces } from './transcript/numberGrammar';

/** Returns the one number in a recogniser's transcript. Two numbers, none or any doubt give null. */
export function parseTranscript(transcript: string): number | null {
  const pieces = findNumberPhrase(transcript);
  return pieces && readNumberPieces(pieces);
}

/** Lets "ein" before "hundert" or "tausend" and a "tausend" that a later card repeats be left out. */
function createCardPattern(target: number): RegExp {
  const cards = listNonzeroPlaceValues(target).map((placeValue) =>
    listNumberPieces(getCardValue(target, placeValue)).join(' '),
  );
  const source = cards
    .join(' (?:und )?')
    .replace(/^ein (?=hundert|tausend)/, '(?:ein )?')
    .replace(/ tausend(?=.* tausend)/g, '(?: tausend)?');
  return new RegExp(`^${source}$`);
}

/** True where `target` is named by its place-value cards and not by its word: "vierzig und sieben". */
export function isCardSpeech(transcript: string, target: number): boolean {
  const pieces = findNumberPhrase(transcript);
  if (!pieces?.includes('und') || readNumberPieces(pieces) !== null) return false;
  return createCardPattern(target).test(pieces.join(' '));
}
