import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { countTodayTasks } from '../domain/profiles/profileStats';
import { useProfileStore } from './useStores';

/** A tablet may stay on Home past midnight, or sleep through it. */
function subscribeToDateChange(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function waitForMidnight(): void {
    timer = setTimeout(() => {
      onChange();
      waitForMidnight();
    }, startOfTomorrow().getTime() - Date.now());
  }
  waitForMidnight();
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export function useTodayTaskCount(profileId: string): number {
  const stats = useProfileStore((state) => state.statsByProfileId[profileId]);
  return useSyncExternalStore(subscribeToDateChange, () =>
    stats ? countTodayTasks(stats, new Date()) : 0,
  );
}
