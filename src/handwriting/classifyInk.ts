import { extractFeatures } from './features';
import type { Polyline } from './geometry';
import { isMirroredClass } from './inkClasses';
import { computeLogits, computeSoftmax, decodeLayer, type Layer } from './network';
import encodedLayers from './weights.generated.json';

// Both values are chosen on held-out training writers; see docs/handwriting.md.
const SOFTMAX_TEMPERATURE = 0.9;
/** An S-shaped 5 resembles a mirrored 2. In doubt the upright digit wins. */
const MIRRORED_LOGIT_PENALTY = 0.5;

/** Decoded on first use, so that the app's start does not pay for it. */
let layers: Layer[] | undefined;

/** Returns the probability of each ink class, or null for ink that has no features. */
export function classifyInk(polylines: readonly Polyline[]): number[] | null {
  const features = extractFeatures(polylines);
  if (features === null) return null;
  layers ??= encodedLayers.map(decodeLayer);
  const logits = computeLogits(layers, features).map((logit, classIndex) =>
    isMirroredClass(classIndex) ? logit - MIRRORED_LOGIT_PENALTY : logit,
  );
  return computeSoftmax(logits, SOFTMAX_TEMPERATURE);
}
