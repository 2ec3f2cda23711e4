import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCentre, type Rect } from '../../domain/geometry';
import type { InkGroup } from '../../handwriting/inkReading';
import { getStrokeBounds } from '../../handwriting/polyline';
import type { Handwriting } from '../../stores/handwritingStore';
import { colours, radii, spacing } from '../../theme/theme';
import { getInkTransform } from './inkFrames';
import type { PadLayout } from './padLayout';
import { PrintedDigit } from './PrintedDigit';
import { WritingFrame } from './WritingFrame';

interface WritingLineProps {
  handwriting: Handwriting;
  layout: PadLayout;
  highlightedGroup: InkGroup | undefined;
  isDisabled: boolean;
}

export function WritingLine({
  handwriting: { groups, frameSize, enterDigit },
  layout: { frames, printHeight },
  highlightedGroup,
  isDisabled,
}: WritingLineProps): ReactElement | null {
  const [frame] = frames;
  if (frame === undefined) return null;
  const transform = getInkTransform(frame, frameSize);

  function getSurfaceBounds({ strokes }: InkGroup): Rect {
    const { x, y, width, height } = getStrokeBounds(strokes);
    const { scale } = transform;
    return {
      x: transform.x + x * scale,
      y: transform.y + y * scale,
      width: width * scale,
      height: height * scale,
    };
  }

  const highlight = highlightedGroup && getSurfaceBounds(highlightedGroup);
  return (
    <>
      <View style={[styles.paper, { width: frame.width, height: frame.height }]}>
        {highlight && (
          <View
            style={[
              styles.highlight,
              { left: highlight.x - spacing.sm, width: highlight.width + 2 * spacing.sm },
            ]}
          />
        )}
        <View style={styles.baseline} />
      </View>
      <WritingFrame
        name="Schreiblinie"
        frame={frame}
        groups={groups}
        isDisabled={isDisabled}
        onEnterDigit={(digit) => enterDigit(digit, null, frame)}
      />
      {groups.map((group, index) => (
        <PrintedDigit
          key={index}
          group={group}
          centreX={getCentre(getSurfaceBounds(group)).x}
          top={frame.height}
          height={printHeight}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  paper: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colours.inset,
  },
  baseline: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: '20%',
    height: 2,
    borderRadius: radii.pill,
    backgroundColor: colours.outline,
  },
  highlight: {
    position: 'absolute',
    top: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radii.small,
    borderWidth: 3,
    borderColor: colours.reward,
    backgroundColor: colours.rewardTint,
  },
});
