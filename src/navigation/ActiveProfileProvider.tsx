import type { ReactElement, ReactNode } from 'react';

import { ActiveProfileContext } from '../hooks/useActiveProfile';
import { useProfileStore } from '../hooks/useStores';

/** Renders nothing once the active child is deleted, until the stack returns to the picker. */
export function ActiveProfileProvider({ children }: { children: ReactNode }): ReactElement | null {
  const profile = useProfileStore(({ profiles, activeProfileId }) =>
    profiles.find(({ id }) => id === activeProfileId),
  );
  if (!profile) return null;
  return (
    <ActiveProfileContext key={profile.id} value={profile}>
      {children}
    </ActiveProfileContext>
  );
}
