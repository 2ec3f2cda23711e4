import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { spacing } from '../../../theme/theme';
import { MicrophoneIconButton } from './MicrophoneIconButton';
import { NumberDisplay } from './NumberDisplay';
import { usePlayback } from './usePlayback';

interface NumberCardProps {
  /** Gives the card its height. */
  style: StyleProp<ViewStyle>;
}

export function NumberCard({ style }: NumberCardProps): ReactElement {
  const playNumber = usePlayback();
  return (
    <Card style={[styles.card, style]}>
      <NumberDisplay />
      <View style={styles.buttons}>
        <Button
          label="Hören"
          icon="volume-high"
          size="medium"
          style={styles.button}
          onPress={() => playNumber('whole')}
        />
        <Button
          label="In Teilen"
          icon="word-parts"
          variant="secondary"
          size="medium"
          style={styles.button}
          onPress={() => playNumber('split')}
        />
        <MicrophoneIconButton />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md + 2 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
