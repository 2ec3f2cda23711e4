import type { WrittenDigit } from '../../../handwriting/inkReading';

export interface FeedbackProps {
  target: number;
  /** The child's ink from left to right; empty outside hear_write. */
  writtenDigits: readonly WrittenDigit[];
  onContinue: () => void;
}
