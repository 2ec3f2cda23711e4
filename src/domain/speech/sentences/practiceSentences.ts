export const PRACTICE_SENTENCES = {
  writeNumber: 'Schreibe die Zahl.',
} as const;
