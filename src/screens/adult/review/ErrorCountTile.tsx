import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { formatDigits } from '../../../domain/numbers/digitString';
import type { WrongAnswerType } from '../../../domain/review/errorCounts';
import { isFrequent } from '../../../domain/review/pattern';
import type { Ratio } from '../../../domain/review/ratio';
import { formatPossibleRatio, NO_VALUE } from '../../../domain/review/reviewFormat';
import { ERROR_COLUMN_LABELS, ERROR_TYPE_LABELS } from '../../../domain/review/reviewTexts';
import { colours, fonts, radii } from '../../../theme/theme';
import { Caption } from '../Caption';
import { useAdultLayout } from '../useAdultLayout';

interface ErrorCountTileProps {
  errorType: WrongAnswerType;
  ratio: Ratio;
}

export function ErrorCountTile({ errorType, ratio }: ErrorCountTileProps): ReactElement {
  const { isTextLarge } = useAdultLayout();
  const isPossible = ratio.base > 0;
  return (
    <View
      accessible
      role="group"
      aria-label={`${ERROR_TYPE_LABELS[errorType]}: ${formatPossibleRatio(ratio)}`}
      style={[styles.tile, isTextLarge && styles.halfTile, isFrequent(ratio) && styles.frequent]}
    >
      <Caption style={styles.smallText}>{ERROR_COLUMN_LABELS[errorType]}</Caption>
      <Text variant="heading" style={ratio.count === 0 && styles.zero}>
        {isPossible ? formatDigits(ratio.count) : NO_VALUE}
      </Text>
      {isPossible && <Caption style={styles.smallText}>von {formatDigits(ratio.base)}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colours.inset,
    backgroundColor: colours.inset,
  },
  halfTile: { flexBasis: '40%' },
  frequent: { borderColor: colours.reward, backgroundColor: colours.rewardTint },
  zero: { fontFamily: fonts.regular, color: colours.textSecondary },
  smallText: { fontSize: 11, lineHeight: 14 },
});
