import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ExploreState, ExploreStore } from '../../stores/exploreStore';

export const ExploreStoreContext = createContext<ExploreStore | null>(null);

export function useExploreStore<Selection>(select: (state: ExploreState) => Selection): Selection {
  const store = use(ExploreStoreContext);
  if (!store) throw new Error('useExploreStore requires an ExploreStoreContext provider');
  return useStore(store, select);
}
