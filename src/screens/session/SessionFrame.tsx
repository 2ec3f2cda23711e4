import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MuteButton } from '../../components/MuteButton';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { spacing } from '../../theme/theme';
import { LeaveSessionSheet } from './LeaveSessionSheet';
import { SessionProgress } from './SessionProgress';

interface SessionFrameProps {
  /** The task on screen, from 0; it stays the same during its feedback. */
  taskIndex: number;
  /** Once a task is answered, the close button and Android's back button ask first. */
  hasAnsweredTasks: boolean;
  /** An `OwlPrompt`, the task, and last a `SessionFooter` or a `FeedbackSheet`. */
  children: ReactNode;
}

export function SessionFrame({
  taskIndex,
  hasAnsweredTasks,
  children,
}: SessionFrameProps): ReactElement {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasAnsweredTasks, ({ data }) => setLeaveAction(data.action));

  function leaveSession(action: NavigationAction): void {
    setLeaveAction(null);
    navigation.dispatch(action);
  }

  return (
    <Screen hasBottomInset={false}>
      <View style={styles.header}>
        <IconButton icon="close" label="Runde beenden" onPress={() => navigation.goBack()} />
        <SessionProgress taskIndex={taskIndex} />
        <MuteButton />
      </View>
      {children}
      {leaveAction && (
        <LeaveSessionSheet
          onStay={() => setLeaveAction(null)}
          onLeave={() => leaveSession(leaveAction)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
