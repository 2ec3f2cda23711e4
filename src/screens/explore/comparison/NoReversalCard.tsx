import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Owl } from '../../../components/ui/Owl';
import { PressableSurface } from '../../../components/ui/PressableSurface';
import { Text } from '../../../components/ui/Text';
import { countDigits } from '../../../domain/numbers/placeValue';
import { EXPLORE_SENTENCES } from '../../../domain/speech/sentences/exploreSentences';
import { createSentenceSpeech } from '../../../domain/speech/speechSegment';
import { useElementSize } from '../../../hooks/useElementSize';
import { useSpeech } from '../../../hooks/useSpeech';
import { spacing } from '../../../theme/theme';

interface NoReversalCardProps {
  value: number;
}

const OWL_HEIGHT_SHARE = 0.3;
const MAX_OWL_SIZE = 120;

/** Says why `value` has no Umkehrzahl. A tap speaks the sentence. */
export function NoReversalCard({ value }: NoReversalCardProps): ReactElement {
  const { speak } = useSpeech();
  const { height, onLayout } = useElementSize();
  const sentence =
    countDigits(value) === 1 ? EXPLORE_SENTENCES.singleDigit : EXPLORE_SENTENCES.equalDigits;
  return (
    <Card tone="reward" style={styles.card} onLayout={onLayout}>
      <PressableSurface
        aria-label={sentence}
        variant="flat"
        style={styles.content}
        onPress={() => void speak(createSentenceSpeech(sentence))}
      >
        <Owl pose="think" size={Math.min(height * OWL_HEIGHT_SHARE, MAX_OWL_SIZE)} />
        <Text variant="label" isCentred>
          {sentence}
        </Text>
        <Icon name="volume-high" />
      </PressableSurface>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingVertical: spacing.xs, paddingHorizontal: 6 },
  content: { flex: 1, justifyContent: 'space-evenly', paddingHorizontal: spacing.xs },
});
