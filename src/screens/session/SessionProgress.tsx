import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SESSION_TASK_COUNT } from '../../domain/practice/task';
import { colours, radii, spacing } from '../../theme/theme';

export function SessionProgress({ taskIndex }: { taskIndex: number }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Aufgabe ${taskIndex + 1} von ${SESSION_TASK_COUNT}`}
      style={styles.row}
    >
      {Array.from({ length: SESSION_TASK_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.step,
            index < taskIndex && styles.completedStep,
            index === taskIndex && styles.currentStep,
            index === SESSION_TASK_COUNT / 2 && styles.gapAfterFive,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 12, borderRadius: radii.pill, backgroundColor: colours.track },
  completedStep: { backgroundColor: colours.primary },
  currentStep: { backgroundColor: colours.reward },
  gapAfterFive: { marginLeft: spacing.xs },
});
