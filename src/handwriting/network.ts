import { sumValues } from '../domain/math';

/** A fully connected layer as the training script stores it. */
export interface EncodedLayer {
  /** Base64 of int8 weights, one row of `biases.length` weights per input. */
  weights: string;
  /** The factor from int8 to real weights, per output. */
  scales: number[];
  biases: number[];
}

export interface Layer extends Omit<EncodedLayer, 'weights'> {
  weights: Int8Array;
}

export function decodeLayer({ weights, scales, biases }: EncodedLayer): Layer {
  const bytes = atob(weights);
  const decodedWeights = new Int8Array(bytes.length);
  for (let index = 0; index < bytes.length; index++) {
    decodedWeights[index] = bytes.charCodeAt(index);
  }
  return { weights: decodedWeights, scales, biases };
}

function applyLayer({ weights, scales, biases }: Layer, inputs: ArrayLike<number>): number[] {
  // Skipping inputs that are not positive is the ReLU, and saves two thirds of the multiplications.
  const activeInputs: number[] = [];
  const rowOffsets: number[] = [];
  for (let index = 0; index < inputs.length; index++) {
    const input = inputs[index] ?? 0;
    if (input <= 0) continue;
    activeInputs.push(input);
    rowOffsets.push(index * biases.length);
  }

  // Four outputs a pass share the loop's own work, which dominates without a JIT. Sums past the
  // last output are never read.
  const activeCount = activeInputs.length;
  const sums: number[] = [];
  for (let outputIndex = 0; outputIndex < biases.length; outputIndex += 4) {
    let [sum0, sum1, sum2, sum3] = [0, 0, 0, 0];
    for (let index = 0; index < activeCount; index++) {
      const input = activeInputs[index] ?? 0;
      const offset = (rowOffsets[index] ?? 0) + outputIndex;
      sum0 += input * (weights[offset] ?? 0);
      sum1 += input * (weights[offset + 1] ?? 0);
      sum2 += input * (weights[offset + 2] ?? 0);
      sum3 += input * (weights[offset + 3] ?? 0);
    }
    sums.push(sum0, sum1, sum2, sum3);
  }
  return biases.map((bias, index) => (sums[index] ?? 0) * (scales[index] ?? 0) + bias);
}

/** Runs a multilayer perceptron with ReLU activations on non-negative `features`. */
export function computeLogits(layers: readonly Layer[], features: ArrayLike<number>): number[] {
  return Array.from(layers.reduce((inputs, layer) => applyLayer(layer, inputs), features));
}

export function computeSoftmax(logits: readonly number[]): number[] {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const sum = sumValues(exponentials);
  return exponentials.map((value) => value / sum);
}
