import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { countTodayTasks } from '../domain/profiles/profileStats';
import { useProfileStore } from './useStores';

/** Starts again at 0 at midnight, also on a tablet that stayed on Home or slept overnight. */
export function useTodayTaskCount(profileId: string): number {
  const stats = useProfileStore((state) => state.statsByProfileId[profileId]);
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshDate = (): void => setNow(new Date());
    const timer = setTimeout(refreshDate, startOfTomorrow().getTime() - Date.now());
    const subscription = AppState.addEventListener('change', refreshDate);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);

  return stats ? countTodayTasks(stats, now) : 0;
}
