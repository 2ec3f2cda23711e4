import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { getPieceKind } from '../../domain/material/pieceGeometry';
import { formatDigits } from '../../domain/numbers/digitString';
import type { PlaceValue } from '../../domain/numbers/placeValue';
import { colours, getPlaceColours } from '../../theme/theme';
import { SCHOOL_FONT_METRICS, SchoolText } from '../ui/SchoolText';
import { createBlockPaths, createPlateGrooves, createRodGrooves } from './piecePaths';

interface PieceProps {
  placeValue: PlaceValue;
  width: number;
  height: number;
  isColoured: boolean;
}

/** A narrower piece gets a thinner outline. */
const SMALL_PIECE_WIDTH = { cube: 8, rod: 8, plate: 45, block: 60 };
const MIDDLE_GROOVE_OPACITIES = { rod: 1, plate: 0.55, block: 0.3 };

/** One cube, rod, plate, block or card. It fills its parent, whose size is `width` × `height`. */
export function Piece({ placeValue, width, height, isColoured }: PieceProps): ReactElement {
  const kind = getPieceKind(placeValue);
  const { material, materialEdge, tint, text } = getPlaceColours(placeValue, isColoured);

  if (kind === 'card') {
    const label = formatDigits(10 ** placeValue);
    const fontSize = Math.min(
      height * 0.68,
      width / (label.length * SCHOOL_FONT_METRICS.digitWidth),
    );
    const cardStyle = {
      borderRadius: height / 5,
      borderColor: materialEdge,
      backgroundColor: tint,
    };
    return (
      <View style={[styles.card, cardStyle]}>
        <SchoolText fontSize={fontSize} colour={text}>
          {label}
        </SchoolText>
      </View>
    );
  }

  const size = { width, height };
  const strokeWidth = Math.min(width / SMALL_PIECE_WIDTH[kind] + 0.2, 1.4);
  // A white rim sets overlapping plates and blocks apart, so that they can be counted.
  const rimWidth = kind === 'plate' || kind === 'block' ? strokeWidth : 0;
  const inset = rimWidth + strokeWidth / 2;
  const block = kind === 'block' ? createBlockPaths(size, inset) : null;
  const cornerRadius = Math.min(kind === 'plate' ? width * 0.03 : width * 0.18, 3);
  const flatGrooves = kind === 'rod' ? createRodGrooves(size) : createPlateGrooves(size, inset);
  const grooves = block?.grooves ?? flatGrooves;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      fill="none"
      stroke={materialEdge}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    >
      {block ? (
        <>
          <Path d={block.outline} stroke={colours.card} strokeWidth={2 * inset} />
          <Path d={block.outline} fill={material} />
          <Path d={block.top} fill={colours.card} fillOpacity={0.35} />
          <Path d={block.side} fill={materialEdge} fillOpacity={0.3} />
        </>
      ) : (
        <>
          {rimWidth > 0 && (
            <Rect {...size} rx={cornerRadius + inset} fill={colours.card} stroke="none" />
          )}
          <Rect
            x={inset}
            y={inset}
            width={width - 2 * inset}
            height={height - 2 * inset}
            rx={cornerRadius}
            fill={material}
          />
        </>
      )}
      {kind !== 'cube' && (
        <>
          <Path d={grooves.fine} strokeOpacity={0.35} strokeWidth={strokeWidth * 0.6} />
          <Path d={grooves.middle} strokeOpacity={MIDDLE_GROOVE_OPACITIES[kind]} />
        </>
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', justifyContent: 'center', borderWidth: 1.2 },
});
