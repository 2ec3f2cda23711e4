import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { formatDigits } from '../../../domain/numbers/digitString';
import type { MissedNumber } from '../../../domain/review/missedNumbers';
import { formatAnswer, formatRatio } from '../../../domain/review/reviewFormat';
import { colours, fonts, radii, spacing } from '../../../theme/theme';
import { Caption } from '../Caption';

interface MissedNumberTileProps {
  missedNumber: MissedNumber;
  isHalfWidth: boolean;
}

export function MissedNumberTile({
  missedNumber: { number, misses, answer, answerCount },
  isHalfWidth,
}: MissedNumberTileProps): ReactElement {
  const missText = `${formatRatio(misses)} falsch`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${number}: ${missText}, ${answerCount}-mal als ${answer}`}
      style={[styles.tile, isHalfWidth && styles.halfTile]}
    >
      <View style={styles.pair}>
        <Text style={styles.number}>{formatDigits(number)}</Text>
        <Icon name="arrow-forward" size={14} colour={colours.textSecondary} />
        <Text colour={colours.rewardText} style={styles.number}>
          {formatAnswer(answer)}
        </Text>
        <Text variant="smallLabel" style={styles.answerCount}>
          {answerCount}×
        </Text>
      </View>
      <Caption style={styles.misses}>{missText}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colours.inset,
  },
  halfTile: { width: '49%' },
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  number: { flexShrink: 1, fontFamily: fonts.school, fontSize: 20, lineHeight: 26 },
  answerCount: { marginLeft: 'auto' },
  misses: { fontSize: 12, lineHeight: 16 },
});
