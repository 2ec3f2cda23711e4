import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useElementSize } from '../../hooks/useElementSize';
import type { Handwriting } from '../../stores/handwritingStore';
import { InkSurface } from './InkSurface';
import { PadControls } from './PadControls';
import { computePadLayout, CONTROLS_GAP } from './padLayout';
import { WritingBoxes } from './WritingBoxes';
import { WritingLine } from './WritingLine';

interface WritingPadProps {
  handwriting: Handwriting;
  isColoured: boolean;
  /** A box lights up while its place value of this number is spoken. */
  spokenValue?: number;
  /** A disabled pad marks the digit that `DigitChoiceSheet` asks about. */
  isDisabled?: boolean;
  /** False leaves out undo and clear, and gives their room to the ink. */
  hasControls?: boolean;
}

/** Boxes or a free line to write on, with the recognised digits, undo and clear. Fills its parent. */
export function WritingPad({
  handwriting,
  isColoured,
  spokenValue,
  isDisabled = false,
  hasControls = true,
}: WritingPadProps): ReactElement {
  const { width, height, onLayout } = useElementSize();
  const { boxCount, strokes, groups, reading, undoStroke, clearStrokes } = handwriting;
  const layout = computePadLayout({ width, height }, boxCount, hasControls);
  const hasRoom = layout.frames.every((frame) => frame.width > 0 && frame.height > 0);
  const highlightedGroup = groups.find(
    (group) => isDisabled && reading.status === 'unsure' && group.strokes === reading.strokes,
  );
  const sharedProps = { handwriting, layout, isDisabled };

  return (
    <View testID="writing-pad" style={styles.pad} onLayout={onLayout}>
      {hasRoom && (
        <View style={[styles.content, layout.controlsPosition === 'beside' && styles.row]}>
          <InkSurface {...sharedProps}>
            {boxCount === null ? (
              <WritingLine {...sharedProps} highlightedGroup={highlightedGroup} />
            ) : (
              <WritingBoxes
                {...sharedProps}
                highlightedGroup={highlightedGroup}
                isColoured={isColoured}
                spokenValue={spokenValue}
              />
            )}
          </InkSurface>
          {hasControls && (
            <PadControls
              position={layout.controlsPosition}
              isDisabled={isDisabled || strokes.length === 0}
              onUndo={undoStroke}
              onClear={clearStrokes}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, alignSelf: 'stretch' },
  // Absolute, so that the content never feeds back into the measured size.
  content: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: CONTROLS_GAP,
  },
  row: { flexDirection: 'row' },
});
