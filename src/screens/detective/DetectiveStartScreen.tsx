import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OwlHero } from '../../components/OwlHero';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { clampValue } from '../../domain/math';
import { TRAP_TYPES } from '../../domain/detective/trap';
import { DETECTIVE_SENTENCES } from '../../domain/speech/sentences/detectiveSentences';
import { useElementSize } from '../../hooks/useElementSize';
import { useFocusInstruction } from '../../hooks/useFocusInstruction';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useSessionStore } from '../../hooks/useStores';
import { colours } from '../../theme/theme';
import { HomeScreenFrame } from '../home/HomeScreenFrame';
import { useRootNavigation } from '../useRootNavigation';
import { TrapExampleRow } from './TrapExampleRow';

/** The title, the rules and the card's padding; the owl takes the rest of the card's height. */
const HERO_TEXT_HEIGHT = { short: 106, regular: 150 };
const MAX_OWL_SIZE = 440;

export function DetectiveStartScreen(): ReactElement {
  const navigation = useRootNavigation();
  const startDetective = useSessionStore((state) => state.startDetective);
  const { gap, isShort } = useLayoutClass();
  const { height, onLayout } = useElementSize();
  const { invitation, rules } = DETECTIVE_SENTENCES;
  const repeatInvitation = useFocusInstruction([invitation, rules]);
  const freeHeight = height - HERO_TEXT_HEIGHT[isShort ? 'short' : 'regular'];
  const owlSize = clampValue(freeHeight, 0, MAX_OWL_SIZE);

  function startRound(): void {
    startDetective();
    navigation.navigate('DetectiveSession');
  }

  return (
    <HomeScreenFrame>
      <Card tone="reward" style={styles.hero} onLayout={onLayout}>
        <OwlHero
          title={invitation}
          pose="detective"
          owlSize={owlSize}
          onRepeat={repeatInvitation}
        />
        <Text variant={isShort ? 'caption' : 'body'} colour={colours.textSecondary} isCentred>
          {rules}
        </Text>
      </Card>
      <View style={{ gap }}>
        {TRAP_TYPES.map((trapType) => (
          <TrapExampleRow key={trapType} trapType={trapType} />
        ))}
      </View>
      <Button label="Fallen suchen" icon="search" onPress={startRound} />
    </HomeScreenFrame>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, justifyContent: 'center', gap: 2 },
});
