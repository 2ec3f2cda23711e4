import type { GestureName } from '../domain/profiles/profileStats';
import { useProfileStore } from './useStores';

interface GestureHintState {
  /** True until the active child has performed the gesture once. */
  isVisible: boolean;
  dismiss: () => void;
}

export function useGestureHint(gesture: GestureName): GestureHintState {
  const markGestureSeen = useProfileStore((state) => state.markGestureSeen);
  const isVisible = useProfileStore(({ activeProfileId, statsByProfileId }) => {
    const stats = activeProfileId === null ? undefined : statsByProfileId[activeProfileId];
    return stats !== undefined && !stats.seenGestures.includes(gesture);
  });
  function dismiss(): void {
    if (isVisible) markGestureSeen(gesture);
  }
  return { isVisible, dismiss };
}
