import { useState, type ReactElement } from 'react';

import { IconButton } from '../../components/ui/IconButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import type { AdultScreenProps } from './adultRoutes';
import { AdultScreenFrame } from './AdultScreenFrame';
import { PendingWritesNotice } from './PendingWritesNotice';
import { ReviewPanel } from './review/ReviewPanel';
import { SettingsPanel } from './settings/SettingsPanel';
import { useProfile } from './useProfile';

const PANEL_OPTIONS = [
  { value: 'review', label: 'Rückblick' },
  { value: 'settings', label: 'Einstellungen' },
] as const;

export function ProfileScreen({
  navigation,
  route: { params },
}: AdultScreenProps<'Profile'>): ReactElement | null {
  const profile = useProfile(params.profileId);
  const [panel, setPanel] = useState<'review' | 'settings'>('review');
  if (!profile) return null;
  return (
    <AdultScreenFrame
      title={profile.name}
      isWide
      headerAction={
        <IconButton
          icon="create-outline"
          label="Profil bearbeiten"
          onPress={() => navigation.navigate('EditProfile', params)}
        />
      }
    >
      <SegmentedControl
        label="Ansicht"
        options={PANEL_OPTIONS}
        selectedValue={panel}
        onChange={setPanel}
      />
      <PendingWritesNotice />
      {panel === 'review' ? <ReviewPanel profile={profile} /> : <SettingsPanel profile={profile} />}
    </AdultScreenFrame>
  );
}
