import { cleanName, findNameProblem, getNameInitial, getNameKey } from './profileName';

const FAMILY_EMOJI = '👨‍👩‍👧';

test.each([
  ['  Mia  ', 'Mia'],
  ['Anna\u00A0 Lena', 'Anna Lena'],
  ['\uFEFFMi\u200Ba\u200E', 'Mia'],
  ['Jo\u0308rg', 'Jörg'],
  [FAMILY_EMOJI, FAMILY_EMOJI],
])('%j is stored as %j', (text, expected) => {
  expect(cleanName(text)).toBe(expected);
});

test.each(['', '   ', '\u200B\u200D'])('%j is empty', (name) => {
  expect(findNameProblem(name, [])).toBe('empty');
});

test.each(['a', FAMILY_EMOJI, '🇩🇪', 'कि'])('%s counts as one of 20 characters', (character) => {
  expect(findNameProblem(character.repeat(20), [])).toBeNull();
  expect(findNameProblem(character.repeat(21), [])).toBe('too_long');
});

test.each(['JÖRG', ' jörg ', 'Jo\u0308rg', 'Ｊörg'])('%j duplicates Jörg', (name) => {
  expect(findNameProblem(name, [getNameKey('Jörg')])).toBe('duplicate');
});

test('an accent makes a different name', () => {
  expect(findNameProblem('Léa', [getNameKey('Lea')])).toBeNull();
});

test.each([
  ['mia', 'M'],
  ['o\u0308mer', 'Ö'],
  [`${FAMILY_EMOJI}Zoe`, FAMILY_EMOJI],
])('the initial of %s is %s', (name, expected) => {
  expect(getNameInitial(name)).toBe(expected);
});
