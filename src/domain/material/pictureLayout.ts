import type { Size } from '../geometry';
import { listNonzeroPlaceValues } from '../numbers/placeValue';
import { HEADER_HEIGHTS, type HeaderVariant } from './columnHeader';
import { createMaterialCounts } from './materialCounts';
import { getColumnPadding, layOutMaterial, type MaterialLayout } from './materialLayout';
import type { PieceScale } from './pieceGeometry';

interface PictureOptions {
  size: Size;
  isOrderReversed: boolean;
  /** Null for a picture without labels. */
  headerVariant: HeaderVariant | null;
  comparedValue?: number;
}

const MAX_SCALE = { unitSize: 30, isProportional: true };

const LABEL_WIDTH = 36;

function layOutValue(value: number, options: PictureOptions, maxScale: PieceScale): MaterialLayout {
  const { size, headerVariant } = options;
  const placeValues = listNonzeroPlaceValues(value);
  return layOutMaterial({
    counts: createMaterialCounts(value),
    placeValues: options.isOrderReversed ? placeValues.reverse() : placeValues,
    size,
    headerHeight: headerVariant ? HEADER_HEIGHTS[headerVariant] : 0,
    padding: getColumnPadding(size, placeValues.length),
    minColumnWidth: headerVariant ? LABEL_WIDTH : 0,
    maxScale,
    isStretched: false,
  });
}

/** Only the place values with pieces, together in the centre, at the scale of `comparedValue`. */
export function layOutPicture(value: number, options: PictureOptions): MaterialLayout {
  const layout = layOutValue(value, options, MAX_SCALE);
  if (options.comparedValue === undefined) return layout;
  const { scale } = layOutValue(options.comparedValue, options, MAX_SCALE);
  const keepsOwnScale =
    scale.isProportional === layout.scale.isProportional
      ? scale.unitSize >= layout.scale.unitSize
      : scale.isProportional;
  return keepsOwnScale ? layout : layOutValue(value, options, scale);
}
