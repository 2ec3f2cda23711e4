import { MAX_NUMBER } from '../numberRange';
import { formatNumberWord } from '../numberWord';
import { normaliseSpelling, splitIntoPieces, type WordPiece } from './wordPieces';

export function listNumberPieces(value: number): WordPiece[] {
  const pieces = splitIntoPieces(normaliseSpelling(formatNumberWord(value)).replace(' ', ''));
  if (!pieces) throw new Error(`PIECE_SPELLINGS does not cover the word for value ${value}`);
  return pieces;
}

const VALUES_BELOW_HUNDRED = new Map(
  Array.from({ length: 99 }, (_, index) => [listNumberPieces(index + 1).join(' '), index + 1]),
);

type PieceReader = (pieces: readonly WordPiece[]) => number | null;

/** Reads "[factor] scale [[und] remainder]", in which `readPart` reads factor and remainder. */
function readScaled(
  pieces: readonly WordPiece[],
  scalePiece: WordPiece,
  scale: number,
  readPart: PieceReader,
): number | null {
  const scaleIndex = pieces.indexOf(scalePiece);
  if (scaleIndex === -1) return readPart(pieces);

  const tail = pieces.slice(scaleIndex + 1);
  const factor = scaleIndex === 0 ? 1 : readPart(pieces.slice(0, scaleIndex));
  const remainder = tail.length === 0 ? 0 : readPart(tail[0] === 'und' ? tail.slice(1) : tail);
  if (factor === null || remainder === null || factor >= scale || remainder >= scale) return null;
  return factor * scale + remainder;
}

function readBelowHundred(pieces: readonly WordPiece[]): number | null {
  return VALUES_BELOW_HUNDRED.get(pieces.join(' ')) ?? null;
}

/** Includes the colloquial "elfhundert" to "neunzehnhundert", but no "zehnhundert". */
function readHundreds(pieces: readonly WordPiece[]): number | null {
  const value = readScaled(pieces, 'hundert', 100, readBelowHundred);
  if (value === null) return null;
  return value < 1000 || (value >= 1100 && value < 2000) ? value : null;
}

/** Returns null unless the pieces are exactly one number word. */
export function readNumberPieces(pieces: readonly WordPiece[]): number | null {
  const phrase = pieces.join(' ');
  if (phrase === 'null') return 0;
  if (phrase === 'million' || phrase === 'ein million') return MAX_NUMBER;
  return readScaled(pieces, 'tausend', 1000, readHundreds);
}
