import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { getCentre, type Size } from '../../domain/geometry';
import type { Stroke } from '../../domain/ink/stroke';
import { getStrokeBounds } from '../../handwriting/polyline';
import { getInkWidth } from './inkPath';
import { InkStroke } from './InkStroke';

interface InkDigitProps extends Size {
  strokes: readonly Stroke[];
}

const FILL_RATIO = 0.68;

/** The child's own ink of one digit, centred and fitted into `width` by `height`. */
export function InkDigit({ strokes, width, height }: InkDigitProps): ReactElement {
  const bounds = getStrokeBounds(strokes);
  const centre = getCentre(bounds);
  const scale =
    FILL_RATIO * Math.min(width / Math.max(1, bounds.width), height / Math.max(1, bounds.height));
  return (
    <Svg aria-hidden testID="ink-digit" width={width} height={height}>
      {strokes.map((stroke, index) => (
        <InkStroke
          key={index}
          stroke={stroke}
          x={width / 2 - centre.x * scale}
          y={height / 2 - centre.y * scale}
          scale={scale}
          inkWidth={getInkWidth({ width, height })}
        />
      ))}
    </Svg>
  );
}
