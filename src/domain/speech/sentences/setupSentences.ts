export const SETUP_SENTENCES = {
  question: 'Was übst du?',
} as const;
