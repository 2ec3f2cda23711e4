import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeechButtons } from '../../../components/numbers/SpeechButtons';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import type { Aids } from '../../../domain/practice/aids';
import { useElementSize } from '../../../hooks/useElementSize';
import { colours, spacing } from '../../../theme/theme';

interface SpokenPromptProps {
  value: number;
  aids: Aids;
}

const MIN_ICON_SIZE = 28;
const MAX_ICON_SIZE = 120;

/** Takes the position of `NumberPrompt` where the target is only heard. */
export function SpokenPrompt({ value, aids }: SpokenPromptProps): ReactElement {
  const { height, onLayout } = useElementSize();
  const iconSize = Math.min(MAX_ICON_SIZE, Math.floor(height * 0.7));
  return (
    <Card style={styles.card}>
      <View style={styles.iconArea} onLayout={onLayout}>
        {iconSize >= MIN_ICON_SIZE && (
          <Icon name="ear-outline" size={iconSize} colour={colours.textSecondary} />
        )}
      </View>
      <SpeechButtons value={value} hasSplitSpeech={aids.hasSplitSpeech} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 68, gap: 0, padding: spacing.sm, paddingBottom: 10 },
  iconArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
