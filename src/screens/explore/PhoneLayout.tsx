import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useElementSize } from '../../hooks/useElementSize';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { spacing } from '../../theme/theme';
import { ComparisonCards } from './comparison/ComparisonCards';
import { ComparisonSwitch, type ComparisonProps } from './comparison/ComparisonSwitch';
import { NumberLine } from './comparison/NumberLine';
import { CompactNumberCard } from './number/CompactNumberCard';
import { NumberCard } from './number/NumberCard';
import type { PanelName } from './panels/panels';
import { TabbedPanels } from './panels/TabbedPanels';

/** Below it the comparison replaces the panel. */
const MIN_HEIGHT_FOR_BOTH = 610;
/** Below it the screen margin narrows, so that six touch targets fit in a row. */
const MIN_WIDTH_FOR_FULL_MARGIN = 340;

export function PhoneLayout({ isComparing, onComparingChange }: ComparisonProps): ReactElement {
  const { isShort } = useLayoutClass();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_MARGIN;
  const { height, onLayout } = useElementSize();
  const [panelName, setPanelName] = useState<PanelName>('material');

  const isCompact = isShort && !isComparing;
  const hasPanel = !isComparing || height >= MIN_HEIGHT_FOR_BOTH;
  const comparingPanelStyle = panelName === 'digits' ? styles.lowDigitPanel : styles.lowPanel;
  return (
    <View
      testID="explore-layout"
      style={[styles.column, isNarrow && styles.narrowMargin]}
      onLayout={onLayout}
    >
      {isComparing && <ComparisonCards />}
      {!isComparing && !isCompact && <NumberCard style={styles.numberCard} />}
      {isCompact ? (
        <CompactNumberCard onCompare={() => onComparingChange(true)} />
      ) : (
        <View style={styles.switchRow}>
          <ComparisonSwitch isComparing={isComparing} onComparingChange={onComparingChange} />
        </View>
      )}
      {isComparing && <NumberLine />}
      {hasPanel && (
        <TabbedPanels
          selectedName={panelName}
          style={isComparing ? comparingPanelStyle : styles.panel}
          onSelect={setPanelName}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.sm },
  narrowMargin: { marginHorizontal: -spacing.sm },
  numberCard: { height: 204 },
  switchRow: { marginVertical: -6 },
  panel: { flex: 1 },
  lowPanel: { height: 290 },
  lowDigitPanel: { height: 186 },
});
