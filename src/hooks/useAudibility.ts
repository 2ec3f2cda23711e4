import { useSyncExternalStore } from 'react';

import type { Audibility } from '../services/speaker';
import { useServices } from './useServices';

export function useAudibility(): Audibility {
  const { speaker } = useServices();
  return useSyncExternalStore(speaker.subscribeToAudibility, speaker.getAudibility);
}
