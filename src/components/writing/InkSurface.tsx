import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { StrokePoint } from '../../domain/ink/stroke';
import { useGestureHint } from '../../hooks/useGestureHint';
import type { Handwriting } from '../../stores/handwritingStore';
import { findWritingContact } from './contacts';
import { createFrameStroke, getInkTransform } from './inkFrames';
import { createInkPath, getInkWidth, INK_PATH_PROPS } from './inkPath';
import { InkStroke } from './InkStroke';
import type { PadLayout } from './padLayout';
import { useInkGesture } from './useInkGesture';
import { WritingHint } from './WritingHint';

interface InkSurfaceProps {
  handwriting: Handwriting;
  layout: PadLayout;
  isDisabled: boolean;
  /** Drawn under the ink. */
  children: ReactNode;
}

/** Sixteen digits of four strokes each. Beyond that the ink is play, and only costs time. */
const MAX_STROKE_COUNT = 64;
/** The ink on the free line is as thick as in this many boxes. */
const DIGITS_PER_LINE = 3.5;
/** A path without data keeps its previous shape on a phone, so an empty one still moves the pen. */
const EMPTY_PATH = 'M0 0';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function InkSurface({
  handwriting: { strokes, frameSize, boxCount, addStroke },
  layout: { surface, frames },
  isDisabled,
  children,
}: InkSurfaceProps): ReactElement {
  const hint = useGestureHint('write');

  function handleStroke(points: StrokePoint[]): void {
    const written = createFrameStroke(points, frames, frameSize, boxCount !== null);
    addStroke(written.stroke, written.frameSize);
    hint.dismiss();
  }

  const isEnabled = !isDisabled && strokes.length < MAX_STROKE_COUNT;
  const { gesture, contacts, pendingPath } = useInkGesture(isEnabled, handleStroke);
  useEffect(() => pendingPath.set(''), [strokes, pendingPath]);
  const liveInkProps = useAnimatedProps(() => {
    const livePath = createInkPath(findWritingContact(contacts.get())?.points ?? []);
    return { d: pendingPath.get() + livePath || EMPTY_PATH };
  });

  const [firstFrame] = frames;
  const { width, height } = firstFrame ?? surface;
  const inkWidth = getInkWidth({
    width: boxCount === null ? width / DIGITS_PER_LINE : width,
    height,
  });
  return (
    <GestureDetector gesture={gesture}>
      <View testID="writing-surface" collapsable={false} style={surface}>
        {children}
        <View aria-hidden style={styles.ink}>
          <Svg width={surface.width} height={surface.height}>
            {strokes.map((stroke, index) => {
              const frame = frames[stroke.digitSlot ?? 0];
              if (frame === undefined) return null;
              const transform = getInkTransform(frame, frameSize);
              return <InkStroke key={index} stroke={stroke} inkWidth={inkWidth} {...transform} />;
            })}
            <AnimatedPath
              testID="live-ink"
              animatedProps={liveInkProps}
              strokeWidth={inkWidth}
              {...INK_PATH_PROPS}
            />
          </Svg>
        </View>
        {hint.isVisible && isEnabled && strokes.length === 0 && firstFrame && (
          <WritingHint frame={firstFrame} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ink: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
