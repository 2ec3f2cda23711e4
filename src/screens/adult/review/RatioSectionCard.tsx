import type { ReactElement } from 'react';

import type { RatioSection } from '../../../domain/review/ratioSections';
import { Caption } from '../Caption';
import { RatioBar } from '../RatioBar';
import { SectionCard } from '../SectionCard';

export function RatioSectionCard({ section }: { section: RatioSection }): ReactElement {
  return (
    <SectionCard title={section.title}>
      {section.rows.map((row) => (
        <RatioBar key={row.label} {...row} />
      ))}
      {section.note && <Caption>{section.note}</Caption>}
    </SectionCard>
  );
}
