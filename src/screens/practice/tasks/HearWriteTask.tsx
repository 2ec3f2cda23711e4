import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { DigitChoiceSheet } from '../../../components/writing/DigitChoiceSheet';
import { WritingPad } from '../../../components/writing/WritingPad';
import { countDigits } from '../../../domain/numbers/placeValue';
import { INPUT_SENTENCES } from '../../../domain/speech/sentences/inputSentences';
import { PRACTICE_SENTENCES } from '../../../domain/speech/sentences/practiceSentences';
import { createNumberSpeech } from '../../../domain/speech/speechSegment';
import { findWritingOrder } from '../../../handwriting/findWritingOrder';
import { useHandwriting } from '../../../hooks/useHandwriting';
import { CheckButton } from './CheckButton';
import { DictationPrompt } from './DictationPrompt';
import { TaskLayout } from './TaskLayout';
import type { TaskProps } from './taskProps';
import { useTaskPrompt } from './useTaskPrompt';

export function HearWriteTask({ prompt, aids, feedback, onAnswer }: TaskProps): ReactElement {
  const target = prompt.number;
  const taskPrompt = useTaskPrompt(
    PRACTICE_SENTENCES.writeNumber,
    createNumberSpeech(target, 'whole'),
  );
  const handwriting = useHandwriting(aids.hasBoxes ? countDigits(target) : null);
  const [isChoosingDigit, setIsChoosingDigit] = useState(false);
  const { reading, strokes } = handwriting;

  function checkAnswer(): void {
    taskPrompt.clearMessage();
    if (reading.status === 'read') {
      const writingOrder = findWritingOrder(reading, strokes, target);
      onAnswer({ answer: reading.answer, writtenDigits: reading.digits, ...writingOrder });
    } else if (reading.status === 'unsure') {
      setIsChoosingDigit(true);
    } else if (reading.status === 'unreadable') {
      handwriting.eraseDigit(reading.strokes);
      taskPrompt.showMessage(INPUT_SENTENCES.writeAgain);
    }
  }

  return (
    <TaskLayout
      direction="hear_write"
      taskPrompt={taskPrompt}
      actions={<CheckButton isDisabled={reading.status === 'empty'} onPress={checkAnswer} />}
      feedback={feedback}
    >
      {!feedback && <DictationPrompt value={target} aids={aids} />}
      <Card style={styles.padCard}>
        <WritingPad
          handwriting={handwriting}
          isColoured={aids.hasColours}
          spokenValue={target}
          isDisabled={isChoosingDigit || feedback !== null}
          hasControls={feedback === null}
        />
      </Card>
      {isChoosingDigit && (
        <DigitChoiceSheet handwriting={handwriting} onClose={() => setIsChoosingDigit(false)} />
      )}
    </TaskLayout>
  );
}

const styles = StyleSheet.create({
  padCard: { flex: 1 },
});
