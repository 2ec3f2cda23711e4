import type { ProfileSettings } from '../profiles/profile';

/** What one session practises: the profile's settings, as narrowed in setup. */
export type PracticeOptions = Pick<
  ProfileSettings,
  'range' | 'directions' | 'mixDirections' | 'helpMode'
>;
