import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Sheet } from '../../../components/ui/Sheet';
import { DifficultyControls } from './DifficultyControls';
import type { PracticeSetup } from './usePracticeSetup';

const LABEL = 'Zahlenraum und Hilfe';

/** Offers range and help level in a sheet, on a screen that has no room for their card. */
export function DifficultyButton({ setup }: { setup: PracticeSetup }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="options-outline" label={LABEL} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet label={LABEL} onDismiss={() => setIsOpen(false)}>
          <DifficultyControls setup={setup} />
          <Button label="Fertig" icon="checkmark" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
