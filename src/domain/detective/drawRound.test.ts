import { computeShare, drawSamples, listDistinctNumbers } from '../../../test/sampling';
import { NUMBER_RANGES } from '../numbers/numberRange';
import { classifyAnswer } from '../practice/classifyAnswer';
import { drawRound } from './drawRound';
import { findTrapType, TRAP_TYPES, type NumberPair } from './trap';

function isMatch({ number, wordNumber }: NumberPair): boolean {
  return number === wordNumber;
}

describe.each(NUMBER_RANGES)('drawRound in range %i', (range) => {
  const rounds = drawSamples(1000, (random) => drawRound(random, range));
  const pairs = rounds.flat();
  const traps = pairs.filter((pair) => !isMatch(pair));

  it('shows ten different numbers', () => {
    const counts = rounds.map((round) => new Set(round.map((pair) => pair.number)).size);
    expect(listDistinctNumbers(counts)).toEqual([10]);
  });

  it('has exactly five matching pairs', () => {
    expect(listDistinctNumbers(rounds.map((round) => round.filter(isMatch).length))).toEqual([5]);
  });

  it('starts with a match as often as with a trap', () => {
    const firstPairs = rounds.flatMap((round) => round.slice(0, 1));
    expect(computeShare(firstPairs, isMatch)).toBeCloseTo(0.5, 1);
  });

  it('has all three trap types in every round', () => {
    const typeSets = rounds.map((round) => new Set(round.map(findTrapType)));
    expect(typeSets).toEqual(rounds.map(() => new Set([null, ...TRAP_TYPES])));
  });

  it('gives traps that classifyAnswer names alike in both directions', () => {
    const errorTypes = traps.map((pair) => classifyAnswer(pair.wordNumber, String(pair.number)));
    expect(errorTypes).toEqual(traps.map(findTrapType));
  });

  it('keeps the number shown in range', () => {
    expect(pairs.filter((pair) => pair.number > range)).toEqual([]);
  });

  it('exceeds the range only with a word whose trap type has no pair in range', () => {
    const trapTypes = pairs.filter((pair) => pair.wordNumber > range).map(findTrapType);
    expect(new Set(trapTypes)).toEqual(new Set(range === 20 ? ['reversal', 'teen_ty'] : []));
  });

  it.each([
    ['ends in 0', (pair: NumberPair) => pair.number % 10 === 0],
    ['has a 1 in its tens', (pair: NumberPair) => /1\d$/.test(String(pair.number))],
  ])('matches half the time when the number %s', (_, hasFeature) => {
    expect(computeShare(pairs.filter(hasFeature), isMatch)).toBeCloseTo(0.5, 1);
  });
});
