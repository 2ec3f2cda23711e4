import type { ReactElement } from 'react';

import { MaterialBoard, type BoardLimit } from '../../../components/material/MaterialBoard';
import { listOfferedPlaceValues } from '../../../domain/explore/cardChoice';
import { EXPLORE_SENTENCES } from '../../../domain/speech/sentences/exploreSentences';
import { useExploreStore } from '../exploreContext';

export function MaterialPanel(): ReactElement {
  const counts = useExploreStore((state) => state.counts);
  const range = useExploreStore((state) => state.range);
  const setCounts = useExploreStore((state) => state.setCounts);
  const showLimit = useExploreStore((state) => state.showLimit);
  const showNotice = useExploreStore((state) => state.showNotice);

  function explainLimit(limit: BoardLimit): void {
    if (limit === 'max_value') showLimit();
    else showNotice(EXPLORE_SENTENCES.tooManyLoosePieces);
  }

  return (
    <MaterialBoard
      counts={counts}
      maxValue={range}
      supplyPlaceValues={listOfferedPlaceValues(range)}
      isColoured
      showsCounts
      hasSplitHint
      onChange={setCounts}
      onLimit={explainLimit}
    />
  );
}
