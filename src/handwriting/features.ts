import type { Point } from '../domain/geometry';
import { clampValue } from '../domain/math';
import { getBounds, getDistance, getLongerSide, resamplePolyline, type Polyline } from './polyline';

const GRID_SIZE = 8;
const ORIENTATION_COUNT = 6;
const HISTOGRAM_LENGTH = GRID_SIZE * GRID_SIZE * ORIENTATION_COUNT;

/** The orientation histogram, then aspect ratio and ink length. */
export const FEATURE_COUNT = HISTOGRAM_LENGTH + 2;

const SEGMENTS_PER_SIDE = 24;
const GRID_SPAN_IN_DEVIATIONS = 3.8;
/** Dots below this fraction of the largest stroke must not enlarge the bounds. */
const MIN_STROKE_SIZE_RATIO = 0.05;
/** An 8 that is traced five times has about this many segments. */
const MAX_SEGMENT_COUNT = 20 * SEGMENTS_PER_SIDE;

interface Segment extends Point {
  deltaX: number;
  deltaY: number;
  length: number;
}

interface Moments {
  mean: Point;
  deviationX: number;
  deviationY: number;
  totalLength: number;
}

function removeDots(polylines: readonly Polyline[]): Polyline[] {
  const sizes = polylines.map((polyline) => getLongerSide(getBounds([polyline])));
  const minSize = Math.max(...sizes) * MIN_STROKE_SIZE_RATIO;
  return polylines.filter((_, index) => (sizes[index] ?? 0) > minSize);
}

function listSegments(polylines: readonly Polyline[]): Segment[] {
  const spacing = getLongerSide(getBounds(polylines)) / SEGMENTS_PER_SIDE;
  const segments: Segment[] = [];
  for (const polyline of polylines) {
    let start: Point | undefined;
    for (const end of resamplePolyline(polyline, spacing)) {
      if (start !== undefined) {
        segments.push({
          x: (start.x + end.x) / 2,
          y: (start.y + end.y) / 2,
          deltaX: end.x - start.x,
          deltaY: end.y - start.y,
          length: getDistance(start, end),
        });
      }
      start = end;
    }
  }
  return segments;
}

function computeMoments(segments: readonly Segment[]): Moments {
  let totalLength = 0;
  let sumX = 0;
  let sumY = 0;
  for (const { x, y, length } of segments) {
    totalLength += length;
    sumX += x * length;
    sumY += y * length;
  }
  const mean = { x: sumX / totalLength, y: sumY / totalLength };
  let squareSumX = 0;
  let squareSumY = 0;
  for (const { x, y, length } of segments) {
    squareSumX += (x - mean.x) * (x - mean.x) * length;
    squareSumY += (y - mean.y) * (y - mean.y) * length;
  }
  return {
    mean,
    deviationX: Math.sqrt(squareSumX / totalLength),
    deviationY: Math.sqrt(squareSumY / totalLength),
    totalLength,
  };
}

/** Spreads `amount` linearly over the two nearest rows, columns and orientations. */
function addToHistogram(
  histogram: Float32Array,
  position: Point,
  orientation: number,
  amount: number,
): void {
  const x = clampValue(position.x, 0, GRID_SIZE - 1);
  const y = clampValue(position.y, 0, GRID_SIZE - 1);
  const column = Math.min(Math.floor(x), GRID_SIZE - 2);
  const row = Math.min(Math.floor(y), GRID_SIZE - 2);
  const bin = Math.floor(orientation);
  for (let rowOffset = 0; rowOffset < 2; rowOffset++) {
    const rowAmount = amount * (1 - Math.abs(y - row - rowOffset));
    for (let columnOffset = 0; columnOffset < 2; columnOffset++) {
      const cellAmount = rowAmount * (1 - Math.abs(x - column - columnOffset));
      const cellIndex = (row + rowOffset) * GRID_SIZE + column + columnOffset;
      for (let binOffset = 0; binOffset < 2; binOffset++) {
        const index = cellIndex * ORIENTATION_COUNT + ((bin + binOffset) % ORIENTATION_COUNT);
        const binAmount = cellAmount * (1 - Math.abs(orientation - bin - binOffset));
        histogram[index] = (histogram[index] ?? 0) + binAmount;
      }
    }
  }
}

/**
 * Describes ink by where its lines run in which orientation. Position, size, stroke order and stroke
 * direction play no part. Returns null for ink without extent or with far more line than any digit.
 */
export function extractFeatures(polylines: readonly Polyline[]): Float32Array | null {
  const segments = listSegments(removeDots(polylines));
  if (segments.length < 2 || segments.length > MAX_SEGMENT_COUNT) return null;

  const { mean, deviationX, deviationY, totalLength } = computeMoments(segments);
  const majorDeviation = Math.max(deviationX, deviationY);
  if (majorDeviation === 0) return null;
  // The narrow axis is stretched only partly, so that a straight 1 stays a line.
  const getScale = (deviation: number): number =>
    GRID_SIZE / (GRID_SPAN_IN_DEVIATIONS * (0.7 * deviation + 0.3 * majorDeviation));
  const scaleX = getScale(deviationX);
  const scaleY = getScale(deviationY);
  const gridCentre = (GRID_SIZE - 1) / 2;

  const features = new Float32Array(FEATURE_COUNT);
  for (const segment of segments) {
    const deltaX = segment.deltaX * scaleX;
    const deltaY = segment.deltaY * scaleY;
    const position = {
      x: gridCentre + (segment.x - mean.x) * scaleX,
      y: gridCentre + (segment.y - mean.y) * scaleY,
    };
    const orientation = (Math.atan2(deltaY, deltaX) / Math.PI + 1) * ORIENTATION_COUNT;
    addToHistogram(features, position, orientation, Math.sqrt(deltaX * deltaX + deltaY * deltaY));
  }
  // The square root damps retraced lines.
  for (let index = 0; index < HISTOGRAM_LENGTH; index++) {
    features[index] = Math.sqrt(features[index] ?? 0);
  }
  features[HISTOGRAM_LENGTH] = (2 * deviationX) / (deviationX + deviationY);
  features[HISTOGRAM_LENGTH + 1] = Math.log(1 + totalLength / majorDeviation) / 2;
  return features;
}
