import type { ReactElement } from 'react';

import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { NUMBER_RANGES, RANGE_LABELS, type NumberRange } from '../../domain/numbers/numberRange';

interface RangeControlProps {
  range: NumberRange;
  onChange: (range: NumberRange) => void;
}

const RANGE_OPTIONS = NUMBER_RANGES.map((value) => ({ value, label: RANGE_LABELS[value] }));

export function RangeControl({ range, onChange }: RangeControlProps): ReactElement {
  return (
    <SegmentedControl
      label="Zahlenraum"
      options={RANGE_OPTIONS}
      selectedValue={range}
      onChange={onChange}
    />
  );
}
