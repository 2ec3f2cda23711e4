import * as fc from 'fast-check';

import { drawSamples } from '../../../test/sampling';
import { MAX_NUMBER } from '../numbers/numberRange';
import { splitNumberWord } from '../numbers/numberWord';
import { createSeededRandom } from '../random';
import { createWordTray, readBuiltWord } from './wordTray';

const anyTarget = fc.integer({ min: 0, max: MAX_NUMBER });
const PROPERTY_OPTIONS: fc.Parameters<[number]> = {
  seed: 1,
  numRuns: 500,
  examples: [[0], [1], [7], [16], [101], [713_713], [727_727], [MAX_NUMBER]],
};

function listPieces(value: number): string[] {
  return splitNumberWord(value).map((segment) => segment.text);
}

function createTray(target: number): string[] {
  return createWordTray(target, createSeededRandom(1));
}

function listMissingPieces(tray: string[], value: number): string[] {
  const unusedPieces = [...tray];
  return listPieces(value).filter((piece) => {
    const index = unusedPieces.indexOf(piece);
    if (index >= 0) unusedPieces.splice(index, 1);
    return index < 0;
  });
}

describe('createWordTray', () => {
  it('holds enough copies of each piece of the target', () => {
    const property = fc.property(anyTarget, (target) => {
      expect(listMissingPieces(createTray(target), target)).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('holds six to eleven pieces', () => {
    const property = fc.property(anyTarget, (target) => {
      expect([6, 7, 8, 9, 10, 11]).toContain(createTray(target).length);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    [47, 74],
    [13, 31],
    [727_727, 727_772],
    [47_000, 74_000],
  ])('holds for %i the pieces of the reversal %i', (target, reversal) => {
    expect(listMissingPieces(createTray(target), reversal)).toEqual([]);
  });

  it.each([
    [14, 40],
    [70, 17],
    [16_000, 60_000],
  ])('holds for %i the pieces of the teen/ty partner %i', (target, partner) => {
    expect(listMissingPieces(createTray(target), partner)).toEqual([]);
  });

  it('puts the first piece of the word at any index', () => {
    const indices = drawSamples(100, (random) => createWordTray(47, random).indexOf('sieben'));
    expect(new Set(indices).size).toBe(6);
  });
});

describe('readBuiltWord', () => {
  it('reads the pieces of every number as its digits', () => {
    const property = fc.property(anyTarget, (value) => {
      expect(readBuiltWord(listPieces(value), 47)).toEqual({
        kind: 'answer',
        answer: String(value),
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['tausend', 1000],
    ['einhundert und eins', 101],
    ['zwei tausend und ein und zwanzig', 2021],
  ])('accepts the correct variant "%s"', (pieces, target) => {
    expect(readBuiltWord(pieces.split(' '), target)).toEqual({
      kind: 'answer',
      answer: String(target),
    });
  });

  it.each([
    'sieben vierzig',
    'sieben zehn',
    'und',
    'vierzig und',
    'einhundert und',
    'siebzig und vier',
  ])('returns "%s" as built', (pieces) => {
    expect(readBuiltWord(pieces.split(' '), 47)).toEqual({
      kind: 'answer',
      answer: pieces.replaceAll(' ', ''),
    });
  });

  it.each([
    ['vierzig und sieben', 47],
    ['dreihundert vierzig und sieben', 347],
  ])('leaves the card form "%s" unscored', (pieces, target) => {
    expect(readBuiltWord(pieces.split(' '), target)).toEqual({ kind: 'card_speech' });
  });
});
