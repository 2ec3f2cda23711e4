import { useEffect, useState, type ReactElement } from 'react';

import type { NumberRange } from '../../domain/numbers/numberRange';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useServices } from '../../hooks/useServices';
import { createExploreStore, selectValue } from '../../stores/exploreStore';
import { ExploreStoreContext } from './exploreContext';
import { NoticeBanner } from './NoticeBanner';
import { PhoneLayout } from './PhoneLayout';
import { TabletLayout } from './TabletLayout';

interface ExploreContentProps {
  range: NumberRange;
}

export function ExploreContent({ range }: ExploreContentProps): ReactElement {
  const { speaker } = useServices();
  const { isTablet } = useLayoutClass();
  const [store] = useState(() => createExploreStore(range));
  const [isComparing, setIsComparing] = useState(false);

  // A word that is still being spoken would name a number that is no longer there.
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (selectValue(state) !== selectValue(previousState)) speaker.stop();
      }),
    [store, speaker],
  );

  const Layout = isTablet ? TabletLayout : PhoneLayout;
  return (
    <ExploreStoreContext value={store}>
      <Layout isComparing={isComparing} onComparingChange={setIsComparing} />
      <NoticeBanner />
    </ExploreStoreContext>
  );
}
