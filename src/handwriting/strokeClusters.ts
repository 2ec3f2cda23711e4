import { getCentre, getGap, type Point, type Rect } from '../domain/geometry';
import type { Stroke } from '../domain/ink/stroke';
import { sumValues } from '../domain/math';
import {
  getBounds,
  getLength,
  getLongerSide,
  getMinDistance,
  getPolyline,
  resamplePolyline,
} from './polyline';

/** A tall stroke with the bars and hooks that are attached to it. A digit is one or more clusters. */
export interface StrokeCluster {
  strokes: Stroke[];
  /** A few points along all of the strokes. */
  outline: Point[];
  /** The horizontal centre of the tall stroke, which a long bar does not shift. */
  centreX: number;
}

interface MeasuredStroke {
  stroke: Stroke;
  outline: Point[];
  bounds: Rect;
  length: number;
}

const OUTLINE_POINT_COUNT = 24;

// Fractions of the digit height.
const MIN_TALL_HEIGHT = 0.36;
const MAX_DOT_SIZE = 0.12;
const MAX_DOT_DISTANCE = 0.08;
const MAX_ATTACHMENT_DISTANCE = 0.36;
const MAX_STRAY_SIZE = 0.33;

/** A wide stroke below this ratio of height to width is a bar, even where it slopes. */
const MAX_BAR_SLOPE = 0.5;
const MAX_BAR_HEIGHT = 0.5;
const ANCHOR_WEIGHT = 0.8;

function measureStroke(stroke: Stroke): MeasuredStroke {
  const polyline = getPolyline(stroke);
  const bounds = getBounds([polyline]);
  const size = getLongerSide(bounds);
  // Capped, so that a dense scribble counts no more than a digit.
  const length = Math.min(getLength(polyline), 3 * size);
  const points = length > 0 ? resamplePolyline(polyline, length / OUTLINE_POINT_COUNT) : [bounds];
  const interval = Math.ceil(points.length / (2 * OUTLINE_POINT_COUNT));
  return { stroke, bounds, length, outline: points.filter((_, index) => index % interval === 0) };
}

/** The median, weighted by length, of the height of each stroke with the strokes close above it. */
function estimateDigitHeight(strokes: readonly MeasuredStroke[]): number {
  const columns = strokes
    .map(({ bounds, length }) => {
      const maxGap = 0.15 * getLongerSide(bounds);
      const neighbours = strokes.filter(
        (other) =>
          getGap(bounds, other.bounds) <= maxGap &&
          Math.abs(getCentre(bounds).x - getCentre(other.bounds).x) <=
            Math.max(bounds.width, other.bounds.width) * 0.7,
      );
      const top = Math.min(...neighbours.map((other) => other.bounds.y));
      const bottom = Math.max(...neighbours.map((other) => other.bounds.y + other.bounds.height));
      return { height: bottom - top, length };
    })
    .sort((first, second) => first.height - second.height);
  let remainingLength = sumValues(columns.map(({ length }) => length)) * 0.6;
  for (const { height, length } of columns) {
    remainingLength -= length;
    if (remainingLength <= 0) return height;
  }
  return 0;
}

function isTall({ bounds }: MeasuredStroke, digitHeight: number): boolean {
  const isBar =
    bounds.height < MAX_BAR_SLOPE * bounds.width && bounds.height < MAX_BAR_HEIGHT * digitHeight;
  return bounds.height >= MIN_TALL_HEIGHT * digitHeight && !isBar;
}

/** A palm rests above or below the digits. With no digit yet, any height is on the line. */
function isOnLine(bounds: Rect, lineBounds: Rect): boolean {
  const { y } = getCentre(bounds);
  return lineBounds.height === 0 || (y >= lineBounds.y && y <= lineBounds.y + lineBounds.height);
}

function createCluster({ stroke, outline, bounds }: MeasuredStroke): StrokeCluster {
  return { strokes: [stroke], outline: [...outline], centreX: getCentre(bounds).x };
}

/**
 * Finds the cluster that a short stroke belongs to. A bar can touch two digits, so its anchor counts
 * too: left of its middle, since a crossbar crosses its digit and the bar of a 5 points away from it.
 */
function findOwner(
  { outline, bounds }: MeasuredStroke,
  clusters: readonly StrokeCluster[],
  maxDistance: number,
): StrokeCluster | undefined {
  const anchor = { x: bounds.x + 0.3 * bounds.width, y: getCentre(bounds).y };
  let owner: StrokeCluster | undefined;
  let minCost = Infinity;
  for (const cluster of clusters) {
    if (getGap(bounds, getBounds([cluster.outline])) > maxDistance) continue;
    const distance = getMinDistance(outline, cluster.outline);
    const cost = distance + ANCHOR_WEIGHT * getMinDistance([anchor], cluster.outline);
    if (distance <= maxDistance && cost < minCost) {
      owner = cluster;
      minCost = cost;
    }
  }
  return owner;
}

/** Returns the clusters from left to right, without stray marks, and the typical digit height. */
export function clusterStrokes(strokes: readonly Stroke[]): {
  clusters: StrokeCluster[];
  digitHeight: number;
} {
  // The order by size makes the result independent of the writing order.
  const measuredStrokes = strokes
    .filter((stroke) => getPolyline(stroke).length > 0)
    .map(measureStroke)
    .sort((first, second) => second.length - first.length);
  const digitHeight = Math.max(1, estimateDigitHeight(measuredStrokes));
  const clusters = measuredStrokes
    .filter((stroke) => isTall(stroke, digitHeight))
    .map(createCluster);
  const lineBounds = getBounds(clusters.map(({ outline }) => outline));

  for (const shortStroke of measuredStrokes.filter((stroke) => !isTall(stroke, digitHeight))) {
    const size = getLongerSide(shortStroke.bounds) / digitHeight;
    const maxDistance = size <= MAX_DOT_SIZE ? MAX_DOT_DISTANCE : MAX_ATTACHMENT_DISTANCE;
    const owner = findOwner(shortStroke, clusters, maxDistance * digitHeight);
    if (owner !== undefined) {
      owner.strokes.push(shortStroke.stroke);
      if (size > MAX_DOT_SIZE) owner.outline.push(...shortStroke.outline);
    } else if (size > MAX_STRAY_SIZE && isOnLine(shortStroke.bounds, lineBounds)) {
      clusters.push(createCluster(shortStroke));
    }
  }
  return {
    clusters: clusters.sort((first, second) => first.centreX - second.centreX),
    digitHeight,
  };
}
