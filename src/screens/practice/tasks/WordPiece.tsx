import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PressableSurface } from '../../../components/ui/PressableSurface';
import { SchoolText } from '../../../components/ui/SchoolText';
import { colours } from '../../../theme/theme';

interface WordPieceProps {
  text: string;
  label: string;
  fontSize: number;
  /** Leaves an empty slot of the same size, so that the other pieces stay where they are. */
  isTaken?: boolean;
  onPress: () => void;
}

export function WordPiece({
  text,
  label,
  fontSize,
  isTaken = false,
  onPress,
}: WordPieceProps): ReactElement {
  return (
    <PressableSurface
      aria-label={label}
      aria-hidden={isTaken}
      disabled={isTaken}
      style={[
        { paddingHorizontal: fontSize * 0.45, paddingVertical: fontSize * 0.4 },
        isTaken && styles.slot,
      ]}
      onPress={onPress}
    >
      <SchoolText fontSize={fontSize} style={isTaken && styles.hiddenText}>
        {text}
      </SchoolText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  slot: { borderColor: colours.inset, backgroundColor: colours.inset, boxShadow: [] },
  hiddenText: { opacity: 0 },
});
