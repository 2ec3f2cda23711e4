import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberDigits } from '../../components/numbers/NumberDigits';
import { Icon } from '../../components/ui/Icon';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { Text } from '../../components/ui/Text';
import { createTrapSpeech, TRAP_TEXTS } from '../../domain/detective/detectiveSpeech';
import type { TrapType } from '../../domain/detective/trap';
import { createNumberSpeech } from '../../domain/speech/speechSegment';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useSpeech } from '../../hooks/useSpeech';
import { colours, radii, spacing } from '../../theme/theme';

/** Pairs that a child in the smallest range meets too. */
const EXAMPLES: Record<TrapType, readonly [number, number]> = {
  reversal: [13, 31],
  teen_ty: [14, 40],
  zero_misplaced: [2, 20],
};

/** Introduces one trap type; a tap speaks it with its example. */
export function TrapExampleRow({ trapType }: { trapType: TrapType }): ReactElement {
  const { speak } = useSpeech();
  const { isShort, isTablet } = useLayoutClass();
  const { name, hint } = TRAP_TEXTS[trapType];
  const [leftNumber, rightNumber] = EXAMPLES[trapType];
  const fontSize = isTablet ? 36 : 24;

  function speakExample(): void {
    const numberSpeech = EXAMPLES[trapType].flatMap((value) => createNumberSpeech(value, 'whole'));
    void speak([...createTrapSpeech(trapType), ...numberSpeech]);
  }

  return (
    <PressableSurface
      aria-label={`${name}: Beispiel anhören`}
      style={[styles.row, !isShort && styles.tallRow]}
      onPress={speakExample}
    >
      <View aria-hidden style={[styles.example, { width: fontSize * 4 }]}>
        <View style={styles.flexible}>
          <NumberDigits value={leftNumber} maxFontSize={fontSize} />
        </View>
        <Icon name="swap-horizontal" size={fontSize * 0.6} colour={colours.textSecondary} />
        <View style={styles.flexible}>
          <NumberDigits value={rightNumber} maxFontSize={fontSize} />
        </View>
      </View>
      <View style={styles.flexible}>
        <Text variant={isTablet ? 'heading' : 'label'}>{name}</Text>
        {!isShort && (
          <Text variant={isTablet ? 'body' : 'caption'} colour={colours.textSecondary}>
            {hint}
          </Text>
        )}
      </View>
      <Icon name="volume-medium-outline" colour={colours.textSecondary} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 10,
    padding: 6,
    paddingRight: spacing.md,
    borderRadius: radii.tile,
  },
  tallRow: { padding: spacing.sm },
  example: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colours.inset,
  },
  flexible: { flex: 1 },
});
