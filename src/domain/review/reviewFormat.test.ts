import { formatPercent, formatRelativeDate, formatTaskRatio } from './reviewFormat';

test.each([
  [0, 0, '–'],
  [0, 5, '0\u00A0%'],
  [1, 1000, '1\u00A0%'],
  [5, 18, '28\u00A0%'],
  [999, 1000, '99\u00A0%'],
  [5, 5, '100\u00A0%'],
])('%d of %d is %s', (count, base, expected) => {
  expect(formatPercent({ count, base })).toBe(expected);
});

test('one task is singular', () => {
  expect(formatTaskRatio({ count: 1, base: 1 })).toBe('1 von 1 Aufgabe');
});

test.each([
  [20, 'heute'],
  [19, 'gestern'],
  [7, 'vor 13 Tagen'],
  [6, 'am 06.03.2026'],
  [21, 'am 21.03.2026'],
])('on 20 March, day %d is "%s"', (day, expected) => {
  expect(formatRelativeDate(new Date(2026, 2, day, 23), new Date(2026, 2, 20, 1))).toBe(expected);
});
