import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import {
  listUsableDirections,
  resolvePracticeOptions,
  type PracticeOptions,
} from '../../../domain/practice/practiceOptions';
import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { useMicrophoneStatus, type MicrophoneStatus } from '../../../hooks/useMicrophoneStatus';

export type SetupStatus = 'ready' | 'nothing_selected' | 'nothing_usable';

export interface PracticeSetup {
  options: PracticeOptions;
  status: SetupStatus;
  microphoneStatus: MicrophoneStatus;
  changeOptions: (changes: Partial<PracticeOptions>) => void;
}

/** The options of the next session. They return to the profile's whenever the tab is entered. */
export function usePracticeSetup(): PracticeSetup {
  const profile = useActiveProfile();
  const microphoneStatus = useMicrophoneStatus(profile);
  const navigation = useNavigation();
  const [changes, setChanges] = useState<Partial<PracticeOptions>>({});
  useEffect(() => navigation.addListener('focus', () => setChanges({})), [navigation]);

  const isMicrophoneUsable = microphoneStatus === 'usable';
  const options = resolvePracticeOptions(profile, changes, isMicrophoneUsable);

  function getStatus(): SetupStatus {
    if (options.directions.length > 0) return 'ready';
    const hasUsableDirection = listUsableDirections(profile, isMicrophoneUsable).length > 0;
    return hasUsableDirection ? 'nothing_selected' : 'nothing_usable';
  }

  return {
    options,
    status: getStatus(),
    microphoneStatus,
    changeOptions: (newChanges) => setChanges((previous) => ({ ...previous, ...newChanges })),
  };
}
