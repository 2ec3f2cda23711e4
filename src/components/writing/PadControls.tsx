import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { CONTROLS_SIZE, type ControlsPosition } from './padLayout';

interface PadControlsProps {
  position: ControlsPosition;
  isDisabled: boolean;
  onUndo: () => void;
  onClear: () => void;
}

export function PadControls({
  position,
  isDisabled,
  onUndo,
  onClear,
}: PadControlsProps): ReactElement {
  const controls = [
    { label: 'Zurück', icon: 'arrow-undo-outline', onPress: onUndo, isDisabled },
    { label: 'Löschen', icon: 'trash-outline', onPress: onClear, isDisabled },
  ] as const;
  return (
    <View style={position === 'below' ? styles.row : styles.column}>
      {controls.map((control) =>
        position === 'below' ? (
          <Button key={control.label} variant="secondary" size="medium" {...control} />
        ) : (
          <IconButton key={control.label} {...control} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, height: CONTROLS_SIZE },
  column: { gap: spacing.md },
});
