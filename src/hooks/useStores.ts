import { useStore } from 'zustand';

import type { AppStores } from '../stores/appStores';
import type { ProfileState } from '../stores/profileStore';
import type { SessionState } from '../stores/sessionStore';
import { useAppContext } from './appContext';

export function useStores(): AppStores {
  return useAppContext().stores;
}

export function useProfileStore<Selection>(select: (state: ProfileState) => Selection): Selection {
  return useStore(useStores().profileStore, select);
}

export function useSessionStore<Selection>(select: (state: SessionState) => Selection): Selection {
  return useStore(useStores().sessionStore, select);
}
