import type { Stroke } from '../domain/ink/stroke';
import { classifyInk } from './classifyInk';
import { findCheapestPartition, type Span } from './findCheapestPartition';
import { NON_DIGIT_CLASS } from './inkClasses';
import { memoiseByStrokes } from './memoiseByStrokes';
import { getBounds, getLongerSide, getMinDistance, getPolyline, getStrokeBounds } from './polyline';
import { clusterStrokes, type StrokeCluster } from './strokeClusters';

// Costs are negative log probabilities, and lengths are fractions of the digit height. The values
// are chosen on numbers composed from held-out training writers.
const JOIN_WEIGHTS = { bias: 3.6, inkDistance: -18, centreDistance: -6, overlap: 4.5 };
const MAX_GAP_IN_DIGIT = 0.4;
/** Below this a cut is certain, which saves consulting the network. */
const MIN_JOIN_LOG_ODDS = -4;
const MAX_USUAL_WIDTH = 1.2;
const EXCESS_WIDTH_WEIGHT = 5;
const MIN_USUAL_HEIGHT = 0.7;
const MISSING_HEIGHT_WEIGHT = 13;
const SHAPE_WEIGHT = 1.8;
const MAX_SHAPE_COST = 10;
const MAX_CLUSTERS_PER_DIGIT = 8;
/** In layout points. */
const MAX_DOT_SIZE = 8;

function computeSoftplus(value: number): number {
  return Math.log(1 + Math.exp(value));
}

/** How little `strokes` look like exactly one digit. */
const computeShapeCost = memoiseByStrokes((strokes) => {
  const probabilities = classifyInk(strokes.map(getPolyline)) ?? [];
  const bestProbability = Math.max(0, ...probabilities.slice(0, NON_DIGIT_CLASS));
  return Math.min(MAX_SHAPE_COST, -SHAPE_WEIGHT * Math.log(bestProbability));
});

/** The log odds that the cluster at `index` and the one before it belong to one digit. */
function computeJoinLogOdds(
  clusters: readonly StrokeCluster[],
  index: number,
  digitHeight: number,
): number {
  const previous = clusters[index - 1];
  const current = clusters[index];
  if (previous === undefined || current === undefined) return -Infinity;
  const leftPoints = clusters
    .slice(Math.max(0, index - 2), index)
    .flatMap(({ outline }) => outline);
  const rightPoints = clusters.slice(index, index + 2).flatMap(({ outline }) => outline);
  const leftBounds = getBounds([leftPoints]);
  const overlap = (leftBounds.x + leftBounds.width - getBounds([rightPoints]).x) / digitHeight;
  if (overlap < -MAX_GAP_IN_DIGIT) return -Infinity;
  const logOdds =
    JOIN_WEIGHTS.bias +
    (JOIN_WEIGHTS.inkDistance * getMinDistance(leftPoints, rightPoints)) / digitHeight +
    (JOIN_WEIGHTS.centreDistance * (current.centreX - previous.centreX)) / digitHeight +
    JOIN_WEIGHTS.overlap * overlap;
  return logOdds < MIN_JOIN_LOG_ODDS ? -Infinity : logOdds;
}

function computeSizeCost(clusters: readonly StrokeCluster[], digitHeight: number): number {
  const { width, height } = getBounds(clusters.map(({ outline }) => outline));
  return (
    EXCESS_WIDTH_WEIGHT * Math.max(0, width / digitHeight - MAX_USUAL_WIDTH) +
    MISSING_HEIGHT_WEIGHT * Math.max(0, MIN_USUAL_HEIGHT - height / digitHeight)
  );
}

/**
 * Splits the ink of a free line into digits, from left to right, and leaves out stray marks. Only
 * position and shape count, never time. Where the layout is ambiguous, as for a two-stroke 4 or two
 * digits that touch, the network decides. Each group keeps the order of `strokes`.
 */
export function groupStrokesByDigit(strokes: Stroke[]): Stroke[][] {
  const { clusters, digitHeight } = clusterStrokes(strokes);
  const joinLogOdds = clusters.map((_, index) => computeJoinLogOdds(clusters, index, digitHeight));

  function listStrokes({ start, end }: Span): Stroke[] {
    const members = new Set(clusters.slice(start, end).flatMap((cluster) => cluster.strokes));
    return strokes.filter((stroke) => members.has(stroke));
  }

  function computeLayoutCost({ start, end }: Span): number {
    const cutCost = computeSoftplus(joinLogOdds[start] ?? -Infinity);
    const joinCost = joinLogOdds
      .slice(start + 1, end)
      .reduce((sum, logOdds) => sum + computeSoftplus(-logOdds), 0);
    if (joinCost === Infinity) return Infinity;
    return cutCost + joinCost + computeSizeCost(clusters.slice(start, end), digitHeight);
  }

  const spans = findCheapestPartition(
    clusters.length,
    MAX_CLUSTERS_PER_DIGIT,
    computeLayoutCost,
    (span) => computeShapeCost(listStrokes(span)),
  );
  return spans
    .map(listStrokes)
    .filter((group) => getLongerSide(getStrokeBounds(group)) > MAX_DOT_SIZE);
}
