import { computeLogits, decodeLayer } from '../../src/handwriting/network';
import { encodeLayer } from './encodeLayer';

it('gives layers that the app evaluates like the trained ones', () => {
  const hidden = {
    weights: [
      [0.5, -2],
      [1, 0.25],
    ],
    biases: [0.1, 0],
  };
  const output = { weights: [[-1], [3]], biases: [0.5] };
  const layers = [hidden, output].map(encodeLayer).map(decodeLayer);
  // The hidden values are 2.6 and -1.5, which the ReLU sets to 0.
  expect(computeLogits(layers, [1, 2])).toEqual([expect.closeTo(-2.1, 1)]);
});
