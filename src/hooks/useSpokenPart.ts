import { useStore } from 'zustand';

import { useStores } from './useStores';

/** The index of the segment of `value` that is being spoken. */
export function useSpokenSegmentIndex(value: number): number | null {
  return useStore(useStores().speechStore, ({ spokenPart }) =>
    spokenPart?.value === value ? spokenPart.segmentIndex : null,
  );
}

/** Whether the piece of `value` that stands for `placeValue` is being spoken. */
export function useIsPlaceValueSpoken(value: number | undefined, placeValue: number): boolean {
  return useStore(
    useStores().speechStore,
    ({ spokenPart }) =>
      spokenPart !== null &&
      spokenPart.value === value &&
      spokenPart.placeValues.some((spokenPlaceValue) => spokenPlaceValue === placeValue),
  );
}
