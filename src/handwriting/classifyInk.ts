import { extractFeatures } from './features';
import type { Polyline } from './geometry';
import { getMirroredClass } from './inkClasses';
import { computeLogits, computeSoftmax, decodeLayer, type Layer } from './network';
import encodedLayers from './weights.generated.json';

/** Chosen on held-out training writers. */
const SOFTMAX_TEMPERATURE = 0.9;
/** An S-shaped 5 resembles a mirrored 2, and a 2 a mirrored 5. In doubt the upright digit wins. */
const PENALISED_CLASSES = [getMirroredClass(2), getMirroredClass(5)];
const MIRRORED_LOGIT_PENALTY = 2;

/** Decoded on first use, so that the app's start does not pay for it. */
let layers: Layer[] | undefined;

/** Returns the probability of each ink class, or null for ink that has no features. */
export function classifyInk(polylines: readonly Polyline[]): number[] | null {
  const features = extractFeatures(polylines);
  if (features === null) return null;
  layers ??= encodedLayers.map(decodeLayer);
  const logits = computeLogits(layers, features).map((logit, classIndex) =>
    PENALISED_CLASSES.includes(classIndex) ? logit - MIRRORED_LOGIT_PENALTY : logit,
  );
  return computeSoftmax(logits, SOFTMAX_TEMPERATURE);
}
