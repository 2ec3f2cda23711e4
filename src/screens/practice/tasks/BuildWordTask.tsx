import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isWordPromptSpoken } from '../../../domain/practice/promptVariants';
import { createWordTray, readBuiltWord } from '../../../domain/practice/wordTray';
import { createSeededRandom } from '../../../domain/random';
import { INPUT_SENTENCES } from '../../../domain/speech/sentences/inputSentences';
import { PRACTICE_SENTENCES } from '../../../domain/speech/sentences/practiceSentences';
import { createNumberSpeech, createSentenceSpeech } from '../../../domain/speech/speechSegment';
import { useAudibility } from '../../../hooks/useAudibility';
import { useSpeech } from '../../../hooks/useSpeech';
import { CheckButton } from './CheckButton';
import { NumberPrompt } from './NumberPrompt';
import { SpokenPrompt } from './SpokenPrompt';
import { TaskLayout } from './TaskLayout';
import type { TaskProps } from './taskProps';
import { useTaskPrompt } from './useTaskPrompt';
import { WordBuilder } from './WordBuilder';

export function BuildWordTask({ prompt, aids, feedback, onAnswer }: TaskProps): ReactElement {
  const target = prompt.number;
  const { speak } = useSpeech();
  // A caption would show the answer, so a prompt that cannot be heard shows digits.
  const isSpoken = useAudibility() === 'audible' && isWordPromptSpoken(prompt);
  const taskPrompt = useTaskPrompt(
    PRACTICE_SENTENCES.buildWord,
    isSpoken ? createNumberSpeech(target, 'whole') : [],
  );
  const tray = createWordTray(target, createSeededRandom(prompt.seed));
  const [placedIndexes, setPlacedIndexes] = useState<number[]>([]);

  function placePiece(trayIndex: number): void {
    setPlacedIndexes([...placedIndexes, trayIndex]);
    void speak(createSentenceSpeech(tray[trayIndex] ?? ''));
  }

  function checkAnswer(): void {
    const pieces = placedIndexes.map((trayIndex) => tray[trayIndex] ?? '');
    const builtWord = readBuiltWord(pieces, target);
    if (builtWord.kind === 'answer') {
      taskPrompt.clearMessage();
      onAnswer({ answer: builtWord.answer });
    } else {
      setPlacedIndexes([]);
      taskPrompt.showMessage(INPUT_SENTENCES.askForNumberWord);
    }
  }

  return (
    <TaskLayout
      direction="build_word"
      taskPrompt={taskPrompt}
      actions={<CheckButton isDisabled={placedIndexes.length === 0} onPress={checkAnswer} />}
      feedback={feedback}
    >
      {isSpoken && !feedback ? (
        <SpokenPrompt value={target} aids={aids} />
      ) : (
        <NumberPrompt value={target} aids={aids} style={styles.prompt} />
      )}
      <WordBuilder
        tray={tray}
        placedIndexes={placedIndexes}
        isSolved={feedback !== null}
        onPlace={placePiece}
        onTakeBack={(trayIndex) =>
          setPlacedIndexes(placedIndexes.filter((index) => index !== trayIndex))
        }
      />
    </TaskLayout>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1 },
});
