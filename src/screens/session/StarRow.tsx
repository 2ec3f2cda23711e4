import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon } from '../../components/ui/Icon';
import { colours, spacing } from '../../theme/theme';

interface StarRowProps {
  starCount: number;
  /** The size of the middle star. */
  size: number;
}

const STAR_SCALES = [0.75, 1, 0.75];
const STAR_INTERVAL_MS = 280;

export function StarRow({ starCount, size }: StarRowProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${starCount} von ${STAR_SCALES.length} Sternen`}
      style={styles.row}
    >
      {STAR_SCALES.map((scale, index) => (
        <View key={index} style={{ marginTop: (1 - scale) * size * 2 }}>
          <Icon name="star" size={size * scale} colour={colours.track} />
          {index < starCount && (
            <Animated.View
              entering={ZoomIn.delay((index + 1) * STAR_INTERVAL_MS)}
              style={StyleSheet.absoluteFill}
            >
              <Icon name="star" size={size * scale} colour={colours.reward} />
            </Animated.View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
});
