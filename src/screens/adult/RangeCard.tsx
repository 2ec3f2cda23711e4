import type { ReactElement } from 'react';

import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { NUMBER_RANGES, RANGE_LABELS, type NumberRange } from '../../domain/numbers/numberRange';
import { Caption } from './Caption';
import { SectionCard } from './SectionCard';

interface RangeCardProps {
  range: NumberRange;
  onChange: (range: NumberRange) => void;
}

const RANGE_OPTIONS = NUMBER_RANGES.map((value) => ({ value, label: RANGE_LABELS[value] }));

const RANGE_DESCRIPTIONS: Record<NumberRange, string> = {
  20: 'Zahlen bis 20, meist in Klasse\u00A01.',
  100: 'Zahlen bis 100, meist in Klasse\u00A02.',
  1000: 'Zahlen bis 1000, meist in Klasse\u00A03.',
  1_000_000: 'Zahlen bis zur Million, meist in Klasse\u00A04.',
};

export function RangeCard({ range, onChange }: RangeCardProps): ReactElement {
  return (
    <SectionCard title="Zahlenraum">
      <SegmentedControl
        label="Zahlenraum"
        options={RANGE_OPTIONS}
        selectedValue={range}
        onChange={onChange}
      />
      <Caption>{RANGE_DESCRIPTIONS[range]}</Caption>
    </SectionCard>
  );
}
