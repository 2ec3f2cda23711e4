import { SAMPLE_RATE } from './createSynthesiser';
import { masterClip } from './masterClip';

const ONE_SECOND_OF_SILENCE = new Array<number>(SAMPLE_RATE).fill(0);

function createTone(amplitude: number): number[] {
  return Array.from({ length: SAMPLE_RATE }, (_, index) => amplitude * Math.cos(index / 5));
}

describe('masterClip', () => {
  it('trims the silence around the speech', () => {
    const clip = masterClip([
      ...ONE_SECOND_OF_SILENCE,
      ...createTone(9000),
      ...ONE_SECOND_OF_SILENCE,
    ]);

    expect(clip.length / SAMPLE_RATE).toBeCloseTo(1, 1);
  });

  it('shortens a long pause to 400 ms', () => {
    const clip = masterClip([...createTone(9000), ...ONE_SECOND_OF_SILENCE, ...createTone(9000)]);

    expect(clip.length / SAMPLE_RATE).toBeCloseTo(2.4);
  });

  it('gives a quiet and a loud clip the same level', () => {
    expect(masterClip(createTone(4000))).toEqual(masterClip(createTone(16_000)));
  });

  it('fades both ends to zero', () => {
    const clip = masterClip(createTone(9000));

    expect([clip[0], clip.at(-1)].map((sample) => Math.abs(sample ?? NaN))).toEqual([0, 0]);
  });

  it('refuses silence', () => {
    expect(() => masterClip(ONE_SECOND_OF_SILENCE)).toThrow('only silence');
  });
});
