import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaterialPicture } from '../../../components/material/MaterialPicture';
import { NumberWord } from '../../../components/numbers/NumberWord';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { isCardSpeech, parseTranscript } from '../../../domain/numbers/parseTranscript';
import { INPUT_SENTENCES } from '../../../domain/speech/sentences/inputSentences';
import { PRACTICE_SENTENCES } from '../../../domain/speech/sentences/practiceSentences';
import { createSentenceSpeech } from '../../../domain/speech/speechSegment';
import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import { useListening } from '../../../hooks/useListening';
import { useMicrophoneStatus } from '../../../hooks/useMicrophoneStatus';
import { useSpeech } from '../../../hooks/useSpeech';
import { useSessionStore } from '../../../hooks/useStores';
import { colours, spacing } from '../../../theme/theme';
import { CheckButton } from './CheckButton';
import { MicrophoneButton } from './MicrophoneButton';
import { NumberPrompt } from './NumberPrompt';
import { TaskLayout } from './TaskLayout';
import type { TaskProps } from './taskProps';
import { useTaskPrompt } from './useTaskPrompt';

export function ReadAloudTask({ prompt, aids, feedback, onAnswer }: TaskProps): ReactElement {
  const target = prompt.number;
  const { isShort } = useLayoutClass();
  const { speak } = useSpeech();
  const { isListening, listen, cancel } = useListening();
  const isMicrophoneUsable = useMicrophoneStatus(useActiveProfile()) === 'usable';
  const replaceTask = useSessionStore((state) => state.replaceTask);
  const taskPrompt = useTaskPrompt(
    PRACTICE_SENTENCES.sayNumber,
    createSentenceSpeech(PRACTICE_SENTENCES.tapMicrophone),
  );
  const [heardValue, setHeardValue] = useState<number | null>(null);

  useEffect(() => {
    if (!isMicrophoneUsable) replaceTask();
  }, [isMicrophoneUsable, replaceTask]);

  function readTranscript(transcript: string): void {
    const value = parseTranscript(transcript);
    if (value === null) {
      const { askForNumberWord, heardNoNumber } = INPUT_SENTENCES;
      taskPrompt.showMessage(isCardSpeech(transcript, target) ? askForNumberWord : heardNoNumber);
      return;
    }
    setHeardValue(value);
    void speak(createSentenceSpeech(PRACTICE_SENTENCES.confirmHeardWord));
  }

  async function listenForNumber(): Promise<void> {
    taskPrompt.clearMessage();
    setHeardValue(null);
    const result = await listen();
    if (result?.kind === 'silence') taskPrompt.showMessage(INPUT_SENTENCES.heardNothing);
    if (result?.kind === 'text') readTranscript(result.text);
  }

  const actions =
    heardValue === null ? (
      <Button
        label="Ich kann gerade nicht sprechen"
        icon="mic-off-outline"
        variant="secondary"
        size="medium"
        style={styles.fill}
        onPress={replaceTask}
      />
    ) : (
      <CheckButton onPress={() => onAnswer({ answer: String(heardValue) })} />
    );
  const idleStatus =
    heardValue === null ? PRACTICE_SENTENCES.tapMicrophone : 'Ich habe verstanden:';

  return (
    <TaskLayout
      direction="read_aloud"
      taskPrompt={taskPrompt}
      actions={actions}
      feedback={feedback}
    >
      <NumberPrompt
        value={target}
        aids={aids}
        style={feedback ? styles.solvedPrompt : styles.fill}
      />
      {feedback ? (
        <Card style={styles.fill}>
          <MaterialPicture value={target} isColoured />
        </Card>
      ) : (
        <View style={[styles.listening, { minHeight: isShort ? 190 : 290 }]}>
          <MicrophoneButton
            size={isShort ? 76 : 120}
            isListening={isListening}
            onPress={isListening ? cancel : () => void listenForNumber()}
          />
          <Text variant="heading" colour={colours.textSecondary} isCentred>
            {isListening ? 'Ich höre zu …' : idleStatus}
          </Text>
          {heardValue !== null && (
            <NumberWord value={heardValue} maxFontSize={34} isColoured={false} />
          )}
        </View>
      )}
    </TaskLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  solvedPrompt: { height: '32%' },
  listening: { alignItems: 'center', gap: spacing.xs },
});
