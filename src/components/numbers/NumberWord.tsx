import { Fragment, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { clampValue } from '../../domain/math';
import {
  formatNumberWord,
  splitNumberWord,
  type WordSegment,
} from '../../domain/numbers/numberWord';
import { useElementSize } from '../../hooks/useElementSize';
import { useSpokenSegmentIndex } from '../../hooks/useSpokenPart';
import { colours, getPlaceColours, spacing, type PlaceColours } from '../../theme/theme';
import { SCHOOL_FONT_METRICS, SchoolText } from '../ui/SchoolText';
import { findLineBreaks } from './wordLineBreaks';

interface NumberWordProps {
  value: number;
  maxFontSize: number;
  /** The word shrinks down to this size to stay on one line, then wraps between segments. */
  minFontSize?: number;
  isColoured?: boolean;
  alignment?: 'center' | 'flex-start';
  /** Segments that stay marked while nothing is spoken. */
  markedSegmentIndexes?: readonly number[];
  style?: StyleProp<ViewStyle>;
  onSegmentPress?: (segmentIndex: number) => void;
  onSegmentLayout?: (segmentIndex: number, layout: LayoutRectangle) => void;
}

/** On a tablet, a long word wraps instead of shrinking to one tiny line. */
const MAX_LINE_WIDTH_EM = 24;

/** "und" and "tausend" belong to no single place value, so they have no place colour. */
function getSegmentColours(
  { text, placeValues }: WordSegment,
  isColoured: boolean,
): Pick<PlaceColours, 'text' | 'tint'> {
  const [placeValue] = placeValues;
  if (isColoured && (placeValue === undefined || text === 'tausend')) {
    return { text: colours.textSecondary, tint: colours.inset };
  }
  return getPlaceColours(placeValue ?? 0, isColoured);
}

/** A number word in place colours. The segment that is being spoken lights up. */
export function NumberWord({
  value,
  maxFontSize,
  minFontSize = Math.min(18, maxFontSize),
  isColoured = true,
  alignment = 'center',
  markedSegmentIndexes = [],
  style,
  onSegmentPress,
  onSegmentLayout,
}: NumberWordProps): ReactElement {
  const { width, onLayout } = useElementSize();
  const spokenIndex = useSpokenSegmentIndex(value);
  const word = formatNumberWord(value);
  const oneLineFontSize = Math.floor(width / (word.length * SCHOOL_FONT_METRICS.letterWidth));
  const fittedFontSize = Math.max(oneLineFontSize, Math.floor(width / MAX_LINE_WIDTH_EM));
  const fontSize = clampValue(fittedFontSize, minFontSize, maxFontSize);
  const segments = splitNumberWord(value);
  const lineBreaks = findLineBreaks(
    segments,
    width / (fontSize * SCHOOL_FONT_METRICS.meanLetterWidth),
  );
  const litIndexes = spokenIndex === null ? markedSegmentIndexes : [spokenIndex];
  return (
    <View
      accessible={!onSegmentPress}
      accessibilityLanguage="de-DE"
      role="group"
      aria-label={word}
      style={[styles.word, { justifyContent: alignment }, width === 0 && styles.unmeasured, style]}
      onLayout={onLayout}
    >
      {segments.map((segment, index) => {
        const { text, tint } = getSegmentColours(segment, isColoured);
        const isLit = litIndexes.includes(index);
        return (
          <Fragment key={index}>
            {lineBreaks.includes(index) && <View style={styles.lineBreak} />}
            <View
              testID={isLit ? 'lit-word-segment' : undefined}
              style={[styles.segment, isLit && { backgroundColor: tint, borderBottomColor: text }]}
              onLayout={({ nativeEvent }) => onSegmentLayout?.(index, nativeEvent.layout)}
            >
              <SchoolText fontSize={fontSize} colour={text}>
                {segment.text}
              </SchoolText>
              {onSegmentPress && (
                <Pressable
                  role="button"
                  aria-label={segment.text}
                  hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
                  style={StyleSheet.absoluteFill}
                  onPress={() => onSegmentPress(index)}
                />
              )}
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  word: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap' },
  unmeasured: { opacity: 0 },
  lineBreak: { width: '100%' },
  segment: {
    borderTopLeftRadius: spacing.sm,
    borderTopRightRadius: spacing.sm,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
});
