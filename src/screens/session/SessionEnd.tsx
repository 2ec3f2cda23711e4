import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DoubleTapGuard } from '../../components/ui/DoubleTapGuard';
import { HoppingOwl } from '../../components/ui/HoppingOwl';
import { Icon } from '../../components/ui/Icon';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { SchoolText } from '../../components/ui/SchoolText';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { countStars } from '../../domain/practice/stars';
import { SESSION_SENTENCES } from '../../domain/speech/sentences/sessionSentences';
import { createSentenceSpeech } from '../../domain/speech/speechSegment';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useInstruction } from '../../hooks/useSpeech';
import { colours, radii, spacing } from '../../theme/theme';
import { StarRow } from './StarRow';

interface SessionEndProps {
  /** Whether each task was answered correctly. */
  results: readonly boolean[];
  onRestart: () => void;
}

const STAR_SENTENCES = {
  1: SESSION_SENTENCES.oneStar,
  2: SESSION_SENTENCES.twoStars,
  3: SESSION_SENTENCES.threeStars,
};

/** A whole screen; render it instead of the `SessionFrame`. */
export function SessionEnd({ results, onRestart }: SessionEndProps): ReactElement {
  const navigation = useNavigation();
  const { name } = useActiveProfile();
  const { isShort, gap } = useLayoutClass();
  const correctCount = results.filter(Boolean).length;
  const starCount = countStars(correctCount);
  const repeatPraise = useInstruction(createSentenceSpeech(STAR_SENTENCES[starCount]));

  return (
    <Screen>
      <View style={[styles.summary, { gap }]}>
        <StarRow starCount={starCount} size={isShort ? 60 : 88} />
        <PressableSurface aria-label="Noch einmal hören" variant="flat" onPress={repeatPraise}>
          <HoppingOwl size={isShort ? 112 : 172} />
        </PressableSurface>
        <Text role="heading" variant={isShort ? 'prompt' : 'title'} isCentred numberOfLines={2}>
          Geschafft, {name}!
        </Text>
        <Card
          accessible
          role="group"
          aria-label={`${correctCount} von ${results.length} richtig`}
          style={styles.scoreCard}
        >
          <View style={styles.score}>
            <SchoolText fontSize={isShort ? 36 : 48}>{correctCount}</SchoolText>
            <Text variant="prompt" colour={colours.textSecondary}>
              von {results.length} richtig
            </Text>
          </View>
          <View style={styles.results}>
            {results.map((isCorrect, index) => (
              <View
                key={index}
                style={[
                  styles.result,
                  isCorrect && styles.correctResult,
                  index === results.length / 2 && styles.gapAfterFive,
                ]}
              >
                <Icon name={isCorrect ? 'checkmark' : 'refresh'} size={15} />
              </View>
            ))}
          </View>
        </Card>
      </View>
      <DoubleTapGuard style={{ gap }}>
        <Button label="Fertig" icon="home" onPress={() => navigation.goBack()} />
        <Button label="Noch eine Runde" icon="refresh" variant="secondary" onPress={onRestart} />
      </DoubleTapGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  scoreCard: { width: '100%', maxWidth: 440, paddingBottom: spacing.lg },
  score: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  results: { flexDirection: 'row', gap: spacing.xs },
  result: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.track,
  },
  correctResult: { backgroundColor: colours.reward },
  gapAfterFive: { marginLeft: spacing.xs },
});
