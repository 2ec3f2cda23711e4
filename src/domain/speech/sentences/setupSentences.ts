import { DIRECTION_LABELS } from '../../practice/direction';

export const SETUP_SENTENCES = {
  question: 'Was übst du?',
  howToStart: 'Such dir Übungen aus. Tippe dann auf den großen Knopf.',
  nothingSelected: 'Wähle eine Übung aus.',
  nothingUsable: 'Vorlesen geht gerade nicht. Frag einen Erwachsenen.',
  ...DIRECTION_LABELS,
} as const;
