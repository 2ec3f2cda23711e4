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
import { ErrorTypesCard } from './ErrorTypesCard';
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
  const hasErrors = review.missedNumbers.length > 0;
  return (
    <>
      <KeyFigures review={review} />
      {hasErrors && (
        <CardColumns
          left={<ErrorTypesCard section={describeErrorTypes(review)} />}
          right={<MissedNumbersCard missedNumbers={review.missedNumbers} />}
        />
      )}
      <CardColumns
        left={
          <>
            {findingsCard}
            <DirectionErrorsCard errorsByDirection={review.errorsByDirection} />
            <RatioSectionCard section={describeComparison(review)} />
          </>
        }
        right={
          <>
            <TrendCard weeks={review.trend} />
            <HundredChartCard cells={review.hundredChart} />
            <RatioSectionCard section={describeWritingOrder(review)} />
            {detectiveCard}
          </>
        }
      />
    </>
  );
}
