import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MuteButton } from '../../components/MuteButton';
import { Avatar } from '../../components/ui/Avatar';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { SchoolText } from '../../components/ui/SchoolText';
import { RANGE_LABELS } from '../../domain/numbers/numberRange';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useAudibility } from '../../hooks/useAudibility';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useTodayTaskCount } from '../../hooks/useTodayTaskCount';
import { colours, spacing } from '../../theme/theme';
import { useRootNavigation } from '../useRootNavigation';

export function HomeHeader(): ReactElement {
  const navigation = useRootNavigation();
  const { id, name, colour, range } = useActiveProfile();
  const todayTaskCount = useTodayTaskCount(id);
  const { isShort } = useLayoutClass();
  // Sound that was muted in a session can be switched on again without starting another.
  const isMuted = useAudibility() === 'muted';
  const hasRoomForName = !(isMuted && isShort);
  return (
    <View style={styles.header}>
      <PressableSurface
        aria-label={`${name}, Kind wechseln`}
        variant="flat"
        style={styles.profile}
        onPress={() => navigation.dispatch(StackActions.popTo('ProfilePicker'))}
      >
        <Avatar name={name} colour={colour} size={isShort ? 38 : 44} />
        {hasRoomForName && (
          <SchoolText fontSize={19} numberOfLines={1} style={styles.name}>
            {name}
          </SchoolText>
        )}
        <Icon name="chevron-down" size={16} colour={colours.textSecondary} />
      </PressableSurface>
      {isMuted && <MuteButton />}
      <Chip label={`bis ${RANGE_LABELS[range]}`} />
      <Chip label={`${todayTaskCount} heute`} icon="checkmark-circle" tone="reward" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  profile: { flex: 1, flexDirection: 'row', justifyContent: 'flex-start', gap: spacing.xs },
  name: { flexShrink: 1, marginLeft: spacing.xs },
});
