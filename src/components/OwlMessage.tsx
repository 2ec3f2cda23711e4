import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '../hooks/useLayoutClass';
import { colours, spacing } from '../theme/theme';
import { Owl, type OwlPose } from './ui/Owl';
import { Text } from './ui/Text';

interface OwlMessageProps {
  pose?: OwlPose;
  title: string;
  message: string;
}

/** Fills a screen that has nothing else to show. */
export function OwlMessage({ pose, title, message }: OwlMessageProps): ReactElement {
  const { isShort, isTablet } = useLayoutClass();
  const regularOwlSize = isTablet ? 240 : 176;
  return (
    <View style={styles.container}>
      <Owl pose={pose} size={isShort ? 132 : regularOwlSize} />
      <Text variant="eyebrow" style={styles.eyebrow}>
        Zahlenkauz
      </Text>
      <Text role="heading" variant="title" isCentred>
        {title}
      </Text>
      <Text colour={colours.textSecondary} isCentred>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  eyebrow: { marginTop: spacing.sm },
});
