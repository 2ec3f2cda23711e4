import type { Stroke } from '../domain/ink/stroke';
import { classifyInk } from './classifyInk';
import { findCheapestPartition, type Span } from './findCheapestPartition';
import { getBounds, getLongerSide, getMinDistance, getStrokeBounds } from './geometry';
import { NON_DIGIT_CLASS } from './inkClasses';
import { memoiseByStrokes } from './memoiseByStrokes';
import { clusterStrokes, type StrokeCluster } from './strokeClusters';

// Costs are negative log probabilities, and lengths are fractions of the digit height.
export const P = {
  bias: 4,
  gapW: 18,
  centreW: 6,
  overlapW: 2,
  maxWidth: 1.2,
  widthW: 4,
  minHeight: 0.7,
  heightW: 10,
  maxShape: 8,
  nd: 1,
  top: 0.5,
  maxGap: 0.4,
};
const MAX_CLUSTERS_PER_DIGIT = 8;
/** In layout points. */
const MAX_DOT_SIZE = 6;

function computeSoftplus(value: number): number {
  return Math.log(1 + Math.exp(value));
}

/** How little `strokes` look like exactly one digit. */
const computeShapeCost = memoiseByStrokes((strokes) => {
  const probabilities = classifyInk(strokes.map(({ points }) => points));
  if (probabilities === null) return [1, 0];
  return [
    probabilities[NON_DIGIT_CLASS] ?? 0,
    Math.max(...probabilities.slice(0, NON_DIGIT_CLASS)),
  ];
});

/** The log odds that the clusters on both sides of `index` belong to one digit. */
function computeJoinLogOdds(
  clusters: readonly StrokeCluster[],
  index: number,
  digitHeight: number,
): number {
  const left = clusters.slice(Math.max(0, index - 2), index);
  const right = clusters.slice(index, index + 2);
  const leftPoints = left.flatMap(({ outline }) => outline);
  const rightPoints = right.flatMap(({ outline }) => outline);
  const leftBounds = getBounds([leftPoints]);
  const overlap = (leftBounds.x + leftBounds.width - getBounds([rightPoints]).x) / digitHeight;
  if (overlap < -P.maxGap) return -Infinity;
  const gap = getMinDistance(leftPoints, rightPoints) / digitHeight;
  const centreDistance = ((right[0]?.centreX ?? 0) - (left.at(-1)?.centreX ?? 0)) / digitHeight;
  return P.bias - P.gapW * gap - P.centreW * centreDistance + P.overlapW * overlap;
}

function computeSizeCost(clusters: readonly StrokeCluster[], digitHeight: number): number {
  const { width, height } = getBounds(clusters.map(({ outline }) => outline));
  return (
    P.widthW * Math.max(0, width / digitHeight - P.maxWidth) +
    P.heightW * Math.max(0, P.minHeight - height / digitHeight)
  );
}

export function groupStrokesByDigit(strokes: Stroke[]): Stroke[][] {
  const { clusters, digitHeight } = clusterStrokes(strokes);
  const joinLogOdds = clusters.map((_, index) =>
    index === 0 ? -Infinity : computeJoinLogOdds(clusters, index, digitHeight),
  );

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

  return findCheapestPartition(
    clusters.length,
    MAX_CLUSTERS_PER_DIGIT,
    computeLayoutCost,
    (span) => {
      const [nd = 0, top = 0] = computeShapeCost(listStrokes(span));
      return Math.min(P.maxShape, -P.nd * Math.log(1 - nd + 1e-9) - P.top * Math.log(top + 1e-9));
    },
  )
    .map(listStrokes)
    .filter((group) => getLongerSide(getStrokeBounds(group)) > MAX_DOT_SIZE);
}
