import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DigitPad } from '../../../components/numbers/DigitPad';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { useElementSize } from '../../../hooks/useElementSize';
import { selectValue } from '../../../stores/exploreStore';
import { sizes, spacing } from '../../../theme/theme';
import { useExploreStore } from '../exploreContext';
import { DigitBoxes } from './DigitBoxes';

const MIN_HEIGHT_FOR_THREE_ROWS = 3 * sizes.touchTarget + 2 * spacing.sm;
const MIN_HEIGHT_FOR_BOXES = 280;
const BOXES_HEIGHT_SHARE = 0.38;
const MAX_KEY_HEIGHT = 88;
const MAX_EDIT_KEY_HEIGHT = 64;

/** Types the number digit by digit. The two editing keys go beside the digits on a low panel. */
export function DigitPanel(): ReactElement {
  const { width, height: panelHeight, onLayout } = useElementSize();
  const isDisabled = useExploreStore((state) => selectValue(state) === 0);
  const appendDigit = useExploreStore((state) => state.appendDigit);
  const deleteDigit = useExploreStore((state) => state.deleteDigit);
  const setValue = useExploreStore((state) => state.setValue);

  const hasBoxes = panelHeight >= MIN_HEIGHT_FOR_BOXES;
  const height = hasBoxes ? panelHeight * (1 - BOXES_HEIGHT_SHARE) : panelHeight;
  const hasEditRow = height >= MIN_HEIGHT_FOR_THREE_ROWS;
  const editRowHeight = Math.min((height - 2 * spacing.sm) / 3, MAX_EDIT_KEY_HEIGHT);
  const digitRowsHeight = hasEditRow ? height - editRowHeight - spacing.sm : height;
  const keyHeight = Math.max(
    Math.min((digitRowsHeight - spacing.sm) / 2, MAX_KEY_HEIGHT),
    sizes.touchTarget,
  );
  const deleteKey = {
    icon: 'backspace-outline',
    label: 'Ziffer weg',
    onPress: deleteDigit,
  } as const;
  const clearKey = {
    icon: 'trash-outline',
    label: 'Alles weg',
    onPress: () => setValue(0),
  } as const;
  const [trailingDeleteKey, trailingClearKey] = [deleteKey, clearKey].map((key) => (
    <IconButton key={key.label} {...key} isDisabled={isDisabled} style={{ height: keyHeight }} />
  ));

  return (
    <View testID="digit-panel" style={styles.panel} onLayout={onLayout}>
      <View style={styles.content}>
        {hasBoxes && <DigitBoxes width={width} height={panelHeight - height - spacing.sm} />}
        <DigitPad
          keyHeight={keyHeight}
          trailingKeys={hasEditRow ? undefined : [trailingDeleteKey, trailingClearKey]}
          onDigitPress={appendDigit}
        />
        {hasEditRow && (
          <View style={[styles.editRow, { height: editRowHeight }]}>
            {[clearKey, deleteKey].map((key) => (
              <Button
                key={key.label}
                {...key}
                variant="secondary"
                size="medium"
                isDisabled={isDisabled}
                style={styles.editKey}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  content: { ...StyleSheet.absoluteFill, justifyContent: 'center', gap: spacing.sm },
  editRow: { flexDirection: 'row', gap: 5 },
  editKey: { flex: 1 },
});
