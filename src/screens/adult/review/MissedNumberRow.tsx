import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { formatDigits } from '../../../domain/numbers/digitString';
import type { MissedNumber } from '../../../domain/review/missedNumbers';
import { formatAnswer, formatRatio } from '../../../domain/review/reviewFormat';
import { colours, fonts, radii, spacing } from '../../../theme/theme';
import { Caption } from '../Caption';

export function MissedNumberRow({
  number,
  misses,
  answer,
  answerCount,
}: MissedNumber): ReactElement {
  const missText = `${formatRatio(misses)} falsch`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${number}: ${missText}, ${answerCount}-mal als ${answer}`}
      style={styles.row}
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
      <Caption>{missText}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.small,
    backgroundColor: colours.inset,
  },
  pair: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  number: { flexShrink: 1, fontFamily: fonts.school, fontSize: 20, lineHeight: 26 },
  answerCount: { marginLeft: 2 },
});
