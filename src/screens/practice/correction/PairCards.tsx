import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaceValueCard } from '../../../components/numbers/PlaceValueCard';
import { SchoolText } from '../../../components/ui/SchoolText';
import { getDigit, PLACE_VALUE_LABELS } from '../../../domain/numbers/placeValue';
import type { DigitPair } from '../../../domain/numbers/reversal';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import { getPlaceColours, spacing } from '../../../theme/theme';

interface PairCardsProps {
  target: number;
  pairs: readonly DigitPair[];
}

/** The cards 40 and 7 above "4 Z" and "7 E", for each swapped pair. */
export function PairCards({ target, pairs }: PairCardsProps): ReactElement {
  const { isShort, isTablet, gap } = useLayoutClass();
  const hasThousands = pairs.some(({ units }) => units > 0);
  const phoneCardHeight = (isShort ? 48 : 66) * (hasThousands ? 0.7 : 1);
  const cardHeight = isTablet && !isShort ? 76 : phoneCardHeight;
  return (
    <View style={[styles.pairs, { columnGap: gap, marginTop: isShort ? 0 : gap }]}>
      {pairs.map(({ tens, units }) => (
        <View key={tens} style={[styles.pair, { gap }]}>
          {[tens, units].map((placeValue) => {
            const digit = getDigit(target, placeValue);
            return (
              <View key={placeValue} style={styles.card}>
                {digit > 0 && (
                  <PlaceValueCard
                    digit={digit}
                    placeValue={placeValue}
                    height={cardHeight}
                    spokenValue={target}
                  />
                )}
                <SchoolText fontSize={isShort ? 16 : 20} colour={getPlaceColours(placeValue).text}>
                  {digit} {PLACE_VALUE_LABELS[placeValue]}
                </SchoolText>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pairs: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.xs },
  pair: { flexDirection: 'row' },
  card: { alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
});
