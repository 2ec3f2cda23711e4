import { MAX_NUMBER } from '../numberRange';
import { listNumberPieces, readNumberPieces } from './numberGrammar';
import { listCorrections, normaliseSpelling, splitIntoPieces, type WordPiece } from './wordPieces';

/** Text that changes or negates the number beside it. */
const DISQUALIFYING_PATTERNS = [
  /(?:^|[\s\d])[-−]\s?\d/,
  /\b(?:minus|komma|halbe?|nicht|keine?|dutzend)\b/,
  // Probably a misheard factor: "vier" or "neun".
  /\b(?:fuer|wir|nein|neu) (?:hundert|tausend)/,
  // Probably one word that was split: "achtzehn", "siebzehn".
  /\b(?:ach|sie|sib) zehn/,
];
/** Far more than one utterance. Correcting every word of a longer text would block the UI. */
const MAX_TRANSCRIPT_LENGTH = 1000;
/** One to three digits followed by groups of exactly three are one number: "2 100", "1.000". */
const TOKEN_PATTERN = /\d{1,3}(?:[.\s]\d{3})+(?![.,:/]?\d)|\d+(?:[.,:/]\d+)*|[a-z]+/g;
const HESITATION_PATTERN = /^(?:[aeou]e?h+m*|a?e+m*|h?m+h?m*)$/;
/** An unknown word with such a stem is a garbled number or a place value, so it is no filler. */
const NUMBER_STEM_PATTERN = /hund[aer]|taus[ae]?n|[mb]ill?i[ao]|mrd|zig|zich|zehn|[dn]dreiss/;
const ARTICLES = ['ein', 'eine'];
const PIECES_AFTER_FACTOR: readonly WordPiece[] = ['und', 'hundert', 'tausend', 'million'];
/** Fillers that would otherwise split into pieces. */
const PIECE_HOMOGRAPHS = ['sich', 'nacht'];

type Token = WordPiece[] | 'filler' | 'invalid';

function readDigits(text: string, previousPiece: WordPiece | undefined): Token {
  if (!/^(?:0|[1-9]\d*|[1-9]\d{0,2}(?:[.\s]\d{3})+)$/.test(text)) return 'invalid';
  const value = Number(text.replace(/\D/g, ''));
  if (value > MAX_NUMBER) return 'invalid';
  // "3 10" may be two numbers, and "200 1000" either 200 000 or 201 000.
  if (value === 10 && previousPiece && !PIECES_AFTER_FACTOR.includes(previousPiece)) {
    return 'invalid';
  }
  if (value === 1000 && previousPiece === 'hundert') return 'invalid';
  return listNumberPieces(value);
}

function readWord(word: string): Token {
  if (PIECE_HOMOGRAPHS.includes(word)) return 'filler';
  const pieces = splitIntoPieces(word);
  if (pieces) return pieces;

  const [correction, ...otherCorrections] = listCorrections(word).filter(
    (candidate) => readNumberPieces(candidate) !== null,
  );
  if (correction) return otherCorrections.length === 0 ? correction : 'invalid';
  return NUMBER_STEM_PATTERN.test(word) ? 'invalid' : 'filler';
}

function readToken(text: string, previousPiece: WordPiece | undefined): Token {
  return /\d/.test(text) ? readDigits(text, previousPiece) : readWord(text);
}

/** "eine 47" and "ein Moment" hold an article; "ein und zwanzig" and a lone "ein" do not. */
function isArticle(text: string, nextText: string | undefined): boolean {
  if (!ARTICLES.includes(text) || nextText === undefined) return false;
  const nextPiece = splitIntoPieces(nextText)?.[0];
  return nextPiece === undefined || !PIECES_AFTER_FACTOR.includes(nextPiece);
}

/** "und 47" starts with a conjunction, but "und vierzig" may have lost its units. */
function dropConjunction(pieces: WordPiece[]): WordPiece[] {
  return pieces[0] === 'und' && pieces[2] !== 'zig' ? pieces.slice(1) : pieces;
}

/** Returns the pieces of the only run of number words and digits, or null without exactly one. */
export function findNumberPhrase(transcript: string): WordPiece[] | null {
  if (transcript.length > MAX_TRANSCRIPT_LENGTH) return null;
  const text = normaliseSpelling(transcript).replace(/&/g, ' und ');
  if (DISQUALIFYING_PATTERNS.some((pattern) => pattern.test(text))) return null;
  const tokenTexts = (text.match(TOKEN_PATTERN) ?? []).filter(
    (tokenText) => !HESITATION_PATTERN.test(tokenText),
  );

  let run: WordPiece[] = [];
  const runs = [run];
  for (const [index, tokenText] of tokenTexts.entries()) {
    if (run.length === 0 && isArticle(tokenText, tokenTexts[index + 1])) continue;
    const token = readToken(tokenText, run.at(-1));
    if (token === 'invalid') return null;
    if (token === 'filler') {
      run = [];
      runs.push(run);
    } else {
      run.push(...token);
    }
  }

  const [phrase, ...otherPhrases] = runs.map(dropConjunction).filter((pieces) => pieces.length > 0);
  return phrase && otherPhrases.length === 0 ? phrase : null;
}
