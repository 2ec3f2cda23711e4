import { insertSoftHyphens } from './hyphenation';

test('a long word gets soft hyphens between its parts', () => {
  expect(insertSoftHyphens('wie in „siebenundvierzigtausend“')).toBe(
    'wie in „sieben\u00ADund\u00ADvierzig\u00ADtausend“',
  );
});

test('a text without long words stays unchanged', () => {
  expect(insertSoftHyphens('Lege die Zahl.')).toBe('Lege die Zahl.');
});
