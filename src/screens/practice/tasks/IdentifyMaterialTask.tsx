import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MaterialPicture } from '../../../components/material/MaterialPicture';
import { DigitPad } from '../../../components/numbers/DigitPad';
import { Card } from '../../../components/ui/Card';
import { playSnapHaptic } from '../../../components/ui/haptics';
import { MAX_ANSWER_DIGIT_COUNT } from '../../../domain/numbers/digitString';
import { countDigits } from '../../../domain/numbers/placeValue';
import { isMaterialOrderReversed } from '../../../domain/practice/promptVariants';
import { PRACTICE_SENTENCES } from '../../../domain/speech/sentences/practiceSentences';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import { CheckButton } from './CheckButton';
import { TaskLayout } from './TaskLayout';
import type { TaskProps } from './taskProps';
import { TypedAnswer } from './TypedAnswer';
import { useTaskPrompt } from './useTaskPrompt';

export function IdentifyMaterialTask({
  prompt,
  aids,
  feedback,
  onAnswer,
}: TaskProps): ReactElement {
  const target = prompt.number;
  const { isShort, isTablet } = useLayoutClass();
  const taskPrompt = useTaskPrompt(PRACTICE_SENTENCES.identifyMaterial);
  const [digits, setDigits] = useState('');
  const maxDigitCount = aids.hasBoxes ? countDigits(target) : MAX_ANSWER_DIGIT_COUNT;
  const regularKeyHeight = isTablet ? 68 : 56;

  function appendDigit(digit: number): void {
    if (digits.length < maxDigitCount) setDigits(`${digits}${digit}`);
    else playSnapHaptic();
  }

  return (
    <TaskLayout
      direction="identify_material"
      taskPrompt={taskPrompt}
      actions={
        <CheckButton isDisabled={digits === ''} onPress={() => onAnswer({ answer: digits })} />
      }
      feedback={feedback}
    >
      <Card style={styles.pictureCard}>
        <MaterialPicture
          value={target}
          isColoured={aids.hasColours}
          isOrderReversed={isMaterialOrderReversed(prompt)}
        />
      </Card>
      <TypedAnswer
        target={target}
        digits={digits}
        aids={aids}
        onBackspace={feedback ? undefined : () => setDigits(digits.slice(0, -1))}
      />
      {!feedback && (
        <DigitPad keyHeight={isShort ? 48 : regularKeyHeight} onDigitPress={appendDigit} />
      )}
    </TaskLayout>
  );
}

const styles = StyleSheet.create({
  pictureCard: { flex: 1 },
});
