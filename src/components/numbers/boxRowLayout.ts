import { hasGapBefore } from '../../domain/numbers/digitString';
import { listPlaceValues, type PlaceValue } from '../../domain/numbers/placeValue';

interface BoxRowLayout {
  boxWidth: number;
  getBoxLeft: (placeValue: PlaceValue) => number;
}

// Relative to the width of a box.
const BOX_GAP = 0.12;
const THOUSANDS_GAP = 0.18;

/** Centres `boxCount` boxes in one row, with a wider gap before each group of three. */
export function layOutBoxRow(
  boxCount: number,
  rowWidth: number,
  maxBoxWidth: number,
): BoxRowLayout {
  const relativeLefts = new Map<PlaceValue, number>();
  let relativeRight = -BOX_GAP;
  listPlaceValues(boxCount).forEach((placeValue, index) => {
    const relativeLeft =
      relativeRight + BOX_GAP + (hasGapBefore(index, boxCount) ? THOUSANDS_GAP : 0);
    relativeLefts.set(placeValue, relativeLeft);
    relativeRight = relativeLeft + 1;
  });
  // Before the first layout the row has no width; full-size boxes already reserve its height.
  const boxWidth = rowWidth === 0 ? maxBoxWidth : Math.min(maxBoxWidth, rowWidth / relativeRight);
  const margin = Math.max(0, (rowWidth - relativeRight * boxWidth) / 2);
  return {
    boxWidth,
    getBoxLeft: (placeValue) => margin + (relativeLefts.get(placeValue) ?? 0) * boxWidth,
  };
}
