import type { ReactElement } from 'react';

import type { AdultScreenProps } from '../adultRoutes';
import { useProfile } from '../useProfile';
import { EditProfileForm } from './EditProfileForm';

export function EditProfileScreen({ route }: AdultScreenProps<'EditProfile'>): ReactElement | null {
  const profile = useProfile(route.params.profileId);
  return profile ? <EditProfileForm profile={profile} /> : null;
}
