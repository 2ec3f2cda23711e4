import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import {
  AVATAR_COLOURS,
  DEFAULT_SETTINGS,
  MAX_PROFILE_COUNT,
} from '../../../domain/profiles/profile';
import { checkNameList } from '../../../domain/profiles/profileNameList';
import { describeRefusal } from '../../../domain/profiles/profileNameMessages';
import { useProfileStore } from '../../../hooks/useStores';
import { spacing } from '../../../theme/theme';
import type { AdultScreenProps } from '../adultRoutes';
import { AdultScreenFrame } from '../AdultScreenFrame';
import { Caption } from '../Caption';
import { Notice } from '../Notice';
import { RangeCard } from '../RangeCard';
import { SectionCard } from '../SectionCard';
import { ColourPicker } from './ColourPicker';
import { formatChildCount } from './formatChildCount';
import { NAME_FIELD_LABEL, NameField } from './NameField';
import { useDiscardQuestion } from './useDiscardQuestion';

function getRotatingColour(profileIndex: number): string {
  return AVATAR_COLOURS[profileIndex % AVATAR_COLOURS.length] ?? AVATAR_COLOURS[0];
}

export function AddProfilesScreen({ navigation }: AdultScreenProps<'AddProfiles'>): ReactElement {
  const profiles = useProfileStore((state) => state.profiles);
  const addProfiles = useProfileStore((state) => state.addProfiles);
  const [nameListText, setNameListText] = useState('');
  const [colour, setColour] = useState(getRotatingColour(profiles.length));
  const [range, setRange] = useState(DEFAULT_SETTINGS.range);
  const [addedCount, setAddedCount] = useState(0);

  const { acceptedNames, refusedNames } = checkNameList(
    nameListText,
    profiles.map((profile) => profile.name),
  );
  const isList = acceptedNames.length > 1;
  const { discardSheet, allowLeaving } = useDiscardQuestion(nameListText.trim() !== '');

  function saveProfiles(): void {
    addProfiles(
      acceptedNames.map((name, index) => ({
        name,
        range,
        colour: isList ? getRotatingColour(profiles.length + index) : colour,
      })),
    );
    // The refused names stay in the field, to be corrected.
    setNameListText(refusedNames.map(({ name }) => name).join('\n'));
    if (refusedNames.length > 0) return setAddedCount(addedCount + acceptedNames.length);
    allowLeaving();
    navigation.goBack();
  }

  return (
    <AdultScreenFrame
      title="Kind anlegen"
      footer={
        <Button
          label={isList ? `${formatChildCount(acceptedNames.length)} anlegen` : 'Anlegen'}
          icon="checkmark"
          isDisabled={acceptedNames.length === 0}
          onPress={saveProfiles}
        />
      }
    >
      <SectionCard title={NAME_FIELD_LABEL}>
        <NameField
          autoFocus
          multiline
          placeholder="zum Beispiel Mia"
          value={nameListText}
          onChangeText={setNameListText}
        />
        {addedCount > 0 && (
          <Notice
            icon="checkmark-circle"
            isAnnounced
            tone="plain"
            message={`${formatChildCount(addedCount)} angelegt.`}
          />
        )}
        {/* The limit keeps a pasted document from freezing the screen. */}
        {refusedNames.slice(0, MAX_PROFILE_COUNT).map((refusedName, index) => (
          <Notice
            key={index}
            icon="alert-circle-outline"
            isAnnounced={index === 0}
            message={describeRefusal(refusedName)}
          />
        ))}
        {isList ? (
          <View style={styles.names}>
            {acceptedNames.map((name) => (
              <Chip key={name} icon="checkmark" label={name} />
            ))}
          </View>
        ) : (
          <Caption>
            Für eine ganze Klasse fügen Sie eine Liste ein: ein Name pro Zeile oder durch Kommas
            getrennt.
          </Caption>
        )}
      </SectionCard>
      <RangeCard range={range} onChange={setRange} />
      <SectionCard title="Farbe">
        {isList ? (
          <Caption>Die Farben werden reihum verteilt. Sie können sie später ändern.</Caption>
        ) : (
          <ColourPicker colour={colour} onChange={setColour} />
        )}
      </SectionCard>
      {discardSheet}
    </AdultScreenFrame>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
