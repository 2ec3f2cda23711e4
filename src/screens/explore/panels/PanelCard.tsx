import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { colours, spacing } from '../../../theme/theme';
import { PANELS, type PanelName } from './panels';

interface PanelCardProps {
  name: PanelName;
  style: StyleProp<ViewStyle>;
}

/** One panel under its title, for tablets. */
export function PanelCard({ name, style }: PanelCardProps): ReactElement {
  const { label, icon, Panel } = PANELS[name];
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.title}>
        <Icon name={icon} size={16} colour={colours.textSecondary} />
        <Text role="heading" variant="eyebrow">
          {label}
        </Text>
      </View>
      <Panel />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md + 2 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: spacing.xs },
});
