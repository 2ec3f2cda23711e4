import * as fc from 'fast-check';

import { MAX_NUMBER } from './numberRange';
import { formatNumberWord, splitNumberWord } from './numberWord';
import { isCardSpeech, parseTranscript } from './parseTranscript';

const PROPERTY_OPTIONS = { seed: 47, numRuns: 400 };
const anyValue = fc.oneof(fc.nat(100), fc.nat(10_000), fc.nat(MAX_NUMBER));

function listPieces(value: number): string[] {
  return splitNumberWord(value).map((segment) => segment.text);
}

function groupDigits(value: number, separator: string): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, separator);
}

describe('parseTranscript', () => {
  it.each<[string, number]>([
    ['47', 47],
    ['Siebenundvierzig.', 47],
    ['sieben und vierzig', 47],
    ['sieben-und-vierzig', 47],
    ['7 und 40', 47],
    ['7 & 40', 47],
    ['äh siebenundvierzig', 47],
    ['sieben ähm und vierzig', 47],
    ['das ist die 47', 47],
    ['ich glaube, das ist eine 47, oder?', 47],
    ['und das ist 47', 47],
    ['und siebenundvierzig', 47],
    ['siemunvierzich', 47],
    ['siebenundvirzig', 47],
    ['siebenundvierzgi', 47],
    ['hundertdreiundzwanzig', 123],
    ['100 23', 123],
    ['hundertundeins', 101],
    ['1.000', 1000],
    ['1 000', 1000],
    ['tausend', 1000],
    ['tausendeins', 1001],
    ['2 100', 2100],
    ['zwölfhundert', 1200],
    ['3 hundert 5', 305],
    ['7 und 40.000', 47_000],
    ['47 tausend 23', 47_023],
    ['hunderttausend', 100_000],
    ['1 Million', MAX_NUMBER],
    ['1 Mio.', MAX_NUMBER],
    ['2 Tsd.', 2000],
    ['zwei dausend', 2000],
    ['hundert ölf', 111],
    ['hundert zwölef', 112],
    ['hundert dreizen', 113],
    ['hundert fuchzehn', 115],
    ['zwo', 2],
    ['dreissig', 30],
    ['vierzich', 40],
    ['zwölfe', 12],
    ['fuffzehn', 15],
    ['sechszehn', 16],
    ['achzig', 80],
    ['eine Eins', 1],
    ['eine Null', 0],
    ['einen Moment, das ist eine Acht', 8],
  ])('reads "%s" as %d', (transcript, expected) => {
    expect(parseTranscript(transcript)).toBe(expected);
  });

  it.each([
    '',
    'Waschmaschine',
    'Klavier',
    'Achtung',
    'Nacht',
    'lieben',
    'ein Moment',
    'und',
    'sich',
  ])('finds no number in "%s"', (transcript) => {
    expect(parseTranscript(transcript)).toBeNull();
  });

  it.each([
    'vier sieben',
    'vierzig sieben',
    'siebenvierzig',
    '40 7',
    '47 oder 74',
    '47 47',
    '3 10',
    'zwei elf',
  ])('refuses the two numbers in "%s"', (transcript) => {
    expect(parseTranscript(transcript)).toBeNull();
  });

  it.each([
    '4,7',
    '4.7',
    '2 100,5',
    '3:10',
    '-4',
    'zwei Millionen',
    '1000001',
    'eine halbe Million',
    '1 Billion',
    '2 Mrd.',
  ])('refuses "%s", which is no integer in range', (transcript) => {
    expect(parseTranscript(transcript)).toBeNull();
  });

  it.each([
    'und vierzig',
    'sieben und',
    'neinundvierzig',
    'sieben hundrat',
    'für hundert',
    'ach zehn',
    '200 1000',
    '047',
    'vier Zehner',
    'nicht 47',
  ])('does not guess at "%s"', (transcript) => {
    expect(parseTranscript(transcript)).toBeNull();
  });

  it('refuses any two numbers below 100 in digits', () => {
    const values = Array.from({ length: 100 }, (_, value) => value);
    const transcripts = values.flatMap((first) => values.map((second) => `${first} ${second}`));
    expect(transcripts.filter((transcript) => parseTranscript(transcript) !== null)).toEqual([]);
  });

  it('refuses a text that is far longer than an utterance', () => {
    expect(parseTranscript(`${'Waschmaschine '.repeat(2000)}47`)).toBeNull();
  });

  it.each<[string, (value: number) => string]>([
    ['digits', String],
    ['digits grouped by periods', (value) => groupDigits(value, '.')],
    ['digits grouped by narrow spaces', (value) => groupDigits(value, '\u202F')],
    ['word', formatNumberWord],
    ['spaced word', (value) => listPieces(value).join(' ')],
    ['word between fillers', (value) => `Äh, das ist die ${formatNumberWord(value)}, glaube ich.`],
    ['word without "ein"', (value) => formatNumberWord(value).replace(/^ein(?=hundert|taus)/, '')],
    [
      'word with "und"',
      (value) => formatNumberWord(value).replace(/(hundert)(?!taus|$)/g, '$1und'),
    ],
    [
      'colloquial word',
      (value) => formatNumberWord(value).replace(/zwei/g, 'zwo').replace(/ig/g, 'ich'),
    ],
    ['upper-case word', (value) => formatNumberWord(value).toUpperCase()],
  ])('reads any number from its %s', (_, createTranscript) => {
    fc.assert(
      fc.property(anyValue, (value) => parseTranscript(createTranscript(value)) === value),
      PROPERTY_OPTIONS,
    );
  });

  it('reads any thousands and remainder given as digits around "tausend"', () => {
    const group = fc.integer({ min: 1, max: 999 });
    fc.assert(
      fc.property(group, group, (thousands, remainder) => {
        expect(parseTranscript(`${thousands} tausend ${remainder}`)).toBe(
          thousands * 1000 + remainder,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never reads a word with one letter missing as another number', () => {
    fc.assert(
      fc.property(fc.integer({ min: 13, max: 9999 }), fc.nat(), (value, randomIndex) => {
        const letters = [...formatNumberWord(value)];
        letters.splice(randomIndex % letters.length, 1);
        expect([value, null]).toContain(parseTranscript(letters.join('')));
      }),
      { ...PROPERTY_OPTIONS, numRuns: 100 },
    );
  });
});

describe('isCardSpeech', () => {
  it.each<[string, number]>([
    ['vierzig und sieben', 47],
    ['das ist 40 und 7', 47],
    ['zehn und drei', 13],
    ['hundert und vierzig und sieben', 147],
    ['dreihundertvierzig und sieben', 347],
    ['vierzigtausend und siebentausend', 47_000],
    ['vierzig und sieben tausend', 47_000],
  ])('recognises "%s" as the cards of %d', (transcript, target) => {
    expect(isCardSpeech(transcript, target)).toBe(true);
  });

  it.each<[string, number]>([
    ['siebenundvierzig', 47],
    ['siebzig und vier', 47],
    ['vierzig sieben', 47],
    ['dreihundert und fünf', 305],
    ['und', 0],
  ])('does not take "%s" for the cards of %d', (transcript, target) => {
    expect(isCardSpeech(transcript, target)).toBe(false);
  });
});
