import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EXPLORE_SENTENCES } from '../../domain/speech/sentences/exploreSentences';
import { useFocusInstruction } from '../../hooks/useFocusInstruction';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { spacing } from '../../theme/theme';
import { ComparisonCards } from './comparison/ComparisonCards';
import { ComparisonSwitch, type ComparisonProps } from './comparison/ComparisonSwitch';
import { NumberLine } from './comparison/NumberLine';
import { NumberCard } from './number/NumberCard';
import { PanelCard } from './panels/PanelCard';

const MIN_REGULAR_HEIGHT = { landscape: 800, portrait: 1100 };

/** Every panel at once. Both orientations have the same tree, so a rotation keeps the ink. */
export function TabletLayout({ isComparing, onComparingChange }: ComparisonProps): ReactElement {
  const { isLandscape } = useLayoutClass();
  const isLow =
    useWindowDimensions().height < MIN_REGULAR_HEIGHT[isLandscape ? 'landscape' : 'portrait'];
  const isDigitPanelLow = isLow || isComparing;
  const landscapeDigitStyle = isDigitPanelLow ? styles.lowDigitPanel : styles.digitPanel;
  const topRowStyle = [
    styles.topRow,
    isComparing && (isLow ? styles.raisedTopRow : styles.highTopRow),
  ];
  useFocusInstruction([EXPLORE_SENTENCES.buildNumber]);
  return (
    <View style={[styles.group, isLandscape && styles.row]}>
      <View style={[styles.group, isLandscape ? styles.sideColumn : topRowStyle]}>
        <View style={styles.numberSection}>
          {isComparing ? <ComparisonCards /> : <NumberCard style={styles.fill} />}
          <ComparisonSwitch isComparing={isComparing} onComparingChange={onComparingChange} />
          {isComparing && <NumberLine />}
        </View>
        <PanelCard name="digits" style={isLandscape ? landscapeDigitStyle : styles.fill} />
      </View>
      <View style={[styles.group, styles.mainColumn]}>
        <PanelCard name="material" style={styles.materialPanel} />
        <View style={[styles.row, styles.bottomRow, isLow && styles.lowBottomRow]}>
          <PanelCard name="writing" style={styles.fill} />
          <PanelCard name="cards" style={styles.fill} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  group: { flex: 1, gap: spacing.md },
  row: { flexDirection: 'row' },
  sideColumn: { flex: 1.1 },
  topRow: { flex: 1.05, flexDirection: 'row' },
  raisedTopRow: { flex: 1.2 },
  highTopRow: { flex: 1.45 },
  mainColumn: { flex: 2 },
  numberSection: { flex: 1.3, gap: 2 },
  digitPanel: { height: 250 },
  lowDigitPanel: { height: 160 },
  // A dragged piece passes over the other panels.
  materialPanel: { flex: 1, zIndex: 1 },
  bottomRow: { height: 290, gap: spacing.md },
  lowBottomRow: { height: 266 },
});
