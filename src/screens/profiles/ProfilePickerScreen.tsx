import type { ReactElement } from 'react';

import { OwlMessage } from '../../components/OwlMessage';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useProfileStore } from '../../hooks/useStores';
import { useRootNavigation } from '../useRootNavigation';
import { ProfileGrid } from './ProfileGrid';

export function ProfilePickerScreen(): ReactElement {
  const navigation = useRootNavigation();
  const profiles = useProfileStore((state) => state.profiles);
  const selectProfile = useProfileStore((state) => state.selectProfile);
  const isEmpty = profiles.length === 0;

  async function openHome(profileId: string): Promise<void> {
    await selectProfile(profileId);
    navigation.navigate('Home');
  }

  return (
    <Screen>
      {isEmpty ? (
        <OwlMessage
          title="Noch kein Kind angelegt"
          message={'Ein Erwachsener legt das erste Kind an.\nAlles bleibt auf diesem Gerät.'}
        />
      ) : (
        <ProfileGrid profiles={profiles} onSelect={(profileId) => void openHome(profileId)} />
      )}
      <Button
        label="Erwachsene"
        icon={isEmpty ? 'lock-closed' : 'lock-closed-outline'}
        variant={isEmpty ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('Adult')}
      />
    </Screen>
  );
}
