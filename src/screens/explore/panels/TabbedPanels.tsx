import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useFocusInstruction } from '../../../hooks/useFocusInstruction';
import { spacing } from '../../../theme/theme';
import { PANEL_NAMES, PANELS, type PanelName } from './panels';

interface TabbedPanelsProps {
  selectedName: PanelName;
  style: StyleProp<ViewStyle>;
  onSelect: (name: PanelName) => void;
}

const TAB_OPTIONS = PANEL_NAMES.map((value) => ({ value, ...PANELS[value] }));

/** One panel at a time. A tap on a tab, the selected one too, speaks its instruction. */
export function TabbedPanels({ selectedName, style, onSelect }: TabbedPanelsProps): ReactElement {
  const { Panel, instruction } = PANELS[selectedName];
  const repeatInstruction = useFocusInstruction([instruction]);

  return (
    <Card style={[styles.card, style]}>
      <SegmentedControl
        label="Eingabe"
        options={TAB_OPTIONS}
        selectedValue={selectedName}
        onChange={(name) => (name === selectedName ? repeatInstruction() : onSelect(name))}
      />
      <Panel />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: spacing.sm - 1, paddingBottom: spacing.sm + 2 },
});
