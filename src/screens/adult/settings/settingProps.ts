import type { Profile, ProfileSettings } from '../../../domain/profiles/profile';

export interface SettingProps {
  profile: Profile;
  onChange: (changes: Partial<ProfileSettings>) => void;
}
