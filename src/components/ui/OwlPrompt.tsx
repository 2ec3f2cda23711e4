import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '../../hooks/useLayoutClass';
import { sizes, spacing } from '../../theme/theme';
import { Owl, type OwlPose } from './Owl';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

interface OwlPromptProps {
  eyebrow?: string;
  title: string;
  pose?: OwlPose;
  /** Speaks the instruction again. */
  onRepeat: () => void;
}

const LONG_TITLE_LENGTH = 36;

/** The owl with its instruction. */
export function OwlPrompt({ eyebrow, title, pose, onRepeat }: OwlPromptProps): ReactElement {
  const { isShort, isTablet } = useLayoutClass();
  const regularOwlSize = isTablet ? 76 : 60;
  const isTitleSmall = isShort || (!isTablet && title.length > LONG_TITLE_LENGTH);
  return (
    <View style={styles.row}>
      <PressableSurface aria-label="Anweisung wiederholen" variant="flat" onPress={onRepeat}>
        <Owl pose={pose} size={isShort ? sizes.touchTarget : regularOwlSize} />
      </PressableSurface>
      <View style={styles.texts}>
        {eyebrow && <Text variant="eyebrow">{eyebrow}</Text>}
        <Text role="heading" variant={isTitleSmall ? 'heading' : 'prompt'}>
          {title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
