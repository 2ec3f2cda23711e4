import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SchoolText } from '../../../components/ui/SchoolText';
import { Text } from '../../../components/ui/Text';
import { PRACTICE_SENTENCES } from '../../../domain/speech/sentences/practiceSentences';
import {
  createNumberSpeech,
  createSentenceSpeech,
  type SpeechSegment,
} from '../../../domain/speech/speechSegment';
import type { WrittenDigit } from '../../../handwriting/inkReading';
import { colours, radii, spacing } from '../../../theme/theme';

function listMirroredDigits(writtenDigits: readonly WrittenDigit[]): number[] {
  return [
    ...new Set(writtenDigits.filter(({ isMirrored }) => isMirrored).map(({ digit }) => digit)),
  ];
}

export function createMirroredDigitSpeech(writtenDigits: readonly WrittenDigit[]): SpeechSegment[] {
  return listMirroredDigits(writtenDigits).flatMap((digit) => [
    ...createSentenceSpeech(PRACTICE_SENTENCES.mirroredDigit),
    ...createNumberSpeech(digit, 'whole'),
  ]);
}

/** The correct form of each digit that the child wrote mirrored. */
export function MirroredDigits({
  writtenDigits,
}: {
  writtenDigits: readonly WrittenDigit[];
}): ReactElement | null {
  const digits = listMirroredDigits(writtenDigits);
  if (digits.length === 0) return null;
  return (
    <View style={styles.row}>
      <Text variant="caption">{PRACTICE_SENTENCES.mirroredDigit}</Text>
      {digits.map((digit) => (
        <SchoolText key={digit} fontSize={26} style={styles.digit}>
          {digit}
        </SchoolText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  digit: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colours.reward,
  },
});
