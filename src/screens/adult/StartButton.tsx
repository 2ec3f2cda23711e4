import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import type { Profile } from '../../domain/profiles/profile';
import { useLeaveAdultArea } from './useLeaveAdultArea';

/** Leaves the Adult area for the Home screen of `profile`. */
export function StartButton({ profile }: { profile: Profile }): ReactElement {
  const { openHome } = useLeaveAdultArea();
  return (
    <Button
      label={`Mit ${profile.name} starten`}
      icon="play"
      onPress={() => void openHome(profile.id)}
    />
  );
}
