import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { colours, sizes, spacing } from '../../theme/theme';
import { MAX_TITLE_FONT_SCALE, useAdultLayout } from './useAdultLayout';

interface AdultScreenFrameProps {
  title: string;
  /** An icon button at the right of the title. */
  headerAction?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Uses the width of a tablet for two columns. */
  isWide?: boolean;
  children: ReactNode;
}

export function AdultScreenFrame({
  title,
  headerAction,
  footer,
  isWide = false,
  children,
}: AdultScreenFrameProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { hasTwoColumns } = useAdultLayout();
  const usesFullWidth = isWide && hasTwoColumns;
  const hasFooter = Boolean(footer);
  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <Screen isWide={usesFullWidth} hasBottomInset={hasFooter}>
        <View style={styles.header}>
          <IconButton icon="arrow-back" label="Zurück" onPress={() => navigation.goBack()} />
          <Text
            role="heading"
            variant="heading"
            isCentred
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <View style={styles.headerAction}>{headerAction}</View>
        </View>
        <ScrollView
          testID="adult-content"
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.lg + (hasFooter ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </ScrollView>
        {hasFooter && <View style={usesFullWidth && styles.centredFooter}>{footer}</View>}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colours.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  headerAction: { width: sizes.touchTarget },
  // Reaches into the screen margin, so that it clips no card shadow.
  scrollView: { marginHorizontal: -spacing.lg },
  centredFooter: { width: '50%', alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
