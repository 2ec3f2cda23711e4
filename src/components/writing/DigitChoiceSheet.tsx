import type { ReactElement } from 'react';

import { INPUT_SENTENCES } from '../../domain/speech/sentences/inputSentences';
import { getConfidentReading } from '../../handwriting/inkReading';
import type { DigitReading } from '../../services/digitRecognizer';
import type { Handwriting } from '../../stores/handwritingStore';
import { Sheet } from '../ui/Sheet';
import { DigitChoice } from './DigitChoice';

interface DigitChoiceSheetProps {
  handwriting: Handwriting;
  /** Called when no digit is left in doubt, or the child rewrites one or dismisses the sheet. */
  onClose?: () => void;
}

/** Asks about each unsure digit in turn. Renders nothing while the reading is not 'unsure'. */
export function DigitChoiceSheet({
  handwriting: { reading, groups, confirmDigit, eraseDigit },
  onClose,
}: DigitChoiceSheetProps): ReactElement | null {
  if (reading.status !== 'unsure') return null;
  const { strokes, candidates } = reading;
  const unsureCount = groups.filter((group) => getConfidentReading(group) === null).length;

  function handleChoice(candidate: DigitReading): void {
    confirmDigit(strokes, candidate);
    if (unsureCount === 1) onClose?.();
  }

  function handleRewrite(): void {
    eraseDigit(strokes);
    onClose?.();
  }

  return (
    <Sheet label={INPUT_SENTENCES.whichDigit} onDismiss={onClose ?? handleRewrite}>
      <DigitChoice
        key={unsureCount}
        strokes={strokes}
        candidates={candidates}
        onChoose={handleChoice}
        onRewrite={handleRewrite}
      />
    </Sheet>
  );
}
