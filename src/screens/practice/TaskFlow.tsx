import { useState, type ComponentType, type ReactElement } from 'react';

import type { NumberRange } from '../../domain/numbers/numberRange';
import { getAids } from '../../domain/practice/aids';
import type { Direction } from '../../domain/practice/direction';
import type { PracticePrompt, PracticeStep } from '../../domain/practice/practiceSession';
import type { WrittenDigit } from '../../handwriting/inkReading';
import { useSessionStore } from '../../hooks/useStores';
import { ContrastTask } from './correction/ContrastTask';
import { Correction } from './correction/Correction';
import { CorrectFeedback } from './feedback/CorrectFeedback';
import { WrongFeedback } from './feedback/WrongFeedback';
import { BuildMaterialTask } from './tasks/BuildMaterialTask';
import { BuildWordTask } from './tasks/BuildWordTask';
import { HearWriteTask } from './tasks/HearWriteTask';
import { IdentifyMaterialTask } from './tasks/IdentifyMaterialTask';
import { ReadAloudTask } from './tasks/ReadAloudTask';
import type { TaskAnswer, TaskProps } from './tasks/taskProps';

interface TaskFlowProps {
  prompt: PracticePrompt;
  step: PracticeStep;
  range: NumberRange;
}

const TASK_COMPONENTS: Record<Direction, ComponentType<TaskProps>> = {
  hear_write: HearWriteTask,
  read_aloud: ReadAloudTask,
  build_word: BuildWordTask,
  identify_material: IdentifyMaterialTask,
  build_material: BuildMaterialTask,
};

/** One task from its question to the end of its feedback, Correction or contrast task. */
export function TaskFlow({ prompt, step, range }: TaskFlowProps): ReactElement {
  const submitAnswer = useSessionStore((state) => state.submitAnswer);
  const chooseContrast = useSessionStore((state) => state.chooseContrast);
  const continueSession = useSessionStore((state) => state.continueSession);
  // Ink is never stored; it lives only as long as this task's feedback needs it.
  const [writtenDigits, setWrittenDigits] = useState<WrittenDigit[]>([]);
  const feedbackProps = { target: prompt.number, writtenDigits, onContinue: continueSession };

  function submitTaskAnswer({ writtenDigits: digits = [], ...answer }: TaskAnswer): void {
    setWrittenDigits(digits);
    submitAnswer(answer);
  }

  if (step.kind === 'correction') return <Correction {...feedbackProps} answer={step.answer} />;
  if (step.kind === 'contrast') {
    return (
      <ContrastTask
        target={prompt.number}
        choices={step.choices}
        chosen={step.chosen}
        onChoose={chooseContrast}
        onContinue={continueSession}
      />
    );
  }
  if (step.kind === 'feedback' && step.errorType !== 'none') {
    return <WrongFeedback {...feedbackProps} answer={step.answer} errorType={step.errorType} />;
  }

  const Task = TASK_COMPONENTS[prompt.direction];
  const isSolved = step.kind === 'feedback';
  const aids = getAids(prompt.helpLevel);
  return (
    <Task
      prompt={prompt}
      range={range}
      aids={{ ...aids, hasColours: aids.hasColours || isSolved }}
      feedback={isSolved ? <CorrectFeedback {...feedbackProps} /> : null}
      onAnswer={submitTaskAnswer}
    />
  );
}
