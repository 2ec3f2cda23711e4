/** What the owl says when handwriting or speech gives no usable answer. */
export const INPUT_SENTENCES = {
  whichDigit: 'Welche Ziffer meinst du?',
  writeAgain: 'Das kann ich nicht lesen. Schreib es noch einmal.',
  heardNothing: 'Ich habe nichts gehört. Versuch es noch einmal.',
  heardNoNumber: 'Ich habe keine Zahl verstanden. Versuch es noch einmal.',
  askForNumberWord: 'Und wie heißt die Zahl?',
} as const;
