import { useEffect, useState, type ReactElement } from 'react';

import type { NumberRange } from '../../domain/numbers/numberRange';
import { EXPLORE_SENTENCES } from '../../domain/speech/sentences/exploreSentences';
import { createSentenceSpeech } from '../../domain/speech/speechSegment';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useServices } from '../../hooks/useServices';
import { useInstruction } from '../../hooks/useSpeech';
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
  useInstruction(createSentenceSpeech(EXPLORE_SENTENCES.buildNumber));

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
