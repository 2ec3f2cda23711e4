import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberDigits } from '../../../components/numbers/NumberDigits';
import { PlaceBoxRow } from '../../../components/numbers/PlaceBoxRow';
import { IconButton } from '../../../components/ui/IconButton';
import { countDigits } from '../../../domain/numbers/placeValue';
import type { Aids } from '../../../domain/practice/aids';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import { colours, radii, spacing } from '../../../theme/theme';

interface TypedAnswerProps {
  target: number;
  digits: string;
  aids: Aids;
  /** Absent once the task is solved. */
  onBackspace?: () => void;
}

/** What the child has typed so far, in boxes or in one free field. */
export function TypedAnswer({ target, digits, aids, onBackspace }: TypedAnswerProps): ReactElement {
  const { isShort } = useLayoutClass();
  const height = isShort ? 48 : 72;
  return (
    <View style={styles.row}>
      {aids.hasBoxes ? (
        <PlaceBoxRow
          digits={digits}
          boxCount={countDigits(target)}
          boxHeight={height}
          isColoured={aids.hasColours}
          spokenValue={target}
          style={styles.answer}
        />
      ) : (
        <View style={[styles.answer, styles.field, { height }]}>
          {digits !== '' && (
            <NumberDigits
              value={digits}
              maxFontSize={height * 0.66}
              isColoured={aids.hasColours}
              isSpelledOut
            />
          )}
        </View>
      )}
      {onBackspace && (
        <IconButton
          icon="backspace-outline"
          label="Letzte Ziffer löschen"
          isDisabled={digits === ''}
          style={{ height }}
          onPress={onBackspace}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  answer: { flex: 1 },
  field: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 2.5,
    borderColor: colours.text,
    backgroundColor: colours.card,
  },
});
