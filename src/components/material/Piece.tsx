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

const SMALL_PIECE_WIDTH = { cube: 9, rod: 9, plate: 60, block: 78 };

/** One cube, rod, plate, block or card. It fills its parent, whose size is `width` × `height`. */
export function Piece({ placeValue, width, height, isColoured }: PieceProps): ReactElement {
  const kind = getPieceKind(placeValue);
  const { material, materialEdge, tint, text } = getPlaceColours(placeValue, isColoured);

  if (kind === 'card') {
    const label = formatDigits(10 ** placeValue);
    const fontSize = Math.min(
      height * 0.6,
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
  const block = kind === 'block' ? createBlockPaths(size, strokeWidth / 2) : null;
  const flatGrooves = kind === 'rod' ? createRodGrooves(size) : createPlateGrooves(size);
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
          <Path d={block.outline} fill={material} />
          <Path d={block.top} fill={colours.card} fillOpacity={0.35} />
          <Path d={block.side} fill={materialEdge} fillOpacity={0.3} />
        </>
      ) : (
        <Rect
          x={strokeWidth / 2}
          y={strokeWidth / 2}
          width={width - strokeWidth}
          height={height - strokeWidth}
          rx={Math.min(width * 0.18, 3)}
          fill={material}
        />
      )}
      {kind !== 'cube' && (
        <>
          <Path d={grooves.fine} strokeOpacity={0.4} strokeWidth={strokeWidth * 0.7} />
          <Path d={grooves.middle} strokeOpacity={block ? 0.4 : 1} />
        </>
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', justifyContent: 'center', borderWidth: 1.2 },
});
