import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../../components/ui/Text';
import { formatDigits } from '../../../domain/numbers/digitString';
import { colours } from '../../../theme/theme';
import { Caption } from '../Caption';

interface RingSegment {
  colour: string;
  count: number;
}

interface ErrorRingProps {
  segments: readonly RingSegment[];
  size: number;
}

/** The ring size, in points, whose hole fits the total at font scale 1. */
const REGULAR_RING_SIZE = 100;

// In units of the 100 × 100 view box.
const STROKE_WIDTH = 15;
const RADIUS = (100 - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

function sumCounts(segments: readonly RingSegment[]): number {
  return segments.reduce((sum, { count }) => sum + count, 0);
}

/** The share of each segment in all errors, clockwise from the top, around their total. */
export function ErrorRing({ segments, size }: ErrorRingProps): ReactElement {
  const visibleSegments = segments.filter(({ count }) => count > 0);
  const errorCount = sumCounts(visibleSegments);
  const maxFontScale = Math.max(1, size / REGULAR_RING_SIZE);
  return (
    <View
      accessible
      role="img"
      aria-label={`${errorCount} Fehler`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg viewBox="0 0 100 100" width={size} height={size} style={styles.arcs}>
        <Circle {...RING_PROPS} stroke={colours.inset} />
        {visibleSegments.map(({ colour, count }, index) => {
          const startShare = sumCounts(visibleSegments.slice(0, index)) / errorCount;
          return (
            <Circle
              key={colour}
              {...RING_PROPS}
              stroke={colour}
              strokeDasharray={[(CIRCUMFERENCE * count) / errorCount, CIRCUMFERENCE]}
              transform={`rotate(${360 * startShare - 90} 50 50)`}
            />
          );
        })}
      </Svg>
      <Text
        maxFontSizeMultiplier={maxFontScale}
        variant={size < REGULAR_RING_SIZE ? 'heading' : 'prompt'}
      >
        {formatDigits(errorCount)}
      </Text>
      <Caption maxFontSizeMultiplier={maxFontScale} style={styles.unit}>
        Fehler
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute' },
  unit: { marginTop: -4 },
});
