export const DETECTIVE_SENTENCES = {
  question: 'Passen Zahl und Wort?',
} as const;
