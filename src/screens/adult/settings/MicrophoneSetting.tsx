import type { ReactElement } from 'react';
import { Linking, Platform, View } from 'react-native';

import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useMicrophoneStatus, type MicrophoneStatus } from '../../../hooks/useMicrophoneStatus';
import { Caption } from '../Caption';
import { Notice } from '../Notice';
import type { SettingProps } from './settingProps';

const OFFLINE_RECOGNITION_ADVICE =
  Platform.OS === 'ios'
    ? 'Schalten Sie in den Geräteeinstellungen unter „Allgemein“ › „Tastatur“ die Diktierfunktion mit Deutsch ein.'
    : 'Nötig sind Android 13 oder neuer und das deutsche Offline-Sprachpaket der Spracherkennung.';

const STATUS_MESSAGES: Record<Exclude<MicrophoneStatus, 'usable'>, string> = {
  switched_off: 'Das Mikrofon ist für dieses Kind ausgeschaltet. „Vorlesen“ wird übersprungen.',
  denied: 'Der Zugriff auf das Mikrofon ist gesperrt. „Vorlesen“ wird übersprungen.',
  unavailable: `Dieses Gerät erkennt Deutsch nicht ohne Internet. „Vorlesen“ wird übersprungen. ${OFFLINE_RECOGNITION_ADVICE}`,
};

const OPEN_SETTINGS_ACTION = {
  label: 'Geräteeinstellungen öffnen',
  onPress: () => void Linking.openSettings(),
};

export function MicrophoneSetting({ profile, onChange }: SettingProps): ReactElement {
  const status = useMicrophoneStatus(profile);
  return (
    <View>
      <SwitchRow
        label="Mikrofon"
        icon="mic-outline"
        isOn={profile.micEnabled}
        onChange={(micEnabled) => onChange({ micEnabled })}
      />
      {status === 'usable' ? (
        <Caption>Sprache wird nur auf diesem Gerät erkannt und nicht gespeichert.</Caption>
      ) : (
        <Notice
          icon="mic-off-outline"
          tone={status === 'switched_off' ? 'plain' : 'attention'}
          message={STATUS_MESSAGES[status]}
          action={status === 'denied' ? OPEN_SETTINGS_ACTION : undefined}
        />
      )}
    </View>
  );
}
