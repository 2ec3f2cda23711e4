import { checkNameList } from './profileNameList';

test.each([
  ['lines', 'Mia\nBen\nElif'],
  ['Windows lines and blank lines', '\r\nMia\r\n\r\n Ben \r\nElif\r\n'],
  ['commas', 'Mia, Ben,Elif,'],
  ['semicolons', 'Mia; Ben ;; Elif'],
  ['mixed separators', 'Mia,\nBen; Elif'],
  ['a sentence', 'Mia, Ben und Elif'],
  ['a spreadsheet row', 'Mia\tBen\tElif'],
  ['a numbered spreadsheet', '1\tMia\n2\tBen\n3\tElif'],
  ['a quoted CSV file', '\uFEFF1;"Mia"\n2;"Ben"\n3;"Elif"'],
  ['a numbered list', '1. Mia\n2) Ben\n03 Elif'],
  ['bullets', '- Mia\n• Ben\n*\tElif'],
])('reads %s', (_, text) => {
  expect(checkNameList(text, [])).toEqual({
    acceptedNames: ['Mia', 'Ben', 'Elif'],
    refusedNames: [],
  });
});

test.each(['Anna-Lena', 'Mia B.', 'Mia und Co', '<b>Mia & Co', '2b Mia', '17', '🦊'])(
  'keeps %s as one name',
  (name) => {
    expect(checkNameList(name, []).acceptedNames).toEqual([name]);
  },
);

test('joins the cells of each table row', () => {
  expect(checkNameList('Mia\tM.\nBen\tK.', []).acceptedNames).toEqual(['Mia M.', 'Ben K.']);
});

test('gives a reason for each refused name', () => {
  const longName = 'a'.repeat(21);
  expect(checkNameList(`mia, Ben, BEN, ${longName}`, ['Mia'])).toEqual({
    acceptedNames: ['Ben'],
    refusedNames: [
      { name: 'mia', reason: 'duplicate' },
      { name: 'BEN', reason: 'duplicate' },
      { name: longName, reason: 'too_long' },
    ],
  });
});

test('refuses the names beyond 100 profiles', () => {
  const existingNames = Array.from({ length: 99 }, (_, index) => `Kind ${index}`);
  expect(checkNameList('Mia, Ben', existingNames)).toEqual({
    acceptedNames: ['Mia'],
    refusedNames: [{ name: 'Ben', reason: 'profile_limit' }],
  });
});
