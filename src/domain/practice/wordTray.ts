import { isCardSpeech } from '../numbers/parseTranscript';
import { MAX_NUMBER } from '../numbers/numberRange';
import { formatNumberWord, splitNumberWord } from '../numbers/numberWord';
import { findReversedDigits } from '../numbers/reversal';
import { exchangeTeenTy, listTeenTyPairs } from '../numbers/teenTy';
import { shuffleElements, type RandomSource } from '../random';

type BuiltWord = { kind: 'answer'; answer: string } | { kind: 'card_speech' };

/** Without fillers, the tray for 7 would hold only its answer. */
const MIN_PIECE_COUNT = 6;
const FILLER_VALUES = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 30, 40, 50, 60, 70, 80, 90];

/** What each piece adds to its group of three digits; "und" and "tausend" add nothing. */
const PIECE_VALUES = new Map<string, number>([
  ...[1, 11, 12, ...FILLER_VALUES, 100, 200, 300, 400, 500, 600, 700, 800, 900, MAX_NUMBER].map(
    (value) => [formatNumberWord(value), value] as const,
  ),
  ['ein', 1],
  ['sech', 6],
  ['sieb', 7],
]);

function listPieces(value: number): string[] {
  return splitNumberWord(value).map((segment) => segment.text);
}

function countCopies(pieces: readonly string[], piece: string): number {
  return pieces.filter((candidate) => candidate === piece).length;
}

/** One reversal and one partner, as in Explore; those of both groups would overflow a phone. */
function listTrayDistractors(target: number): number[] {
  const reversedDigits = findReversedDigits(target);
  const teenTyPartner = exchangeTeenTy(target, listTeenTyPairs(target).slice(0, 1));
  return reversedDigits === null ? [teenTyPartner] : [Number(reversedDigits), teenTyPartner];
}

/** Six to eleven shuffled pieces, with enough copies to build `target` or either distractor. */
export function createWordTray(target: number, random: RandomSource): string[] {
  const tray = listPieces(target);
  for (const pieces of listTrayDistractors(target).map(listPieces)) {
    for (const piece of pieces) {
      if (countCopies(tray, piece) < countCopies(pieces, piece)) tray.push(piece);
    }
  }
  const fillers = shuffleElements(random, FILLER_VALUES.map(formatNumberWord))
    .filter((piece) => !tray.includes(piece))
    .slice(0, Math.max(0, MIN_PIECE_COUNT - tray.length));
  return shuffleElements(random, [...tray, ...fillers]);
}

/** "tausend" and "einhundertundeins" are as correct as the forms that the app writes. */
function normalisePieces(pieces: readonly string[]): string[] {
  const isOptionalConjunction = (piece: string, index: number): boolean =>
    piece === 'und' &&
    index < pieces.length - 1 &&
    /(hundert|tausend)$/.test(pieces[index - 1] ?? '');
  const requiredPieces = pieces.filter((piece, index) => !isOptionalConjunction(piece, index));
  return pieces[0] === 'tausend' ? ['ein', ...requiredPieces] : requiredPieces;
}

function parsePieces(builtPieces: readonly string[]): number | null {
  const pieces = normalisePieces(builtPieces);
  const value = pieces.reduce(
    (sum, piece) => (piece === 'tausend' ? sum * 1000 : sum + (PIECE_VALUES.get(piece) ?? 0)),
    0,
  );
  return value <= MAX_NUMBER && formatNumberWord(value) === pieces.join('') ? value : null;
}

/** Pieces that form no number word are returned as built, which `classifyAnswer` calls 'other'. */
export function readBuiltWord(pieces: readonly string[], target: number): BuiltWord {
  const value = parsePieces(pieces);
  if (value !== null) return { kind: 'answer', answer: String(value) };
  if (isCardSpeech(pieces.join(' '), target)) return { kind: 'card_speech' };
  return { kind: 'answer', answer: pieces.join('') };
}
