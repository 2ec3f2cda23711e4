import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';

import { extractFeatures, FEATURE_COUNT } from '../../src/handwriting/features';
import { CLASS_COUNT } from '../../src/handwriting/inkClasses';
import type { Example } from './createExampleSource';

export interface TrainedLayer {
  /** One row per input. */
  weights: number[][];
  biases: number[];
}

interface LayerVariables {
  weights: tf.Variable<tf.Rank.R2>;
  biases: tf.Variable<tf.Rank.R1>;
}

const LAYER_SIZES = [FEATURE_COUNT, 256, 128, CLASS_COUNT];
const BATCH_SIZE = 256;
const PEAK_LEARNING_RATE = 0.003;
const WARMUP_BATCH_COUNT = 200;
const WEIGHT_DECAY = 0.06;
const LABEL_SMOOTHING = 0.01;
const LOG_INTERVAL = 1000;

/** tfjs keeps the learning rate protected and has no schedules. */
class ScheduledAdamOptimizer extends tf.AdamOptimizer {
  setLearningRate(learningRate: number): void {
    this.learningRate = learningRate;
  }
}

/** The wasm backend is four times faster with explicit transposes than with matMul's own gradient. */
function multiplyMatrices(inputs: tf.Tensor, weights: tf.Tensor): tf.Tensor {
  return tf.customGrad((_inputs, _weights, save) => {
    if (typeof save === 'function') save([inputs, weights]);
    return {
      value: tf.matMul(inputs, weights),
      gradFunc: (gradient: tf.Tensor, [savedInputs, savedWeights]: tf.Tensor[]) => {
        if (!savedInputs || !savedWeights) throw new Error('inputs and weights were not saved');
        return [
          tf.matMul(gradient, tf.transpose(savedWeights)),
          tf.matMul(tf.transpose(savedInputs), gradient),
        ];
      },
    };
  })(inputs, weights);
}

function createLayers(seed: number): LayerVariables[] {
  return LAYER_SIZES.slice(1).map((outputCount, index) => {
    const inputCount = LAYER_SIZES[index] ?? 0;
    const shape: [number, number] = [inputCount, outputCount];
    const deviation = Math.sqrt(2 / inputCount);
    return {
      weights: tf.variable(
        tf.randomNormal<tf.Rank.R2>(shape, 0, deviation, 'float32', seed + index),
      ),
      biases: tf.variable(tf.zeros<tf.Rank.R1>([outputCount])),
    };
  });
}

function drawBatch(drawExample: () => Example): { features: tf.Tensor; labels: tf.Tensor } {
  const features = new Float32Array(BATCH_SIZE * FEATURE_COUNT);
  const labels = new Float32Array(BATCH_SIZE * CLASS_COUNT).fill(LABEL_SMOOTHING / CLASS_COUNT);
  let rowCount = 0;
  while (rowCount < BATCH_SIZE) {
    const { ink, classIndex } = drawExample();
    const row = extractFeatures(ink);
    if (row === null) continue;
    features.set(row, rowCount * FEATURE_COUNT);
    labels[rowCount * CLASS_COUNT + classIndex] = 1 - LABEL_SMOOTHING * (1 - 1 / CLASS_COUNT);
    rowCount += 1;
  }
  return {
    features: tf.tensor2d(features, [BATCH_SIZE, FEATURE_COUNT]),
    labels: tf.tensor2d(labels, [BATCH_SIZE, CLASS_COUNT]),
  };
}

function computeLoss(layers: LayerVariables[], features: tf.Tensor, labels: tf.Tensor): tf.Scalar {
  const logits = layers.reduce(
    (inputs, { weights, biases }, index) =>
      tf.add(multiplyMatrices(index === 0 ? inputs : tf.relu(inputs), weights), biases),
    features,
  );
  return tf.losses.softmaxCrossEntropy(labels, logits);
}

function getLearningRate(batchIndex: number, batchCount: number): number {
  const warmup = Math.min(1, batchIndex / WARMUP_BATCH_COUNT);
  return (PEAK_LEARNING_RATE * warmup * (1 + Math.cos((Math.PI * batchIndex) / batchCount))) / 2;
}

/** Adam with decoupled weight decay and a cosine schedule. */
export async function trainNetwork(
  drawExample: () => Example,
  batchCount: number,
  seed: number,
): Promise<TrainedLayer[]> {
  await tf.setBackend('wasm');
  const layers = createLayers(seed);
  const optimizer = new ScheduledAdamOptimizer(PEAK_LEARNING_RATE, 0.9, 0.999);
  let lossSum = 0;
  for (let batchIndex = 1; batchIndex <= batchCount; batchIndex++) {
    const learningRate = getLearningRate(batchIndex, batchCount);
    optimizer.setLearningRate(learningRate);
    lossSum += tf.tidy(() => {
      const { features, labels } = drawBatch(drawExample);
      const loss = optimizer.minimize(() => computeLoss(layers, features, labels), true);
      for (const { weights } of layers) {
        weights.assign(tf.mul(weights, 1 - learningRate * WEIGHT_DECAY));
      }
      return loss?.arraySync() ?? NaN;
    });
    if (batchIndex % LOG_INTERVAL === 0) {
      console.log(`batch ${batchIndex}/${batchCount}: loss ${(lossSum / LOG_INTERVAL).toFixed(4)}`);
      lossSum = 0;
    }
  }
  return layers.map(({ weights, biases }) => ({
    weights: weights.arraySync(),
    biases: biases.arraySync(),
  }));
}
