import type { ReactElement } from 'react';

import { useSessionStore } from '../../hooks/useStores';
import { SessionEnd } from '../session/SessionEnd';
import { SessionFrame } from '../session/SessionFrame';
import { TaskFlow } from './TaskFlow';

export function PracticeSessionScreen(): ReactElement | null {
  const practice = useSessionStore((state) => state.practice);
  const restartPractice = useSessionStore((state) => state.restartPractice);
  if (!practice) return null;

  const { options, prompt, results, step } = practice;
  if (step.kind === 'end') return <SessionEnd results={results} onRestart={restartPractice} />;

  const taskIndex = step.kind === 'question' ? results.length : results.length - 1;
  return (
    <SessionFrame taskIndex={taskIndex} hasAnsweredTasks={results.length > 0}>
      <TaskFlow key={prompt.key} prompt={prompt} step={step} range={options.range} />
    </SessionFrame>
  );
}
