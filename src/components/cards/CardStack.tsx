import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { layOutSeparateCards, layOutStackedCards } from '../../domain/explore/cardLayout';
import { formatDigits } from '../../domain/numbers/digitString';
import {
  getCardValue,
  listNonzeroPlaceValues,
  type PlaceValue,
} from '../../domain/numbers/placeValue';
import { createCardSpeech, createNumberSpeech } from '../../domain/speech/speechSegment';
import { useElementSize } from '../../hooks/useElementSize';
import { useSpeech } from '../../hooks/useSpeech';
import { colours, getPlaceColours, radii, spacing } from '../../theme/theme';
import { CARD_CELL_ASPECT_RATIO } from '../numbers/PlaceValueCard';
import { playTapHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { SlidingCard } from './SlidingCard';

interface CardStackProps {
  value: number;
}

const SLIDE_MS = 520;
const ORIGIN = { x: 0, y: 0 };

/** The place-value cards of `value`, on each other or apart. It fills its parent. */
export function CardStack({ value }: CardStackProps): ReactElement {
  const { speak } = useSpeech();
  const { width, height, onLayout } = useElementSize();
  const [isSeparate, setIsSeparate] = useState(false);
  const separation = useSharedValue(0);

  const placeValues: PlaceValue[] = value === 0 ? [0] : listNonzeroPlaceValues(value);
  const options = { placeValues, size: { width, height }, cellAspectRatio: CARD_CELL_ASPECT_RATIO };
  const stacked = layOutStackedCards(options);
  const separate = layOutSeparateCards(options);
  const canSeparate = placeValues.length > 1;

  function toggleSeparation(): void {
    const willSeparate = canSeparate && !isSeparate;
    const easing = Easing.inOut(Easing.cubic);
    setIsSeparate(willSeparate);
    separation.set(withTiming(willSeparate ? 1 : 0, { duration: SLIDE_MS, easing }));
    void speak(willSeparate ? createCardSpeech(value) : createNumberSpeech(value, 'whole'));
  }

  const sum = placeValues.map((placeValue) => formatDigits(getCardValue(value, placeValue)));
  const action = isSeparate ? 'übereinanderlegen' : 'auseinanderziehen';
  return (
    <Pressable
      role="button"
      accessibilityLanguage="de-DE"
      aria-label={canSeparate ? `Karten ${sum.join(' und ')} ${action}` : `Karte ${value} anhören`}
      style={({ pressed }) => [styles.stage, pressed && styles.pressed]}
      onPressIn={playTapHaptic}
      onPress={toggleSeparation}
    >
      {canSeparate && (
        <View style={styles.icon}>
          <Icon
            name={isSeparate ? 'layers-outline' : 'code-outline'}
            size={18}
            colour={colours.textSecondary}
          />
        </View>
      )}
      <View testID="card-stack" style={styles.cards} onLayout={onLayout}>
        {height > 0 &&
          placeValues.map((placeValue, index) => (
            <SlidingCard
              key={getCardValue(value, placeValue)}
              value={value}
              placeValue={placeValue}
              height={stacked.cardHeight}
              stackedCentre={stacked.centres[index] ?? ORIGIN}
              separateCentre={separate.centres[index] ?? ORIGIN}
              separateScale={separate.cardHeight / stacked.cardHeight}
              separation={separation}
              hasPlus={index > 0}
            />
          ))}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.button,
    backgroundColor: getPlaceColours(0, false).column,
    overflow: 'hidden',
  },
  pressed: { backgroundColor: colours.inset },
  cards: { flex: 1 },
  icon: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
