import { createMaterialCounts } from '../numbers/material';
import { listNonzeroPlaceValues } from '../numbers/placeValue';
import type { Size } from './geometry';
import { COLUMN_HEADER_HEIGHT, layOutMaterial, type MaterialLayout } from './materialLayout';

interface PictureOptions {
  size: Size;
  isOrderReversed: boolean;
  hasLabels: boolean;
  comparedValue?: number;
}

const MAX_UNIT_SIZE = 30;
const LABEL_WIDTH = 36;

function layOutValue(value: number, options: PictureOptions, maxUnitSize: number): MaterialLayout {
  const placeValues = listNonzeroPlaceValues(value);
  return layOutMaterial({
    counts: createMaterialCounts(value),
    placeValues: options.isOrderReversed ? placeValues.reverse() : placeValues,
    size: options.size,
    headerHeight: options.hasLabels ? COLUMN_HEADER_HEIGHT : 0,
    padding: 2,
    minColumnWidth: options.hasLabels ? LABEL_WIDTH : 0,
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
