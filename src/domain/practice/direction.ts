export const DIRECTIONS = [
  'hear_write',
  'read_aloud',
  'build_word',
  'identify_material',
  'build_material',
] as const;

export type Direction = (typeof DIRECTIONS)[number];

export const DIRECTION_LABELS: Record<Direction, string> = {
  hear_write: 'Hören und schreiben',
  read_aloud: 'Vorlesen',
  build_word: 'Zahlwort bauen',
  identify_material: 'Material erkennen',
  build_material: 'Material legen',
};

export function isMaterialDirection(direction: Direction): boolean {
  return direction === 'identify_material' || direction === 'build_material';
}

export function isAnsweredInWords(direction: Direction): boolean {
  return direction === 'read_aloud' || direction === 'build_word';
}
