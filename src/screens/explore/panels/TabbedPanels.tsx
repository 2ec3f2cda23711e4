import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { createSentenceSpeech } from '../../../domain/speech/speechSegment';
import { useSpeech } from '../../../hooks/useSpeech';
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
  const { speak } = useSpeech();
  const { Panel } = PANELS[selectedName];

  function selectPanel(name: PanelName): void {
    onSelect(name);
    void speak(createSentenceSpeech(PANELS[name].instruction));
  }

  return (
    <Card style={[styles.card, style]}>
      <SegmentedControl
        label="Eingabe"
        options={TAB_OPTIONS}
        selectedValue={selectedName}
        onChange={selectPanel}
      />
      <Panel />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: spacing.sm - 1, paddingBottom: spacing.sm + 2 },
});
