import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Owl } from '../../../components/ui/Owl';
import { Text } from '../../../components/ui/Text';
import type { Profile } from '../../../domain/profiles/profile';
import { spacing } from '../../../theme/theme';
import { StartButton } from '../StartButton';
import { useAdultLayout } from '../useAdultLayout';
import { useLeaveAdultArea } from '../useLeaveAdultArea';

/** Tells an adult who has just added `profiles` how the children start. */
export function NextStepCard({ profiles }: { profiles: readonly Profile[] }): ReactElement {
  const { openPicker } = useLeaveAdultArea();
  const { hasTwoColumns, isTextLarge } = useAdultLayout();
  const onlyProfile = profiles.length === 1 ? profiles[0] : undefined;
  return (
    <Card tone="reward" style={[styles.card, hasTwoColumns && styles.row]}>
      <View style={[styles.row, hasTwoColumns && styles.filled]}>
        {!isTextLarge && <Owl pose="happy" size={64} />}
        <View style={styles.filled}>
          <Text role="heading" variant="prompt">
            Alles bereit!
          </Text>
          <Text>
            {onlyProfile
              ? 'Geben Sie das Gerät jetzt dem Kind. Der Kauz spricht jede Anweisung vor.'
              : 'Jedes Kind tippt auf seinen Namen. Der Kauz spricht jede Anweisung vor.'}
          </Text>
        </View>
      </View>
      <View style={hasTwoColumns && styles.action}>
        {onlyProfile ? (
          <StartButton profile={onlyProfile} />
        ) : (
          <Button label="Jetzt starten" icon="play" onPress={openPicker} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  filled: { flex: 1 },
  action: { width: '34%' },
});
