import type { ReactElement } from 'react';

import { SwitchRow } from '../../../components/ui/SwitchRow';

export interface ComparisonProps {
  isComparing: boolean;
  onComparingChange: (isComparing: boolean) => void;
}

export function ComparisonSwitch({
  isComparing,
  onComparingChange,
}: ComparisonProps): ReactElement {
  return (
    <SwitchRow
      label="Umkehrzahl"
      icon="swap-horizontal"
      isOn={isComparing}
      onChange={onComparingChange}
    />
  );
}
