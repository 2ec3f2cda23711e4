import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '../../domain/geometry';
import { GestureHint } from '../ui/GestureHint';

interface BoardHintProps {
  points: readonly Point[];
}

/** Three cycles of the hand. A child who only taps would otherwise see it for ever. */
const HINT_DURATION_MS = 7800;

export function BoardHint({ points }: BoardHintProps): ReactElement | null {
  const [hasExpired, setHasExpired] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasExpired(true), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  if (hasExpired) return null;
  return (
    <View style={styles.layer}>
      <GestureHint points={points} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, zIndex: 3, pointerEvents: 'none' },
});
