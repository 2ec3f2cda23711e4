import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '../hooks/useLayoutClass';
import { spacing } from '../theme/theme';
import { Owl, type OwlPose } from './ui/Owl';
import { PressableSurface } from './ui/PressableSurface';
import { Text } from './ui/Text';

interface OwlHeroProps {
  title: string;
  pose: OwlPose;
  owlSize: number;
  /** Speaks the instruction again. */
  onRepeat: () => void;
}

/** A large owl above its instruction, where a screen has room for more than an `OwlPrompt`. */
export function OwlHero({ title, pose, owlSize, onRepeat }: OwlHeroProps): ReactElement {
  const { isShort } = useLayoutClass();
  return (
    <View style={styles.column}>
      <PressableSurface aria-label="Anweisung wiederholen" variant="flat" onPress={onRepeat}>
        <Owl pose={pose} size={owlSize} />
      </PressableSurface>
      <Text role="heading" variant={isShort ? 'prompt' : 'title'} isCentred>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.xs },
});
