import type { ReactElement } from 'react';

import type { NumberRange } from '../../../domain/numbers/numberRange';
import type { Aids } from '../../../domain/practice/aids';
import type { PracticeAnswer, PracticePrompt } from '../../../domain/practice/practiceSession';
import type { WrittenDigit } from '../../../handwriting/inkReading';

export interface TaskAnswer extends PracticeAnswer {
  writtenDigits?: WrittenDigit[];
}

/** A direction's component only yields an answer. It never scores one. */
export interface TaskProps {
  prompt: PracticePrompt;
  range: NumberRange;
  aids: Aids;
  /** Set after a correct answer, which stays on screen above it. */
  feedback: ReactElement | null;
  onAnswer: (answer: TaskAnswer) => void;
}
