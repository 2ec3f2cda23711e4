import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayoutClass } from '../../../hooks/useLayoutClass';
import { colours, radii, spacing } from '../../../theme/theme';
import { WordPiece } from './WordPiece';

interface WordBuilderProps {
  tray: readonly string[];
  /** Indexes into `tray`, in the order of the word. */
  placedIndexes: readonly number[];
  isSolved: boolean;
  onPlace: (trayIndex: number) => void;
  onTakeBack: (trayIndex: number) => void;
}

/** Above this many letters, the pieces are smaller and the tray closes its gaps. */
const MAX_SPACIOUS_LETTER_COUNT = 48;

/** The line that the child builds the word on, above the tray of pieces. */
export function WordBuilder({
  tray,
  placedIndexes,
  isSolved,
  onPlace,
  onTakeBack,
}: WordBuilderProps): ReactElement | null {
  const { isShort, isTablet, gap } = useLayoutClass();
  const isCrowded = !isTablet && tray.join('').length > MAX_SPACIOUS_LETTER_COUNT;
  const phoneFontSize = (isShort ? 20 : 24) - (isCrowded ? 5 : 0);
  const fontSize = isTablet && !isShort ? 28 : phoneFontSize;
  // The feedback shows the word too, and a long one fits only once.
  if (isSolved && isCrowded) return null;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      focusable
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { gap }]}
    >
      <View
        role="group"
        aria-label="Dein Wort"
        style={[styles.pieces, styles.line, { minHeight: fontSize * 2 + 32 }]}
      >
        {placedIndexes.map((trayIndex) => (
          <WordPiece
            key={trayIndex}
            text={tray[trayIndex] ?? ''}
            label={`${tray[trayIndex]} zurücklegen`}
            fontSize={fontSize}
            onPress={() => onTakeBack(trayIndex)}
          />
        ))}
        {!isSolved && <View style={[styles.caret, { height: fontSize * 1.5 }]} />}
      </View>
      {!isSolved && (
        <View
          role="group"
          aria-label="Wortteile"
          style={[
            styles.pieces,
            styles.tray,
            isCrowded ? styles.crowdedTray : { gap, paddingVertical: gap * 2 },
          ]}
        >
          {tray.map((text, trayIndex) => {
            const isTaken = placedIndexes.includes(trayIndex);
            if (isTaken && isCrowded) return null;
            return (
              <WordPiece
                key={trayIndex}
                text={text}
                label={text}
                fontSize={fontSize}
                isTaken={isTaken}
                onPress={() => onPlace(trayIndex)}
              />
            );
          })}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 1 },
  content: { paddingBottom: spacing.xs },
  pieces: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center' },
  line: {
    columnGap: 3,
    rowGap: 6,
    padding: 6,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colours.outline,
  },
  caret: { width: 3, marginLeft: 2, borderRadius: radii.pill, backgroundColor: colours.reward },
  crowdedTray: { columnGap: 4, rowGap: 6 },
  tray: { justifyContent: 'center' },
});
