import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OwlPrompt } from '../../../components/ui/OwlPrompt';
import { DIRECTION_LABELS, type Direction } from '../../../domain/practice/direction';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import { SessionFooter } from '../../session/SessionFooter';
import type { TaskPrompt } from './useTaskPrompt';

interface TaskLayoutProps {
  direction: Direction;
  taskPrompt: TaskPrompt;
  /** The buttons at the foot; `feedback` replaces them. */
  actions: ReactNode;
  feedback: ReactElement | null;
  children: ReactNode;
}

export function TaskLayout({
  direction,
  taskPrompt,
  actions,
  feedback,
  children,
}: TaskLayoutProps): ReactElement {
  const { gap, isShort } = useLayoutClass();
  const { title, isMessage, repeat } = taskPrompt;
  return (
    <>
      <OwlPrompt
        eyebrow={isMessage && isShort ? undefined : DIRECTION_LABELS[direction]}
        title={title}
        pose={isMessage ? 'think' : 'idle'}
        onRepeat={repeat}
      />
      <View style={[styles.body, { gap }, feedback && styles.solved]}>{children}</View>
      {feedback ?? <SessionFooter>{actions}</SessionFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  solved: { pointerEvents: 'none' },
});
