import { listCardValues, listOfferedPlaceValues, toggleCard } from './cardChoice';

test('range 1000 offers hundreds, tens and units', () => {
  expect(listOfferedPlaceValues(1000)).toEqual([2, 1, 0]);
});

test('range 20 has the tens cards 10 and 20', () => {
  expect(listCardValues(1, 20)).toEqual([10, 20]);
});

test('the card 1 000 000 follows the card 900 000', () => {
  expect(listCardValues(5, 1_000_000).slice(-2)).toEqual([900_000, 1_000_000]);
});

test('40 and 7 give 47', () => {
  expect(toggleCard(40, 7, 100)).toBe(47);
});

test('a card replaces the one of its place value', () => {
  expect(toggleCard(47, 60, 100)).toBe(67);
});

test('a card that is picked again is taken away', () => {
  expect(toggleCard(47, 40, 100)).toBe(7);
});

test('the card of the range maximum replaces all others', () => {
  expect(toggleCard(17, 20, 20)).toBe(20);
});

test('any card replaces the card of the range maximum', () => {
  expect(toggleCard(100, 7, 100)).toBe(7);
});
