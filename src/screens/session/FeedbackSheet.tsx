import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { DoubleTapGuard } from '../../components/ui/DoubleTapGuard';
import { playSuccessHaptic } from '../../components/ui/haptics';
import { HoppingOwl } from '../../components/ui/HoppingOwl';
import { Owl } from '../../components/ui/Owl';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { SheetSurface } from '../../components/ui/SheetSurface';
import { Text } from '../../components/ui/Text';
import type { SpeechSegment } from '../../domain/speech/speechSegment';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useInstruction } from '../../hooks/useSpeech';
import { sizes, spacing } from '../../theme/theme';

interface FeedbackSheetProps {
  isCorrect: boolean;
  title: string;
  /** Spoken when the sheet appears, and again on a tap on the owl. */
  speech: readonly SpeechSegment[];
  /** Shown below the title. */
  children?: ReactNode;
  onContinue: () => void;
}

/** Takes the footer's position in a `SessionFrame`: gold when correct, calm and neutral when not. */
export function FeedbackSheet({
  isCorrect,
  title,
  speech,
  children,
  onContinue,
}: FeedbackSheetProps): ReactElement {
  const { isShort } = useLayoutClass();
  const owlSize = isShort ? sizes.touchTarget : 72;
  const repeatSpeech = useInstruction(speech);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    if (isCorrect) playSuccessHaptic();
  }, [isCorrect, title]);

  return (
    <DoubleTapGuard style={styles.fullWidth}>
      <SheetSurface tone={isCorrect ? 'reward' : 'plain'}>
        <View style={styles.row}>
          <PressableSurface aria-label="Noch einmal hören" variant="flat" onPress={repeatSpeech}>
            {isCorrect ? <HoppingOwl size={owlSize} /> : <Owl pose="think" size={owlSize} />}
          </PressableSurface>
          <View style={styles.texts}>
            <Text role="heading" variant={isShort ? 'heading' : 'prompt'}>
              {title}
            </Text>
            {children}
          </View>
        </View>
        <Button label="Weiter" icon="arrow-forward" onPress={onContinue} />
      </SheetSurface>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
