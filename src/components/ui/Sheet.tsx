import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import { colours, sizes } from '../../theme/theme';
import { SheetSurface } from './SheetSurface';

interface SheetProps {
  /** Names the dialog for screen readers. */
  label: string;
  /** Called for Android's back button and for a tap outside the sheet. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal question. Mount it to open it. */
export function Sheet({ label, onDismiss, children }: SheetProps): ReactElement {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View collapsable={false} style={styles.scrim} onAccessibilityEscape={onDismiss}>
        <Pressable
          role="button"
          aria-label="Schließen"
          style={styles.outside}
          onPress={onDismiss}
        />
        <SheetSurface>{children}</SheetSurface>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  outside: { flex: 1, minHeight: 2 * sizes.touchTarget, outlineWidth: 0 },
});
