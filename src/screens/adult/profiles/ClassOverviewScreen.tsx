import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { DISCLAIMER } from '../../../domain/review/patternTexts';
import { useProfileStore } from '../../../hooks/useStores';
import { spacing } from '../../../theme/theme';
import type { AdultScreenProps } from '../adultRoutes';
import { AdultScreenFrame } from '../AdultScreenFrame';
import { Caption } from '../Caption';
import { EmptyState } from '../EmptyState';
import { PendingWritesNotice } from '../PendingWritesNotice';
import { useAdultLayout } from '../useAdultLayout';
import { formatChildCount } from './formatChildCount';
import { ProfileRow } from './ProfileRow';

const NAME_COLLATOR = new Intl.Collator('de', { numeric: true });

export function ClassOverviewScreen({
  navigation,
}: AdultScreenProps<'ClassOverview'>): ReactElement {
  const profiles = useProfileStore((state) => state.profiles);
  const loadAllStats = useProfileStore((state) => state.loadAllStats);
  const { hasTwoColumns } = useAdultLayout();
  const [now] = useState(() => new Date());
  useEffect(() => void loadAllStats(), [loadAllStats]);

  const sortedProfiles = [...profiles].sort((first, second) =>
    NAME_COLLATOR.compare(first.name, second.name),
  );
  const isGrid = hasTwoColumns && profiles.length > 1;

  return (
    <AdultScreenFrame
      title="Erwachsene"
      isWide={isGrid}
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
          onPress={() => navigation.navigate('AddProfiles')}
        />
      }
    >
      <PendingWritesNotice />
      {profiles.length === 0 ? (
        <EmptyState
          title="Willkommen!"
          message="Legen Sie ein Kind oder gleich eine ganze Klasse an. Hier sehen Sie später, welche Fehler auftreten und was hilft. Alles bleibt auf diesem Gerät."
        />
      ) : (
        <>
          <View style={styles.heading}>
            <Text role="heading" variant="title">
              {formatChildCount(profiles.length)}
            </Text>
            <Caption>Tippen Sie auf ein Kind für Rückblick und Einstellungen.</Caption>
          </View>
          <View style={styles.grid}>
            {sortedProfiles.map((profile) => (
              <View key={profile.id} style={[styles.cell, isGrid && styles.halfCell]}>
                <ProfileRow
                  profile={profile}
                  now={now}
                  onOpen={() => navigation.navigate('Profile', { profileId: profile.id })}
                  onEdit={() => navigation.navigate('EditProfile', { profileId: profile.id })}
                />
              </View>
            ))}
          </View>
          <Caption isCentred>{DISCLAIMER}</Caption>
        </>
      )}
    </AdultScreenFrame>
  );
}

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '100%', padding: CELL_PADDING },
  halfCell: { width: '50%' },
});
