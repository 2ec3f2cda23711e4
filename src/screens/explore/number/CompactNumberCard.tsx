import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { PressableSurface } from '../../../components/ui/PressableSurface';
import { spacing } from '../../../theme/theme';
import { MicrophoneIconButton } from './MicrophoneIconButton';
import { NumberDisplay } from './NumberDisplay';
import { usePlayback } from './usePlayback';

interface CompactNumberCardProps {
  onCompare: () => void;
}

/** For short screens: the buttons flank the number, and one of them is the Umkehrzahl switch. */
export function CompactNumberCard({ onCompare }: CompactNumberCardProps): ReactElement {
  const playNumber = usePlayback();
  return (
    <Card style={styles.card}>
      <View style={styles.buttons}>
        <IconButton
          icon="volume-high"
          label="Hören"
          variant="primary"
          onPress={() => playNumber('whole')}
        />
        <IconButton icon="word-parts" label="In Teilen" onPress={() => playNumber('split')} />
      </View>
      <NumberDisplay />
      <View style={styles.buttons}>
        <MicrophoneIconButton />
        <PressableSurface
          role="switch"
          aria-label="Umkehrzahl"
          aria-checked={false}
          onPress={onCompare}
        >
          <Icon name="swap-horizontal" />
        </PressableSurface>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 6, padding: spacing.sm - 1 },
  buttons: { gap: 7, paddingBottom: 3, justifyContent: 'center' },
});
