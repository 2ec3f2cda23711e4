import { createContext, use } from 'react';

import type { Profile } from '../domain/profiles/profile';

export const ActiveProfileContext = createContext<Profile | null>(null);

/** The child who is practising. Only for Home and the sessions, which exist only with one. */
export function useActiveProfile(): Profile {
  const profile = use(ActiveProfileContext);
  if (!profile) throw new Error('useActiveProfile requires an active profile');
  return profile;
}
