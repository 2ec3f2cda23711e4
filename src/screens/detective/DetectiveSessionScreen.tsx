import type { ReactElement } from 'react';

import { useSessionStore } from '../../hooks/useStores';
import { SessionEnd } from '../session/SessionEnd';
import { SessionFrame } from '../session/SessionFrame';
import { DetectiveFeedback } from './DetectiveFeedback';
import { DetectiveQuestion } from './DetectiveQuestion';

export function DetectiveSessionScreen(): ReactElement | null {
  const detective = useSessionStore((state) => state.detective);
  const startDetective = useSessionStore((state) => state.startDetective);
  const judgePair = useSessionStore((state) => state.judgePair);
  const continueDetective = useSessionStore((state) => state.continueDetective);
  if (!detective) return null;

  const { session, results, step } = detective;
  if (step.kind === 'end') return <SessionEnd results={results} onRestart={startDetective} />;

  const taskIndex = step.kind === 'question' ? results.length : results.length - 1;
  const stepKey = `${session.id}:${taskIndex}`;
  return (
    <SessionFrame taskIndex={taskIndex} hasAnsweredTasks={results.length > 0}>
      {step.kind === 'question' ? (
        <DetectiveQuestion
          key={stepKey}
          pair={step.pair}
          isFirst={taskIndex === 0}
          onJudge={judgePair}
        />
      ) : (
        <DetectiveFeedback key={stepKey} task={step.task} onContinue={continueDetective} />
      )}
    </SessionFrame>
  );
}
