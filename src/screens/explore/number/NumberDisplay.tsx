import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberDigits } from '../../../components/numbers/NumberDigits';
import { NumberWord } from '../../../components/numbers/NumberWord';
import { SCHOOL_FONT_METRICS } from '../../../components/ui/SchoolText';
import { fitNumberFontSizes } from '../../../domain/explore/numberFontSizes';
import { createPieceSpeech } from '../../../domain/speech/speechSegment';
import { useElementSize } from '../../../hooks/useElementSize';
import { useSpeech } from '../../../hooks/useSpeech';
import { selectValue } from '../../../stores/exploreStore';
import { useExploreStore } from '../exploreContext';

/** The digits and the word, as large as the parent allows. A tap on a word piece speaks it. */
export function NumberDisplay(): ReactElement {
  const { speak } = useSpeech();
  const value = useExploreStore(selectValue);
  const { width, height, onLayout } = useElementSize();
  const { digitSize, wordSize } = fitNumberFontSizes(value, { width, height }, SCHOOL_FONT_METRICS);
  return (
    <View aria-live="polite" testID="explore-number" style={styles.display} onLayout={onLayout}>
      <View style={styles.content}>
        <NumberDigits value={value} maxFontSize={digitSize} />
        <NumberWord
          value={value}
          minFontSize={wordSize}
          maxFontSize={wordSize}
          onSegmentPress={(segmentIndex) => void speak(createPieceSpeech(value, segmentIndex))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, alignSelf: 'stretch' },
  // Absolute, so that the text never feeds back into the measured size.
  content: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
});
