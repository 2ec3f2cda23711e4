import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberDigits } from '../../components/numbers/NumberDigits';
import { NumberWord } from '../../components/numbers/NumberWord';
import { PlaceValueCard } from '../../components/numbers/PlaceValueCard';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import {
  listDifferingPlaceValues,
  listDifferingSegmentIndexes,
} from '../../domain/detective/pairComparison';
import { formatDigits } from '../../domain/numbers/digitString';
import { getDigit } from '../../domain/numbers/placeValue';
import { createNumberSpeech } from '../../domain/speech/speechSegment';
import { useElementSize } from '../../hooks/useElementSize';
import { useSpeech } from '../../hooks/useSpeech';
import { sizes, spacing } from '../../theme/theme';

interface LongNumberCardProps {
  caption: string;
  value: number;
  otherValue: number;
}

/** A zero that shifts every digit changes every card; the first two make the point and fit. */
const MAX_CARD_COUNT = 2;

const SMALL_SIZES = { digits: 36, word: 16, card: 30 };
/** Largest first, each with the room that it needs for six digits. */
const LARGER_SIZES = [
  { minWidth: 560, minHeight: 300, digits: 84, word: 30, card: 64 },
  { minWidth: 560, minHeight: 190, digits: 56, word: 22, card: 44 },
  { minWidth: 325, minHeight: 200, digits: 52, word: 20, card: 40 },
];

/** One number of a trap with the place-value cards that tell it from `otherValue`. */
export function LongNumberCard({ caption, value, otherValue }: LongNumberCardProps): ReactElement {
  const { speak } = useSpeech();
  const { width, height, onLayout } = useElementSize();
  const { digits, word, card } =
    LARGER_SIZES.find(({ minWidth, minHeight }) => width >= minWidth && height >= minHeight) ??
    SMALL_SIZES;
  const placeValues = listDifferingPlaceValues(value, otherValue).slice(0, MAX_CARD_COUNT);
  return (
    <Card style={styles.card} onLayout={onLayout}>
      <View style={styles.row}>
        <Text variant="eyebrow" style={styles.caption}>
          {caption}
        </Text>
        <View style={styles.digits}>
          <NumberDigits value={value} maxFontSize={digits} />
        </View>
        <IconButton
          icon="volume-high"
          label={`${formatDigits(value)} anhören`}
          onPress={() => void speak(createNumberSpeech(value, 'whole'))}
        />
      </View>
      <NumberWord
        value={value}
        maxFontSize={word}
        minFontSize={word - 2}
        markedSegmentIndexes={listDifferingSegmentIndexes(value, otherValue)}
      />
      <View style={styles.row}>
        {placeValues.map((placeValue) => (
          <PlaceValueCard
            key={placeValue}
            digit={getDigit(value, placeValue)}
            placeValue={placeValue}
            height={card}
            spokenValue={value}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-evenly', gap: 0, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  // As wide as the button opposite, which centres the digits.
  caption: { width: sizes.touchTarget },
  digits: { flex: 1 },
});
