import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, BackHandler, Platform, StyleSheet } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { createGateQuestion } from '../../../domain/profiles/adultGate';
import { useServices } from '../../../hooks/useServices';
import { colours, spacing } from '../../../theme/theme';
import { AdultScreenFrame } from '../AdultScreenFrame';
import { useAdultLock } from './adultLock';
import { useGateDelay } from './useGateDelay';

const MAX_QUESTION_FONT_SCALE = 1.4;
const WRONG_CHOICE_MESSAGE = 'Das stimmt leider nicht.';

export function AdultGateScreen(): ReactElement {
  const navigation = useNavigation();
  const { random } = useServices();
  const { unlock } = useAdultLock();
  const { remainingSeconds, startDelay } = useGateDelay();
  const [question, setQuestion] = useState(() => createGateQuestion(random));
  const isDelayed = remainingSeconds > 0;

  // The back button leaves the area. By default it would go back through the hidden screens.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      navigation.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [navigation]);

  function checkChoice(choice: number): void {
    if (choice === question.product) return unlock();
    AccessibilityInfo.announceForAccessibility(WRONG_CHOICE_MESSAGE);
    startDelay();
    setQuestion(createGateQuestion(random));
  }

  return (
    <AdultScreenFrame title="Erwachsene">
      <Card style={styles.card}>
        <Icon name={isDelayed ? 'hourglass' : 'lock-closed'} size={36} colour={colours.primary} />
        <Text colour={colours.textSecondary} isCentred>
          {isDelayed ? WRONG_CHOICE_MESSAGE : 'Bitte lösen Sie die Aufgabe.'}
        </Text>
        {isDelayed ? (
          <Text variant="prompt" isCentred style={styles.countdown}>
            Neue Aufgabe in {remainingSeconds}&nbsp;
            {remainingSeconds === 1 ? 'Sekunde' : 'Sekunden'}
          </Text>
        ) : (
          <>
            <Text
              role="heading"
              aria-label={question.factors.join(' mal ')}
              variant="title"
              maxFontSizeMultiplier={MAX_QUESTION_FONT_SCALE}
              style={styles.question}
            >
              {question.factors.join(' × ')}
            </Text>
            <DoubleTapGuard style={styles.choices}>
              {question.choices.map((choice) => (
                <Button
                  key={choice}
                  label={String(choice)}
                  variant="secondary"
                  style={styles.choice}
                  onPress={() => checkChoice(choice)}
                />
              ))}
            </DoubleTapGuard>
          </>
        )}
      </Card>
    </AdultScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: 'auto',
    padding: spacing.lg,
    paddingVertical: spacing.xl,
  },
  question: { fontSize: 44, lineHeight: 54 },
  countdown: { paddingVertical: spacing.lg },
  choices: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexGrow: 1 },
});
