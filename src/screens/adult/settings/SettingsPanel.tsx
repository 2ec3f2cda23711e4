import type { ReactElement } from 'react';

import type { Profile, ProfileSettings } from '../../../domain/profiles/profile';
import { useProfileStore } from '../../../hooks/useStores';
import { Caption } from '../Caption';
import { CardColumns } from '../CardColumns';
import { RangeCard } from '../RangeCard';
import { SectionCard } from '../SectionCard';
import { DirectionsCard } from './DirectionsCard';
import { HelpCard } from './HelpCard';
import { MicrophoneSetting } from './MicrophoneSetting';
import { SpeechRateSetting } from './SpeechRateSetting';

export function SettingsPanel({ profile }: { profile: Profile }): ReactElement {
  const updateProfile = useProfileStore((state) => state.updateProfile);
  const changeSettings = (changes: Partial<ProfileSettings>): void =>
    updateProfile(profile.id, changes);
  const settingProps = { profile, onChange: changeSettings };
  return (
    <>
      <CardColumns
        left={
          <>
            <RangeCard range={profile.range} onChange={(range) => changeSettings({ range })} />
            <HelpCard {...settingProps} />
          </>
        }
        right={
          <>
            <SectionCard title="Sprache">
              <SpeechRateSetting {...settingProps} />
              <MicrophoneSetting {...settingProps} />
            </SectionCard>
            <DirectionsCard {...settingProps} />
          </>
        }
      />
      <Caption isCentred>Änderungen gelten sofort.</Caption>
    </>
  );
}
