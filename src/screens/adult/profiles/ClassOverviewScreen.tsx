import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Text } from '../../../components/ui/Text';
import { sortProfiles, type ProfileOrder } from '../../../domain/review/classOrder';
import { DISCLAIMER } from '../../../domain/review/patternTexts';
import { useProfileStore } from '../../../hooks/useStores';
import { spacing } from '../../../theme/theme';
import type { AdultScreenProps } from '../adultRoutes';
import { AdultScreenFrame } from '../AdultScreenFrame';
import { Caption } from '../Caption';
import { EmptyState } from '../EmptyState';
import { PendingWritesNotice } from '../PendingWritesNotice';
import { formatChildCount } from './formatChildCount';
import { NextStepCard } from './NextStepCard';
import { ProfileRow } from './ProfileRow';

const ORDER_OPTIONS = [
  { value: 'name', label: 'Nach Namen' },
  { value: 'pattern', label: 'Nach Muster' },
] as const;
/** A family sees its few children at a glance. */
const MIN_SORTABLE_PROFILE_COUNT = 5;

export function ClassOverviewScreen({
  navigation,
}: AdultScreenProps<'ClassOverview'>): ReactElement {
  const profiles = useProfileStore((state) => state.profiles);
  const loadAllStats = useProfileStore((state) => state.loadAllStats);
  const statsByProfileId = useProfileStore((state) => state.statsByProfileId);
  const [order, setOrder] = useState<ProfileOrder>('name');
  const [now] = useState(() => new Date());
  useEffect(() => void loadAllStats(), [loadAllStats]);

  const sortedProfiles = sortProfiles(profiles, statsByProfileId, order);
  const isBeforeFirstPractice =
    profiles.length > 0 &&
    profiles.every(({ id }) => statsByProfileId[id]?.lastPracticeAt === null);

  return (
    <AdultScreenFrame
      title="Erwachsene"
      isWide
      headerAction={
        <IconButton
          icon="information-circle-outline"
          label="Über Zahlenkauz"
          onPress={() => navigation.navigate('About')}
        />
      }
      footer={
        <Button
          label="Kind anlegen"
          icon="person-add"
          variant={isBeforeFirstPractice ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('AddProfiles')}
        />
      }
    >
      <PendingWritesNotice />
      {isBeforeFirstPractice && <NextStepCard profiles={profiles} />}
      {profiles.length === 0 ? (
        <EmptyState
          title="Willkommen!"
          message="Legen Sie ein Kind oder gleich eine ganze Klasse an. Hier sehen Sie später, welche Fehler auftreten und was hilft. Alles bleibt auf diesem Gerät."
        />
      ) : (
        <>
          <View style={styles.heading}>
            <Text role="heading" variant="title" style={styles.childCount}>
              {formatChildCount(profiles.length)}
            </Text>
            <Caption>Tippen Sie auf ein Kind für Rückblick und Einstellungen.</Caption>
          </View>
          {profiles.length >= MIN_SORTABLE_PROFILE_COUNT && !isBeforeFirstPractice && (
            <SegmentedControl
              label="Sortierung"
              options={ORDER_OPTIONS}
              selectedValue={order}
              onChange={setOrder}
            />
          )}
          <View style={styles.rows}>
            {sortedProfiles.map((profile) => (
              <ProfileRow
                key={profile.id}
                profile={profile}
                now={now}
                onOpen={() => navigation.navigate('Profile', { profileId: profile.id })}
                onEdit={() => navigation.navigate('EditProfile', { profileId: profile.id })}
              />
            ))}
          </View>
          {!isBeforeFirstPractice && <Caption isCentred>{DISCLAIMER}</Caption>}
        </>
      )}
    </AdultScreenFrame>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
  // The title's tight spacing would close the gap in "1 Kind".
  childCount: { letterSpacing: 0 },
  rows: { gap: spacing.sm },
});
