import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { PlaceValue } from '../../../domain/numbers/placeValue';
import type { DigitPair } from '../../../domain/numbers/reversal';
import { colours } from '../../../theme/theme';

interface SwapArrowsProps {
  pairs: readonly DigitPair[];
  width: number;
  height: number;
  getBoxCentre: (placeValue: PlaceValue) => number;
}

const STROKE_WIDTH = 4;
const HEAD_SIZE = 7;

function createArrowPath(left: number, right: number, height: number): string {
  const bottom = height - STROKE_WIDTH;
  const top = bottom - Math.min(height, right - left);
  const arc = `M${left} ${bottom}C${left} ${top} ${right} ${top} ${right} ${bottom}`;
  const heads = [left, right].map(
    (x) => `M${x - HEAD_SIZE} ${bottom - HEAD_SIZE}L${x} ${bottom}l${HEAD_SIZE} ${-HEAD_SIZE}`,
  );
  return [arc, ...heads].join('');
}

/** A double-headed arc above each pair of boxes whose digits swap. */
export function SwapArrows({ pairs, width, height, getBoxCentre }: SwapArrowsProps): ReactElement {
  return (
    <Svg aria-hidden width={width} height={height} style={{ flexShrink: 0 }}>
      {pairs.map(({ tens, units }) => (
        <Path
          key={tens}
          d={createArrowPath(getBoxCentre(tens), getBoxCentre(units), height)}
          fill="none"
          stroke={colours.reward}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
