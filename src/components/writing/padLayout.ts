import type { Rect, Size } from '../../domain/geometry';
import { hasGapBefore } from '../../domain/numbers/digitString';
import { sizes, spacing } from '../../theme/theme';
import { PLACE_BOX_LABEL_HEIGHT } from '../numbers/PlaceBox';

export type ControlsPosition = 'below' | 'beside' | 'none';

export interface PadLayout {
  controlsPosition: ControlsPosition;
  /** The area that takes ink. */
  surface: Size;
  /** The boxes from the highest place value down, or the one line. All have the same size. */
  frames: Rect[];
  /** The height of the printed digits under each frame. */
  printHeight: number;
}

export const CONTROLS_GAP = spacing.sm;
/** A button with its lower edge. */
export const CONTROLS_SIZE = sizes.touchTarget + 3;

const MAX_BOX_WIDTH = 220;
const MIN_BOX_ASPECT_RATIO = 0.58;
const MAX_BOX_ASPECT_RATIO = 0.95;
const MAX_LINE_HEIGHT = 320;
const DIGIT_ASPECT_RATIO = 0.8;
/** Leaves room for the glow of a lit box. */
const EDGE_MARGIN = 4;
const UNITS_GROUP_LENGTH = 3;
/** A box of this width is comfortable, so a wider one is no reason to wrap or move the controls. */
const COMFORTABLE_BOX_WIDTH = 84;
/** One row with the controls below is the familiar layout; another must be this much better. */
const MIN_LAYOUT_GAIN = 1.12;

function getSurface({ width, height }: Size, controlsPosition: ControlsPosition): Size {
  if (controlsPosition === 'none') return { width, height };
  return controlsPosition === 'below'
    ? { width, height: height - CONTROLS_SIZE - CONTROLS_GAP }
    : { width: width - sizes.touchTarget - CONTROLS_GAP, height };
}

function getPrintHeight(rowHeight: number): number {
  if (rowHeight < 130) return 22;
  return rowHeight < 400 ? 30 : 44;
}

function layOutLine(size: Size, controlsPosition: ControlsPosition): PadLayout {
  const { width, height: availableHeight } = getSurface(size, controlsPosition);
  const printHeight = getPrintHeight(availableHeight);
  const height = Math.min(availableHeight - printHeight, MAX_LINE_HEIGHT, 0.8 * width);
  return {
    controlsPosition,
    surface: { width, height: height + printHeight },
    frames: [{ x: 0, y: 0, width, height }],
    printHeight,
  };
}

/** Rows are aligned to the right, so that T stands above E. */
function layOutRows(
  size: Size,
  rowLengths: number[],
  controlsPosition: ControlsPosition,
): PadLayout {
  const available = getSurface(size, controlsPosition);
  const columnCount = Math.max(...rowLengths);
  const gap = available.width / columnCount < 80 ? spacing.xs : spacing.md;
  const columns = Array.from({ length: columnCount }, (_, index) => index);
  const getGapSum = (column: number): number =>
    gap * column +
    spacing.md *
      columns.filter((index) => index <= column && hasGapBefore(index, columnCount)).length;

  const printHeight = getPrintHeight(available.height / rowLengths.length);
  const captionHeight = PLACE_BOX_LABEL_HEIGHT + printHeight;
  const gapSum = getGapSum(columnCount - 1);
  const maxWidth = (available.width - 2 * EDGE_MARGIN - gapSum) / columnCount;
  const maxHeight = available.height / rowLengths.length - captionHeight;
  const width = Math.floor(Math.min(maxWidth, MAX_BOX_WIDTH, maxHeight * MAX_BOX_ASPECT_RATIO));
  const height = Math.floor(Math.min(maxHeight, width / MIN_BOX_ASPECT_RATIO));

  const left = (available.width - columnCount * width - gapSum) / 2;
  const frames = rowLengths.flatMap((rowLength, row) =>
    columns.slice(-rowLength).map((column) => ({
      x: left + column * width + getGapSum(column),
      y: row * (height + captionHeight) + PLACE_BOX_LABEL_HEIGHT,
      width,
      height,
    })),
  );
  const surface = { width: available.width, height: rowLengths.length * (height + captionHeight) };
  return { controlsPosition, surface, frames, printHeight };
}

/** The width of the largest digit that fits a box. */
function getDigitWidth({ frames: [box] }: PadLayout): number {
  if (box === undefined) return 0;
  return Math.min(box.width, box.height * DIGIT_ASPECT_RATIO, COMFORTABLE_BOX_WIDTH);
}

/** Chooses the arrangement of boxes and controls that leaves the most room for a finger. */
export function computePadLayout(
  size: Size,
  boxCount: number | null,
  hasControls = true,
): PadLayout {
  if (boxCount === null) {
    // The line needs width, so the controls move aside only on a wide and low pad.
    const controlsPosition = size.width > 2.5 * size.height ? 'beside' : 'below';
    return layOutLine(size, hasControls ? controlsPosition : 'none');
  }
  const controlsPositions: ControlsPosition[] = hasControls ? ['below', 'beside'] : ['none'];
  const arrangements = [[boxCount]];
  if (hasGapBefore(boxCount - UNITS_GROUP_LENGTH, boxCount)) {
    arrangements.push([boxCount - UNITS_GROUP_LENGTH, UNITS_GROUP_LENGTH]);
  }
  return arrangements
    .flatMap((rowLengths) =>
      controlsPositions.map((position) => layOutRows(size, rowLengths, position)),
    )
    .reduce((best, layout) =>
      getDigitWidth(layout) > getDigitWidth(best) * MIN_LAYOUT_GAIN ? layout : best,
    );
}
