const SOFT_HYPHEN = '\u00AD';

/** The words that are wider than a card at 200 % font scale on a 320-point phone. */
const LONG_WORDS = [
  'Beobachtungs|hilfe',
  'Daten|sammlungen',
  'deutsch|sprachige',
  'Geräte|einstellungen',
  'schul|psycho|logischen',
  'sieben|und|vierzig|tausend',
  'sieben|und|vierzig',
  'Sprach|erkennung',
  'übereinander|liegen',
  'Übungs|aufgaben',
  'Ziffern|erkennung',
];

export function insertSoftHyphens(text: string): string {
  return LONG_WORDS.reduce(
    (result, word) =>
      result.replaceAll(word.replaceAll('|', ''), word.replaceAll('|', SOFT_HYPHEN)),
    text,
  );
}
