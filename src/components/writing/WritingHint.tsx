import type { ReactElement } from 'react';

import { getCentre, type Rect } from '../../domain/geometry';
import { GestureHint } from '../ui/GestureHint';

const POINT_COUNT = 17;

/** The hand draws a wave in `frame`, since any digit could be taken for the answer. */
export function WritingHint({ frame }: { frame: Rect }): ReactElement {
  const centre = getCentre(frame);
  const width = 0.6 * Math.min(frame.width, frame.height);
  const points = Array.from({ length: POINT_COUNT }, (_, index) => {
    const progress = index / (POINT_COUNT - 1);
    return {
      x: centre.x + width * (progress - 0.5),
      y: centre.y - 0.2 * frame.height * (0.4 + Math.cos(progress * 3 * Math.PI)),
    };
  });
  return <GestureHint points={points} />;
}
