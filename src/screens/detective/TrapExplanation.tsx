import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/ui/Text';
import { TRAP_TEXTS } from '../../domain/detective/detectiveSpeech';
import { listTeenTyNumbers } from '../../domain/detective/pairComparison';
import { findTrapType, type NumberPair } from '../../domain/detective/trap';
import { formatNumberWord } from '../../domain/numbers/numberWord';
import { fonts } from '../../theme/theme';

const ENDING_PATTERN = /(zehn|[zß]ig)$/;

/** Names the trap in `pair` and says what gives it away. */
export function TrapExplanation({ pair }: { pair: NumberPair }): ReactElement {
  const trapType = findTrapType(pair);
  if (trapType === null) return <Text>Zahl und Wort gehören zusammen.</Text>;

  const { name, hint } = TRAP_TEXTS[trapType];
  if (trapType !== 'teen_ty') {
    return (
      <Text>
        <Text style={styles.bold}>{name}:</Text> {hint}
      </Text>
    );
  }
  return (
    <Text>
      <Text style={styles.bold}>{name}?</Text>
      {listTeenTyNumbers(pair).map((value, index) => {
        const [stem, ending] = formatNumberWord(value).split(ENDING_PATTERN);
        return (
          <Text key={value}>
            {index === 0 ? '\n' : ', '}
            {stem}
            <Text style={styles.bold}>{ending}</Text>
            {`\u00A0ist\u00A0${value}`}
          </Text>
        );
      })}
      .
    </Text>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.bold },
});
