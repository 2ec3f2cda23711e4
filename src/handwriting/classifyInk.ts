import { extractFeatures } from './features';
import { computeLogits, computeSoftmax, decodeLayer, type Layer } from './network';
import type { Polyline } from './polyline';
import encodedLayers from './weights.generated.json';

/** Decoded on first use, so that the app's start does not pay for it. */
let layers: Layer[] | undefined;

/** Returns the probability of each ink class, or null for ink that has no features. */
export function classifyInk(polylines: readonly Polyline[]): number[] | null {
  const features = extractFeatures(polylines);
  if (features === null) return null;
  layers ??= encodedLayers.map(decodeLayer);
  return computeSoftmax(computeLogits(layers, features));
}
