import { createPracticeOptions } from '../../../test/practiceFixtures';
import { listSelectableRanges, resolvePracticeOptions } from './practiceOptions';

const PROFILE = createPracticeOptions({ range: 100, directions: ['hear_write', 'read_aloud'] });

describe('resolvePracticeOptions', () => {
  it('starts from the profile', () => {
    expect(resolvePracticeOptions(PROFILE, {}, true)).toEqual(PROFILE);
  });

  it('takes a narrower choice', () => {
    const changes = createPracticeOptions({ range: 20, mixDirections: false, helpMode: 3 });
    expect(resolvePracticeOptions(PROFILE, changes, true)).toEqual(changes);
  });

  it('takes no larger range', () => {
    expect(resolvePracticeOptions(PROFILE, { range: 1000 }, true).range).toBe(100);
  });

  it('takes no direction that the profile lacks', () => {
    const options = resolvePracticeOptions(PROFILE, { directions: ['build_word'] }, true);
    expect(options.directions).toEqual([]);
  });

  it('drops read_aloud without a usable microphone', () => {
    expect(resolvePracticeOptions(PROFILE, {}, false).directions).toEqual(['hear_write']);
  });
});

describe('listSelectableRanges', () => {
  it('ends at the range of the profile', () => {
    expect(listSelectableRanges(PROFILE)).toEqual([20, 100]);
  });
});
