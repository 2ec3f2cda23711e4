import { fitNumberFontSizes } from './numberFontSizes';

const METRICS = { letterWidth: 0.5, lineHeight: 1.25 };
const COMPACT_CARD = { width: 180, height: 106 };

test('"siebenundvierzig" stays on one line of the compact card', () => {
  const { wordSize } = fitNumberFontSizes(47, COMPACT_CARD, METRICS);

  expect('siebenundvierzig'.length * METRICS.letterWidth * wordSize).toBeLessThanOrEqual(180);
});

test('the longest word stays at least 12 points, under larger digits', () => {
  const { digitSize, wordSize } = fitNumberFontSizes(777_777, COMPACT_CARD, METRICS);

  expect(wordSize).toBeGreaterThanOrEqual(12);
  expect(digitSize).toBeGreaterThan(2 * wordSize);
});
