import type { Profile } from '../../domain/profiles/profile';
import { useProfileStore } from '../../hooks/useStores';

/** Undefined while the screen of a deleted profile slides out. */
export function useProfile(profileId: string): Profile | undefined {
  return useProfileStore((state) => state.profiles.find((profile) => profile.id === profileId));
}
