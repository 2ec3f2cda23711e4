import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useElementSize } from '../../hooks/useElementSize';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useSessionStore } from '../../hooks/useStores';
import { spacing } from '../../theme/theme';
import { HomeScreenFrame } from '../home/HomeScreenFrame';
import { useRootNavigation } from '../useRootNavigation';
import { DifficultyButton } from './setup/DifficultyButton';
import { DifficultyControls } from './setup/DifficultyControls';
import { DirectionCard } from './setup/DirectionCard';
import { SetupPrompt } from './setup/SetupPrompt';
import { usePracticeSetup } from './setup/usePracticeSetup';

/** The height of the prompt and both cards on a phone. */
const MIN_HEIGHT_FOR_DIFFICULTY_CARD = 548;
/** The height of the large owl and both cards on a tablet. */
const MIN_HEIGHT_FOR_LARGE_OWL = { sideBySide: 540, stacked: 860 };

export function PracticeSetupScreen(): ReactElement {
  const navigation = useRootNavigation();
  const startPractice = useSessionStore((state) => state.startPractice);
  const setup = usePracticeSetup();
  const { gap, isShort, isTablet, isLandscape } = useLayoutClass();
  const { height, onLayout } = useElementSize();
  const isSideBySide = isTablet && isLandscape;
  const isCramped =
    !isSideBySide && (height === 0 ? isShort : height < MIN_HEIGHT_FOR_DIFFICULTY_CARD);
  const isUsable = setup.status !== 'nothing_usable';
  const hasRoomForLargeOwl =
    height >= MIN_HEIGHT_FOR_LARGE_OWL[isSideBySide ? 'sideBySide' : 'stacked'];
  const cardGap = isTablet ? spacing.lg : spacing.sm;
  const cardStyle = isSideBySide && styles.flexible;

  function startSession(): void {
    startPractice(setup.options);
    navigation.navigate('PracticeSession');
  }

  return (
    <HomeScreenFrame>
      {/* Scrolls only where a large system font overflows the screen. */}
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={[
          styles.content,
          { gap: cardGap },
          (isTablet || !isUsable) && styles.centred,
        ]}
        onLayout={onLayout}
      >
        <SetupPrompt status={setup.status} isLarge={hasRoomForLargeOwl || !isUsable} />
        <View style={[{ gap: cardGap }, isSideBySide && styles.row]}>
          <DirectionCard setup={setup} style={cardStyle} />
          {isUsable && !isCramped && (
            <Card style={[cardStyle, isTablet ? styles.tabletCard : styles.phoneCard]}>
              <DifficultyControls setup={setup} />
            </Card>
          )}
          {!isUsable && (
            <Card tone="reward" style={cardStyle}>
              <Text variant="eyebrow">Für Erwachsene</Text>
              <Text>
                Schalten Sie unter „Erwachsene“ eine weitere Übung ein. Dort steht auch, was das
                Mikrofon braucht.
              </Text>
            </Card>
          )}
        </View>
      </ScrollView>
      <View style={[styles.row, styles.footer, { gap }]}>
        {isUsable && isCramped && <DifficultyButton setup={setup} />}
        <Button
          label="Los geht’s"
          icon="play"
          isDisabled={setup.status !== 'ready'}
          style={styles.flexible}
          onPress={startSession}
        />
      </View>
    </HomeScreenFrame>
  );
}

const styles = StyleSheet.create({
  // The scroller reaches into the screen margin, or it would clip the cards' shadows.
  scroller: { flex: 1, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  centred: { justifyContent: 'center' },
  row: { flexDirection: 'row' },
  footer: { alignItems: 'center' },
  flexible: { flex: 1 },
  phoneCard: { paddingVertical: 10 },
  tabletCard: { justifyContent: 'center', gap: spacing.xl, padding: spacing.xl },
});
