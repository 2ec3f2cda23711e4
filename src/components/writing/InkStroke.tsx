import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Stroke } from '../../domain/ink/stroke';
import { applyInkTransform, type InkTransform } from './inkFrames';
import { createInkPath, INK_PATH_PROPS } from './inkPath';

/** The transform is spread into numbers, so that an unchanged stroke keeps its path. */
interface InkStrokeProps extends InkTransform {
  stroke: Stroke;
  inkWidth: number;
}

export function InkStroke({ stroke, x, y, scale, inkWidth }: InkStrokeProps): ReactElement {
  const points = stroke.points.map((point) => applyInkTransform(point, { x, y, scale }));
  return (
    <Path
      testID="ink-stroke"
      d={createInkPath(points)}
      strokeWidth={inkWidth}
      {...INK_PATH_PROPS}
    />
  );
}
