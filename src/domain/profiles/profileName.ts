import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_NAME_LENGTH } from './profile';

export type NameProblem = 'empty' | 'too_long' | 'duplicate';

// Control characters, the soft hyphen, zero-width spaces and direction marks. The joiners U+200C
// and U+200D are not listed, since emoji and some scripts need them.
const INVISIBLE_CHARACTERS = /[\p{Cc}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]/gu;
const JOINERS_AND_SELECTORS = /\u200C|\u200D|\uFE0E|\uFE0F/g;

/** The name as it is stored: composed, without invisible characters, with single inner spaces. */
export function cleanName(text: string): string {
  return text
    .replace(/\s/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/ +/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Equal for names that differ only in case, spacing or Unicode encoding. */
export function getNameKey(name: string): string {
  return cleanName(name.replace(JOINERS_AND_SELECTORS, '')).normalize('NFKC').toLowerCase();
}

/** `takenKeys` holds `getNameKey` of every other name. */
export function findNameProblem(name: string, takenKeys: readonly string[]): NameProblem | null {
  const key = getNameKey(name);
  if (key === '') return 'empty';
  if (countGraphemes(cleanName(name)) > MAX_NAME_LENGTH) return 'too_long';
  return takenKeys.includes(key) ? 'duplicate' : null;
}

/** The first user-perceived character, in upper case. */
export function getNameInitial(name: string): string {
  const [firstCharacter = ''] = splitGraphemes(cleanName(name));
  return firstCharacter.toUpperCase();
}
