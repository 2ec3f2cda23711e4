import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { MaterialCounts } from '../../domain/material/materialCounts';
import { createBoardStore, isBundling, type BoardStore } from '../../stores/boardStore';
import { playSnapHaptic } from '../ui/haptics';
import { FADE_MS, MERGE_MS, MOVE_MS } from './boardTiming';

/** A board store that follows `counts`, reports its own changes and runs each bundling. */
export function useBoard(
  counts: MaterialCounts,
  onChange: (counts: MaterialCounts) => void,
): BoardStore {
  const [store] = useState(() => createBoardStore(counts));
  useLayoutEffect(() => store.getState().showCounts(counts), [store, counts]);

  const reportChange = useEffectEvent((changedCounts: MaterialCounts) => {
    if (changedCounts !== counts) onChange(changedCounts);
  });
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.counts !== previousState.counts) reportChange(state.counts);
      }),
    [store],
  );

  const merge = useStore(store, (state) => state.scene.merge);
  const hasNextStep = useStore(store, isBundling) || merge !== null;
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (!hasNextStep) return undefined;
    if (merge) playSnapHaptic();
    // The tenth piece lands beside the other nine before they slide together.
    const delayMs = merge ? MERGE_MS + FADE_MS : MOVE_MS;
    const timer = setTimeout(store.getState().advanceScene, isMotionReduced ? 0 : delayMs);
    return () => clearTimeout(timer);
  }, [store, merge, hasNextStep, isMotionReduced]);

  return store;
}
