import { HELP_LEVELS, type HelpMode } from '../../domain/practice/task';

export const HELP_MODE_DESCRIPTIONS: Record<HelpMode, string> = {
  auto: 'Nach fünf richtigen Antworten in Folge fällt in der jeweiligen Übung eine Hilfe weg. Ein Zahlendreher holt sie zurück.',
  1: 'Stufe 1: Farben, Kästchen und in Teilen gesprochene Zahlen.',
  2: 'Stufe 2: Kästchen und in Teilen gesprochene Zahlen, aber keine Farben.',
  3: 'Stufe 3: ohne Hilfen.',
};

export const HELP_LEVELS_DESCRIPTION = HELP_LEVELS.map(
  (level) => HELP_MODE_DESCRIPTIONS[level],
).join('\n');
