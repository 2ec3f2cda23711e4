import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { formatDigits } from '../../domain/numbers/digitString';
import { formatNumberWord } from '../../domain/numbers/numberWord';
import { createNumberSpeech, type PlaybackMode } from '../../domain/speech/speechSegment';
import { useElementSize } from '../../hooks/useElementSize';
import { useSpeech } from '../../hooks/useSpeech';
import { colours, spacing } from '../../theme/theme';
import { NumberDigits } from '../numbers/NumberDigits';
import { NumberWord } from '../numbers/NumberWord';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { SCHOOL_FONT_METRICS } from '../ui/SchoolText';
import { MaterialPicture } from './MaterialPicture';

interface NumberPortraitProps {
  value: number;
  /** Shown instead of the digits of `value`, for a leading zero: "04". */
  digits?: string;
  /** The number of the portrait beside this one; both draw their material at the same scale. */
  comparedValue?: number;
  /** Segments of the word that stay marked while nothing is spoken. */
  markedSegmentIndexes?: readonly number[];
  hasLabels?: boolean;
  isOutlined?: boolean;
  playbackMode?: PlaybackMode;
  style?: StyleProp<ViewStyle>;
}

/** On a lower card the speaker button stands beside the digits and leaves the material more room. */
const MIN_HEIGHT_FOR_BUTTON_ROW = { short: 300, long: 400 };
const HORIZONTAL_PADDING = 6;
const MIN_WIDTH_FOR_LARGE_TYPE = 260;
const LONG_NUMBER = 1000;

/** A card with the digits, word and material of a number. It takes its height from the parent. */
export function NumberPortrait({
  value,
  digits,
  comparedValue,
  markedSegmentIndexes,
  hasLabels = false,
  isOutlined = false,
  playbackMode = 'whole',
  style,
}: NumberPortraitProps): ReactElement {
  const { speak } = useSpeech();
  const { width, height, onLayout } = useElementSize();
  const isLong = Math.max(value, comparedValue ?? 0) >= LONG_NUMBER;
  const hasButtonRow = height >= MIN_HEIGHT_FOR_BUTTON_ROW[isLong ? 'long' : 'short'];
  const isLarge = hasButtonRow && width >= MIN_WIDTH_FOR_LARGE_TYPE;
  const smallDigitSize = hasButtonRow ? 52 : 38;
  // The longer of the two words sets the size of both.
  const letterCount = Math.max(
    ...[value, comparedValue ?? value].map((each) => formatNumberWord(each).length),
  );
  const singleLineSize = Math.floor(
    (width - 2 * HORIZONTAL_PADDING) / (letterCount * SCHOOL_FONT_METRICS.letterWidth),
  );
  const wordSize = Math.max(
    Math.min(singleLineSize, isLarge ? 28 : 22),
    isLong && !isLarge ? 12 : 14,
  );
  const speakerButton = (
    <IconButton
      icon="volume-high"
      label={`${formatDigits(value)} anhören`}
      onPress={() => void speak(createNumberSpeech(value, playbackMode))}
    />
  );
  return (
    <Card style={[styles.card, isOutlined && styles.outlined, style]} onLayout={onLayout}>
      <View style={styles.heading}>
        <View style={styles.digits}>
          <NumberDigits value={digits ?? value} maxFontSize={isLarge ? 72 : smallDigitSize} />
        </View>
        {!hasButtonRow && speakerButton}
      </View>
      <NumberWord
        value={value}
        maxFontSize={wordSize}
        minFontSize={wordSize}
        markedSegmentIndexes={markedSegmentIndexes}
      />
      <MaterialPicture
        value={value}
        comparedValue={comparedValue}
        hasLabels={hasLabels}
        isColoured
      />
      {hasButtonRow && speakerButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  outlined: { borderColor: colours.primary, boxShadow: `0 0 0 1px ${colours.primary}` },
  heading: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 2 },
  digits: { flex: 1 },
});
