export const EXPLORE_SENTENCES = {
  buildNumber: 'Lege eine Zahl.',
} as const;
