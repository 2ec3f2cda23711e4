import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { formatDigits } from '../../domain/numbers/digitString';
import { createNumberSpeech, type PlaybackMode } from '../../domain/speech/speechSegment';
import { useElementSize } from '../../hooks/useElementSize';
import { useSpeech } from '../../hooks/useSpeech';
import { colours, spacing } from '../../theme/theme';
import { NumberDigits } from '../numbers/NumberDigits';
import { NumberWord } from '../numbers/NumberWord';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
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

const MIN_HEIGHT_FOR_BUTTON_ROW = 300;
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
  const hasButtonRow = height >= MIN_HEIGHT_FOR_BUTTON_ROW;
  const isLarge = hasButtonRow && width >= MIN_WIDTH_FOR_LARGE_TYPE;
  const smallDigitSize = hasButtonRow ? 52 : 38;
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
        maxFontSize={isLarge ? 28 : 22}
        minFontSize={value < LONG_NUMBER || isLarge ? 14 : 12}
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
    paddingHorizontal: 6,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  outlined: { borderColor: colours.primary, boxShadow: `0 0 0 1px ${colours.primary}` },
  heading: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 2 },
  digits: { flex: 1 },
});
