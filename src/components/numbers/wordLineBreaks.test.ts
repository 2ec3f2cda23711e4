import { splitNumberWord } from '../../domain/numbers/numberWord';
import { findLineBreaks } from './wordLineBreaks';

it('does not break a word that fits', () => {
  expect(findLineBreaks(splitNumberWord(347), 30)).toEqual([]);
});

it('breaks after the hundreds, so that units and tens stay together', () => {
  expect(findLineBreaks(splitNumberWord(347), 22)).toEqual([1]);
});

it('leaves the wrapping alone where units and tens do not fit one line', () => {
  expect(findLineBreaks(splitNumberWord(347), 12)).toEqual([]);
});

it('leaves the wrapping alone where it would take another line', () => {
  expect(findLineBreaks(splitNumberWord(727_727), 27)).toEqual([]);
});
