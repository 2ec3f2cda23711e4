import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { REVIEW_PERIODS, type ReviewPeriod } from '../../../domain/review/reviewPeriod';
import { PERIOD_LABELS } from '../../../domain/review/reviewTexts';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import { spacing } from '../../../theme/theme';
import { useAdultLayout } from '../useAdultLayout';

interface ReviewToolbarProps {
  period: ReviewPeriod;
  canPrint: boolean;
  onPeriodChange: (period: ReviewPeriod) => void;
  onPrint: () => void;
}

const PERIOD_OPTIONS = REVIEW_PERIODS.map((value) => ({ value, label: PERIOD_LABELS[value] }));

export function ReviewToolbar({
  period,
  canPrint,
  onPeriodChange,
  onPrint,
}: ReviewToolbarProps): ReactElement {
  const { isTablet } = useLayoutClass();
  const { isTextLarge } = useAdultLayout();
  const printButtonProps = {
    label: 'Drucken',
    icon: 'print-outline',
    variant: 'secondary',
    isDisabled: !canPrint,
    onPress: onPrint,
  } as const;

  return (
    <View style={[styles.toolbar, !isTextLarge && styles.row]}>
      <View style={!isTextLarge && styles.periods}>
        <SegmentedControl
          label="Zeitraum"
          options={PERIOD_OPTIONS}
          selectedValue={period}
          onChange={onPeriodChange}
        />
      </View>
      {isTablet || isTextLarge ? (
        <Button size="medium" {...printButtonProps} />
      ) : (
        <IconButton {...printButtonProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  periods: { flex: 1 },
});
