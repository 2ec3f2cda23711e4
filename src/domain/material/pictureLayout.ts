import { createMaterialCounts } from '../numbers/material';
import { listNonzeroPlaceValues } from '../numbers/placeValue';
import { HEADER_HEIGHTS, type HeaderVariant } from './columnHeader';
import type { Size } from './geometry';
import { layOutMaterial, type MaterialLayout } from './materialLayout';

interface PictureOptions {
  size: Size;
  isOrderReversed: boolean;
  /** Null for a picture without labels. */
  headerVariant: HeaderVariant | null;
  comparedValue?: number;
}

const MAX_UNIT_SIZE = 30;
const LABEL_WIDTH = 36;

function layOutValue(value: number, options: PictureOptions, maxUnitSize: number): MaterialLayout {
  const { headerVariant } = options;
  const placeValues = listNonzeroPlaceValues(value);
  return layOutMaterial({
    counts: createMaterialCounts(value),
    placeValues: options.isOrderReversed ? placeValues.reverse() : placeValues,
    size: options.size,
    headerHeight: headerVariant ? HEADER_HEIGHTS[headerVariant] : 0,
    padding: 2,
    minColumnWidth: headerVariant ? LABEL_WIDTH : 0,
    maxUnitSize,
    isStretched: false,
  });
}

/** Only the place values with pieces, together in the centre, at the scale of `comparedValue`. */
export function layOutPicture(value: number, options: PictureOptions): MaterialLayout {
  const { comparedValue } = options;
  const maxUnitSize =
    comparedValue === undefined
      ? MAX_UNIT_SIZE
      : layOutValue(comparedValue, options, MAX_UNIT_SIZE).unitSize;
  return layOutValue(value, options, maxUnitSize);
}
