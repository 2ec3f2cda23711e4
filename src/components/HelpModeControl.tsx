import type { ReactElement } from 'react';

import { HELP_MODES, type HelpMode } from '../domain/practice/task';
import { SegmentedControl } from './ui/SegmentedControl';

interface HelpModeControlProps {
  helpMode: HelpMode;
  onChange: (helpMode: HelpMode) => void;
}

const OPTIONS = HELP_MODES.map((value) => ({
  value,
  label: value === 'auto' ? 'Auto' : String(value),
}));

export function HelpModeControl({ helpMode, onChange }: HelpModeControlProps): ReactElement {
  return (
    <SegmentedControl
      label="Hilfe"
      options={OPTIONS}
      selectedValue={helpMode}
      onChange={onChange}
    />
  );
}
