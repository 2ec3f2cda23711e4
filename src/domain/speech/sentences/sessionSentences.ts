/** What the owl says around a session, in practice and in Detective alike. */
export const SESSION_SENTENCES = {
  chooseProfile: 'Wer übt heute?',
  confirmLeaving: 'Möchtest du aufhören?',
  oneStar: 'Geschafft! Du bekommst einen Stern.',
  twoStars: 'Geschafft! Du bekommst zwei Sterne.',
  threeStars: 'Geschafft! Du bekommst drei Sterne.',
} as const;
