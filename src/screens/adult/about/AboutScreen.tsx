import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Owl } from '../../../components/ui/Owl';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/theme';
import { AdultScreenFrame } from '../AdultScreenFrame';
import { Caption } from '../Caption';
import { CardColumns } from '../CardColumns';
import { Paragraph } from '../Paragraph';
import { SectionCard } from '../SectionCard';
import {
  CREDITS_SECTION,
  DATA_SECTION,
  EXERCISES_SECTION,
  HELP_SECTION,
  RESEARCH_SECTION,
  type AboutSection,
} from './aboutSections';

function renderSection({ title, entries }: AboutSection): ReactElement {
  return (
    <SectionCard key={title} title={title}>
      {entries.map(({ heading, text, source }) => (
        <View key={heading} style={styles.entry}>
          <Paragraph variant="label">{heading}</Paragraph>
          <Paragraph>{text}</Paragraph>
          {source && <Caption>{source}</Caption>}
        </View>
      ))}
    </SectionCard>
  );
}

export function AboutScreen(): ReactElement {
  return (
    <AdultScreenFrame title="Über Zahlenkauz" isWide>
      <Card tone="reward" style={styles.introduction}>
        <Owl pose="happy" size={88} />
        <Text variant="heading" isCentred>
          Wir sagen „sieben-und-vierzig“, schreiben aber erst die 4.
        </Text>
        <Text isCentred>
          Zahlenkauz übt mit Kindern von 6 bis 10 Jahren, zwischen Zahl, Zahlwort und Material zu
          übersetzen.
        </Text>
      </Card>
      <CardColumns
        left={[EXERCISES_SECTION, HELP_SECTION, DATA_SECTION].map(renderSection)}
        right={[RESEARCH_SECTION, CREDITS_SECTION].map(renderSection)}
      />
    </AdultScreenFrame>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', padding: spacing.lg },
  entry: { gap: 2 },
});
