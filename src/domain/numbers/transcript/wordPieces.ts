/** How recognisers and children render each piece of a number word. The first match wins. */
const PIECE_SPELLINGS = {
  zig: '(?:t?z|s+)(?:ig|ich|ick?|ik|isch)|zg',
  null: 'null?',
  ein: '[ea]in[se]?',
  // Before "zwei", whose "zwo" it starts with.
  zwoelf: 'zw(?:oe|o|e)le?f',
  zwei: 'zw(?:[ea]i|o+|ee)',
  drei: 'dr[ea]i',
  vier: 'vie?r|fie?r|[fv][uo]er(?=t?z)',
  fuenf: 'fuenn?ef|fue?[nm]f|fu(?:ff|ch)(?=t?z)',
  sechs: 'sech(?:s(?!i[gc]))?|sex|seks',
  sieben: 'sie?be?n|simme|siem|sieb|si[bp](?=t?z)',
  acht: 'acht|ach(?=z)',
  neun: 'neun|noin',
  zehn: 'zehe?n|zee?n',
  elf: 'o?elf',
  zwan: 'zwan',
  hundert: 'hun[dn](?:er[td]|[ae]t)',
  tausend: '[td]au[sz]en[dt]?|tsd',
  million: 'mill?ion(?:en)?|mio',
  und: 'un[dt]?|n(?=zwan|drei|vier|fuenf|sech|sieb|acht|neun)',
} as const;

export type WordPiece = keyof typeof PIECE_SPELLINGS;

const PIECE_PATTERNS = Object.entries(PIECE_SPELLINGS).map(([piece, spelling]) => ({
  piece: piece as WordPiece,
  pattern: new RegExp(`^(?:${spelling})`),
}));

/** Colloquial "fünfe", "zwölfe". */
const COUNTING_SUFFIX_PATTERN = /(zwei|drei|vier|fuenf|sechs|acht|neun|zehn|elf|zwoelf)e$/;
const TRANSLITERATIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
/** Shorter words lie one letter away from everyday ones: "lieben", "wundert". */
const MIN_CORRECTABLE_LENGTH = 8;
/** The longest number word has 65 letters. */
const MAX_CORRECTABLE_LENGTH = 80;

export function normaliseSpelling(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüß]/g, (letter) => TRANSLITERATIONS[letter] ?? letter);
}

/** Returns null unless the whole normalised `word` consists of pieces. */
export function splitIntoPieces(word: string): WordPiece[] | null {
  const pieces: WordPiece[] = [];
  let rest = word.replace(COUNTING_SUFFIX_PATTERN, '$1');
  while (rest !== '') {
    const match = PIECE_PATTERNS.find(({ pattern }) => pattern.test(rest));
    if (!match) return null;
    pieces.push(match.piece);
    rest = rest.replace(match.pattern, '');
  }
  return pieces;
}

function listSingleEdits(word: string): string[] {
  return Array.from({ length: word.length + 1 }).flatMap((_, index) => {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...LETTERS.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
    ];
  });
}

/** Lists each reading of a long `word` with one letter added, dropped, replaced or transposed. */
export function listCorrections(word: string): WordPiece[][] {
  if (word.length < MIN_CORRECTABLE_LENGTH || word.length > MAX_CORRECTABLE_LENGTH) return [];
  const readings = listSingleEdits(word)
    .map(splitIntoPieces)
    .filter((pieces) => pieces !== null);
  return [...new Map(readings.map((pieces) => [pieces.join(' '), pieces])).values()];
}
