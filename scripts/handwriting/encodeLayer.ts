import type { EncodedLayer } from '../../src/handwriting/network';
import type { TrainedLayer } from './trainNetwork';

const MAX_INT8 = 127;

function roundToFourDigits(value: number): number {
  return Number(value.toPrecision(4));
}

/** Quantises to int8 with one scale per output. */
export function encodeLayer({ weights, biases }: TrainedLayer): EncodedLayer {
  const scales = biases.map((_, outputIndex) => {
    const maxMagnitude = Math.max(...weights.map((row) => Math.abs(row[outputIndex] ?? 0)));
    return roundToFourDigits(maxMagnitude / MAX_INT8);
  });
  const quantised = Int8Array.from(
    weights.flatMap((row) => row.map((weight, index) => Math.round(weight / (scales[index] || 1)))),
  );
  return {
    weights: Buffer.from(quantised.buffer).toString('base64'),
    scales,
    biases: biases.map(roundToFourDigits),
  };
}
