import type { NumberRange } from '../../numbers/numberRange';

export const EXPLORE_SENTENCES = {
  buildNumber: 'Lege eine Zahl.',
  typeNumber: 'Tippe eine Zahl.',
  writeNumber: 'Schreibe eine Zahl.',
  chooseCards: 'Wähle deine Karten.',
  limit20: 'Hier geht es nur bis zwanzig.',
  limit100: 'Hier geht es nur bis hundert.',
  limit1000: 'Hier geht es nur bis tausend.',
  limit1000000: 'Hier geht es nur bis zu einer Million.',
  tooManyLoosePieces: 'Mehr lose Teile passen nicht. Bündle zuerst.',
  microphoneOff: 'Das Mikrofon geht gerade nicht.',
  singleDigit: 'Eine Ziffer allein kann man nicht tauschen.',
  equalDigits: 'Zehner und Einer sind gleich. Tauschen ändert nichts.',
} as const;

export function getLimitSentence(range: NumberRange): string {
  return EXPLORE_SENTENCES[`limit${range}`];
}
