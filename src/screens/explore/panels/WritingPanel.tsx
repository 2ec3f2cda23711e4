import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DigitChoiceSheet } from '../../../components/writing/DigitChoiceSheet';
import { WritingPad } from '../../../components/writing/WritingPad';
import { countWritingBoxes, getWrittenValue } from '../../../domain/explore/writtenNumber';
import { INPUT_SENTENCES } from '../../../domain/speech/sentences/inputSentences';
import { useHandwriting } from '../../../hooks/useHandwriting';
import { selectValue } from '../../../stores/exploreStore';
import { useExploreStore } from '../exploreContext';

/** Half a digit is often unreadable, so the owl waits this long for the next stroke. */
const WRITING_TIMEOUT_MS = 1800;

/** The recognised number becomes the number. A change from another panel wipes the ink. */
export function WritingPanel(): ReactElement {
  const value = useExploreStore(selectValue);
  const range = useExploreStore((state) => state.range);
  const inkRevision = useExploreStore((state) => state.inkRevision);
  const setWrittenValue = useExploreStore((state) => state.setWrittenValue);
  const showLimit = useExploreStore((state) => state.showLimit);
  const showNotice = useExploreStore((state) => state.showNotice);
  const isFocused = useIsFocused();
  const [isAskingForDigit, setIsAskingForDigit] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // The boxes follow other panels only; they must not change under the child's own ink.
  const [boxes, setBoxes] = useState({ inkRevision, count: countWritingBoxes(value, range) });
  if (boxes.inkRevision !== inkRevision) {
    setBoxes({ inkRevision, count: countWritingBoxes(value, range) });
  }
  const handwriting = useHandwriting(boxes.count);
  const { reading, boxCount, clearStrokes, eraseDigit } = handwriting;
  useEffect(() => clearStrokes(), [inkRevision, clearStrokes]);

  const writtenValue = reading.status === 'read' ? getWrittenValue(reading.digits, boxCount) : null;
  const isAccepted = writtenValue !== null && writtenValue <= range;
  const acceptInk = useEffectEvent(() => {
    if (isAccepted) setWrittenValue(writtenValue);
  });
  const questionInk = useEffectEvent(() => {
    // The tab stays mounted, and its question must not appear over another screen.
    if (!isFocused) return;
    if (reading.status === 'unsure') {
      setIsAskingForDigit(true);
    } else if (reading.status === 'unreadable') {
      eraseDigit(reading.strokes);
      showNotice(INPUT_SENTENCES.writeAgain);
    } else if (reading.status === 'read' && !isAccepted) {
      clearStrokes();
      showLimit();
    }
  });
  useEffect(() => {
    acceptInk();
    timer.current = setTimeout(() => questionInk(), WRITING_TIMEOUT_MS);
    return () => clearTimeout(timer.current);
  }, [reading]);

  function clearNumber(): void {
    clearStrokes();
    setWrittenValue(0);
  }

  return (
    <View style={styles.panel} onTouchStart={() => clearTimeout(timer.current)}>
      <WritingPad
        handwriting={{ ...handwriting, clearStrokes: clearNumber }}
        isColoured
        spokenValue={value}
        isDisabled={isAskingForDigit}
      />
      {isAskingForDigit && (
        <DigitChoiceSheet handwriting={handwriting} onClose={() => setIsAskingForDigit(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
});
