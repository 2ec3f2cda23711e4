import type { ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { splitNumberWord } from '../../../domain/numbers/numberWord';
import type { PlaceValue } from '../../../domain/numbers/placeValue';
import { useSpokenSegmentIndex } from '../../../hooks/useSpokenPart';
import { getPlaceColours, spacing } from '../../../theme/theme';

interface WordConnectorsProps {
  value: number;
  /** By segment index, relative to a word as wide as this component. */
  segmentLayouts: Record<number, LayoutRectangle>;
  width: number;
  height: number;
  getBoxCentre: (placeValue: PlaceValue) => number;
}

const MARGIN = 5;

/** The lines from boxes to word pieces cross where German speaks the units first. */
export function WordConnectors({
  value,
  segmentLayouts,
  width,
  height,
  getBoxCentre,
}: WordConnectorsProps): ReactElement {
  const spokenIndex = useSpokenSegmentIndex(value);
  // A line to a second row of the word would strike through the first.
  const isWordWrapped = Object.values(segmentLayouts).some(({ y }) => y > 0);
  if (isWordWrapped) return <View style={{ height: spacing.sm }} />;

  return (
    <Svg aria-hidden width={width} height={height} style={{ flexShrink: 0 }}>
      {splitNumberWord(value).flatMap(({ text, placeValues }, index) => {
        const layout = segmentLayouts[index];
        if (!layout || text === 'tausend') return [];
        const wordX = layout.x + layout.width / 2;
        return placeValues.map((placeValue) => {
          const boxX = getBoxCentre(placeValue);
          const bottom = height - MARGIN;
          return (
            <Path
              key={placeValue}
              d={`M${boxX} ${MARGIN}C${boxX} ${bottom} ${wordX} ${MARGIN} ${wordX} ${bottom}`}
              fill="none"
              stroke={getPlaceColours(placeValue).text}
              strokeOpacity={spokenIndex === null || spokenIndex === index ? 1 : 0.3}
              strokeWidth={spokenIndex === index ? 4 : 2.5}
              strokeLinecap="round"
            />
          );
        });
      })}
    </Svg>
  );
}
