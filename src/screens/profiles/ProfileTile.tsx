import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/ui/Avatar';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { SchoolText } from '../../components/ui/SchoolText';
import type { Profile } from '../../domain/profiles/profile';
import { radii, spacing } from '../../theme/theme';

interface ProfileTileProps {
  profile: Profile;
  width: number;
  onPress: () => void;
}

const LONG_NAME_LENGTH = 10;

export function ProfileTile({ profile, width, onPress }: ProfileTileProps): ReactElement {
  const { name, colour } = profile;
  const fontSize = Math.round(width * (name.length > LONG_NAME_LENGTH ? 0.11 : 0.135));
  return (
    <PressableSurface aria-label={name} style={[styles.tile, { width }]} onPress={onPress}>
      <Avatar name={name} colour={colour} size={Math.round(width * 0.48)} />
      <SchoolText fontSize={fontSize} numberOfLines={2} isCentred style={styles.name}>
        {name}
      </SchoolText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  name: { alignSelf: 'stretch' },
});
