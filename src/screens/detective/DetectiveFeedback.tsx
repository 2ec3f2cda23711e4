import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberPortrait } from '../../components/material/NumberPortrait';
import { Text } from '../../components/ui/Text';
import { createFeedbackSpeech, getFeedbackTitle } from '../../domain/detective/detectiveSpeech';
import { listTellingSegmentIndexes } from '../../domain/detective/pairComparison';
import type { DetectiveTask } from '../../domain/practice/task';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { spacing } from '../../theme/theme';
import { FeedbackSheet } from '../session/FeedbackSheet';
import { TrapExplanation } from './TrapExplanation';

interface DetectiveFeedbackProps {
  task: DetectiveTask;
  onContinue: () => void;
}

/** Shows both numbers of a trap, or the one number of a match, after right and wrong answers. */
export function DetectiveFeedback({ task, onContinue }: DetectiveFeedbackProps): ReactElement {
  const { gap } = useLayoutClass();
  const { number, wordNumber } = task;
  const portraits =
    number === wordNumber
      ? [{ caption: 'Zahl und Wort', value: number, otherValue: number }]
      : [
          { caption: 'Die Zahl', value: number, otherValue: wordNumber },
          { caption: 'Das Wort', value: wordNumber, otherValue: number },
        ];
  return (
    <>
      <View style={[styles.portraits, { gap }]}>
        {portraits.map(({ caption, value, otherValue }) => (
          <View key={caption} style={styles.portrait}>
            <Text variant="eyebrow" isCentred>
              {caption}
            </Text>
            <NumberPortrait
              value={value}
              comparedValue={otherValue}
              markedSegmentIndexes={listTellingSegmentIndexes(value, otherValue)}
              hasLabels
            />
          </View>
        ))}
      </View>
      <FeedbackSheet
        isCorrect={task.correct}
        title={getFeedbackTitle(task)}
        speech={createFeedbackSpeech(task)}
        onContinue={onContinue}
      >
        <TrapExplanation pair={task} />
      </FeedbackSheet>
    </>
  );
}

const styles = StyleSheet.create({
  portraits: { flex: 1, flexDirection: 'row' },
  portrait: { flex: 1, gap: spacing.xs },
});
