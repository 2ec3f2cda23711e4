import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { NumberRange } from '../../domain/numbers/numberRange';

import { useServices } from '../../hooks/useServices';
import { createExploreStore, selectValue } from '../../stores/exploreStore';
import { ExploreStoreContext } from './exploreContext';
import { NoticeBanner } from './NoticeBanner';
import { PhoneLayout } from './PhoneLayout';
import { TabletLayout } from './TabletLayout';

interface ExploreContentProps {
  range: NumberRange;
}

/** On a seven-inch tablet, four panels at once would each be too small for a finger. */
const MIN_SIDE_FOR_ALL_PANELS = 720;

export function ExploreContent({ range }: ExploreContentProps): ReactElement {
  const { speaker } = useServices();
  const { width, height } = useWindowDimensions();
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

  const Layout = Math.min(width, height) >= MIN_SIDE_FOR_ALL_PANELS ? TabletLayout : PhoneLayout;
  return (
    <ExploreStoreContext value={store}>
      <Layout isComparing={isComparing} onComparingChange={setIsComparing} />
      <NoticeBanner />
    </ExploreStoreContext>
  );
}
