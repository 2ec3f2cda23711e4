import { SAMPLE_RATE } from './createSynthesiser';

const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
/** Low enough to keep a final "t" or "f". */
const SILENCE_SHARE_OF_PEAK = 0.01;
const MARGIN_SAMPLES = 15 * SAMPLES_PER_MS;
/** Pico pauses for about a second between two sentences. */
const MAX_PAUSE_SAMPLES = 400 * SAMPLES_PER_MS;
const FADE_SAMPLES = 8 * SAMPLES_PER_MS;
const TARGET_RMS = 4200;
const MAX_PEAK = 30_000;

function findPeak(samples: readonly number[]): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function trimSilence(samples: readonly number[]): number[] {
  const threshold = findPeak(samples) * SILENCE_SHARE_OF_PEAK;
  const isAudible = (sample: number): boolean => Math.abs(sample) > threshold;
  const startIndex = Math.max(0, samples.findIndex(isAudible) - MARGIN_SAMPLES);
  const endIndex = samples.findLastIndex(isAudible) + 1 + MARGIN_SAMPLES;

  let silentSampleCount = 0;
  return samples.slice(startIndex, endIndex).filter((sample) => {
    silentSampleCount = isAudible(sample) ? 0 : silentSampleCount + 1;
    return silentSampleCount <= MAX_PAUSE_SAMPLES;
  });
}

/** Trims the silence, evens out the loudness and fades both ends, so that clips join cleanly. */
export function masterClip(rawSamples: readonly number[]): number[] {
  const samples = trimSilence(rawSamples);
  const rms = Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
  if (!(rms > 0)) throw new Error(`rawSamples holds only silence (${rawSamples.length} samples)`);
  const gain = Math.min(TARGET_RMS / rms, MAX_PEAK / findPeak(samples));

  return samples.map((sample, index) => {
    const distanceToEdge = Math.min(index, samples.length - 1 - index);
    return Math.round(sample * gain * Math.min(1, distanceToEdge / FADE_SAMPLES));
  });
}
