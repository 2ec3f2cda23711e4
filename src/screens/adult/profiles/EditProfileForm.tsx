import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/ui/Button';
import type { Profile } from '../../../domain/profiles/profile';
import { cleanName, findNameProblem, getNameKey } from '../../../domain/profiles/profileName';
import { describeRefusal } from '../../../domain/profiles/profileNameMessages';
import { useProfileStore, useStores } from '../../../hooks/useStores';
import { AdultScreenFrame } from '../AdultScreenFrame';
import { ConfirmSheet } from '../ConfirmSheet';
import { Notice } from '../Notice';
import { SectionCard } from '../SectionCard';
import { useLeaveAdultArea } from '../useLeaveAdultArea';
import { ColourPicker } from './ColourPicker';
import { NAME_FIELD_LABEL, NameField } from './NameField';
import { useDiscardQuestion } from './useDiscardQuestion';

export function EditProfileForm({ profile }: { profile: Profile }): ReactElement {
  const navigation = useNavigation();
  const { openPicker } = useLeaveAdultArea();
  const { profileStore } = useStores();
  const profiles = useProfileStore((state) => state.profiles);
  const [nameText, setNameText] = useState(profile.name);
  const [colour, setColour] = useState(profile.colour);
  const [isDeletionRequested, setIsDeletionRequested] = useState(false);

  const name = cleanName(nameText);
  const otherNames = profiles.filter(({ id }) => id !== profile.id).map((other) => other.name);
  const problem = findNameProblem(name, otherNames.map(getNameKey));
  const { discardSheet, allowLeaving } = useDiscardQuestion(
    name !== profile.name || colour !== profile.colour,
  );

  function saveProfile(): void {
    if (problem) return;
    profileStore.getState().updateProfile(profile.id, { name, colour });
    allowLeaving();
    navigation.goBack();
  }

  function requestDeletion(): void {
    Keyboard.dismiss();
    setIsDeletionRequested(true);
  }

  function confirmDeletion(): void {
    const { activeProfileId, deleteProfile } = profileStore.getState();
    allowLeaving();
    if (profile.id === activeProfileId) {
      openPicker();
    } else {
      navigation.dispatch(StackActions.popToTop());
    }
    deleteProfile(profile.id);
  }

  return (
    <AdultScreenFrame
      title="Profil bearbeiten"
      footer={
        <Button
          label="Speichern"
          icon="checkmark"
          isDisabled={problem !== null}
          onPress={saveProfile}
        />
      }
    >
      <SectionCard title={NAME_FIELD_LABEL}>
        <NameField value={nameText} returnKeyType="done" onChangeText={setNameText} />
        {problem && (
          <Notice
            icon="alert-circle-outline"
            isAnnounced
            message={describeRefusal({ name, reason: problem })}
          />
        )}
      </SectionCard>
      <SectionCard title="Farbe">
        <ColourPicker colour={colour} onChange={setColour} />
      </SectionCard>
      <Button
        label="Profil löschen"
        icon="trash-outline"
        variant="secondary"
        size="medium"
        onPress={requestDeletion}
      />
      {isDeletionRequested && (
        <ConfirmSheet
          title={`„${profile.name}“ löschen?`}
          message="Das Profil, alle gelösten Aufgaben und der Rückblick werden von diesem Gerät gelöscht. Das lässt sich nicht rückgängig machen."
          confirmLabel="Endgültig löschen"
          confirmIcon="trash-outline"
          cancelLabel="Behalten"
          onConfirm={confirmDeletion}
          onCancel={() => setIsDeletionRequested(false)}
        />
      )}
      {discardSheet}
    </AdultScreenFrame>
  );
}
