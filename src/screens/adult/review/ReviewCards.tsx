import type { ReactElement } from 'react';

import {
  describeComparison,
  describeDetective,
  describeErrorTypes,
  describeWritingOrder,
} from '../../../domain/review/ratioSections';
import type { Review } from '../../../domain/review/review';
import { CardColumns } from '../CardColumns';
import { DirectionErrorsCard } from './DirectionErrorsCard';
import { FindingsCard } from './FindingsCard';
import { HundredChartCard } from './HundredChartCard';
import { KeyFigures } from './KeyFigures';
import { MissedNumbersCard } from './MissedNumbersCard';
import { RatioSectionCard } from './RatioSectionCard';
import { TrendCard } from './TrendCard';

export function ReviewCards({ review }: { review: Review }): ReactElement {
  const findingsCard = <FindingsCard assessment={review.assessment} totals={review.totals} />;
  const detectiveCard = <RatioSectionCard section={describeDetective(review)} />;
  const hasPracticeTasks = review.totals.correct.base > 0;
  if (!hasPracticeTasks) return <CardColumns left={findingsCard} right={detectiveCard} />;
  return (
    <>
      <KeyFigures review={review} />
      <CardColumns
        left={
          <>
            {findingsCard}
            <RatioSectionCard section={describeErrorTypes(review)} />
            <DirectionErrorsCard errorsByDirection={review.errorsByDirection} />
            <RatioSectionCard section={describeComparison(review)} />
          </>
        }
        right={
          <>
            <TrendCard weeks={review.trend} />
            <MissedNumbersCard missedNumbers={review.missedNumbers} />
            <HundredChartCard cells={review.hundredChart} />
            <RatioSectionCard section={describeWritingOrder(review)} />
            {detectiveCard}
          </>
        }
      />
    </>
  );
}
