import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { IconButton } from '../../../components/ui/IconButton';
import { parseTranscript } from '../../../domain/numbers/parseTranscript';
import { EXPLORE_SENTENCES } from '../../../domain/speech/sentences/exploreSentences';
import { INPUT_SENTENCES } from '../../../domain/speech/sentences/inputSentences';
import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { useListening } from '../../../hooks/useListening';
import { useMicrophoneStatus } from '../../../hooks/useMicrophoneStatus';
import { colours, radii, spacing } from '../../../theme/theme';
import { useExploreStore } from '../exploreContext';

const PULSE_ANIMATION = {
  animationName: { from: { transform: [{ scale: 0.9 }] }, to: { transform: [{ scale: 1.1 }] } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** The spoken number becomes the number. Renders nothing unless the microphone is usable. */
export function MicrophoneIconButton(): ReactElement | null {
  const status = useMicrophoneStatus(useActiveProfile());
  const { isListening, listen, cancel } = useListening();
  const isMotionReduced = useReducedMotion();
  const setValue = useExploreStore((state) => state.setValue);
  const showNotice = useExploreStore((state) => state.showNotice);

  function applyTranscript(transcript: string): void {
    const value = parseTranscript(transcript);
    if (value === null) showNotice(INPUT_SENTENCES.heardNoNumber);
    else setValue(value);
  }

  async function listenForNumber(): Promise<void> {
    const result = await listen();
    if (result === null) return;
    if (result.kind === 'text') applyTranscript(result.text);
    else if (result.kind === 'silence') showNotice(INPUT_SENTENCES.heardNothing);
    else showNotice(EXPLORE_SENTENCES.microphoneOff);
  }

  if (status !== 'usable') return null;
  return (
    <View>
      {isListening && <Animated.View style={[styles.halo, !isMotionReduced && PULSE_ANIMATION]} />}
      <IconButton
        icon={isListening ? 'mic' : 'mic-outline'}
        label={isListening ? 'Zuhören beenden' : 'Zahl sagen'}
        variant={isListening ? 'primary' : 'secondary'}
        onPress={isListening ? cancel : () => void listenForNumber()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    inset: -spacing.xs,
    bottom: -spacing.xs - 3,
    borderRadius: radii.tile,
    backgroundColor: colours.reward,
  },
});
