import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { NumberWord } from '../../../components/numbers/NumberWord';
import { PLACE_BOX_LABEL_HEIGHT, PlaceBox } from '../../../components/numbers/PlaceBox';
import { layOutBoxRow } from '../../../components/numbers/boxRowLayout';
import { listPlaceValues, type PlaceValue } from '../../../domain/numbers/placeValue';
import type { DigitPair } from '../../../domain/numbers/reversal';
import type { WrittenDigit } from '../../../handwriting/inkReading';
import { useElementSize } from '../../../hooks/useElementSize';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import { MovingDigit } from './MovingDigit';
import { SwapArrows } from './SwapArrows';
import { WordConnectors } from './WordConnectors';

interface SwapDiagramProps {
  target: number;
  answer: string;
  writtenDigits: readonly WrittenDigit[];
  swappedPairs: readonly DigitPair[];
  /** A new value plays the swap again. */
  replayCount: number;
}

const BOX_ASPECT_RATIO = 0.75;

function findCorrectPlaceValue(
  placeValue: PlaceValue,
  swappedPairs: readonly DigitPair[],
): PlaceValue {
  const pair = swappedPairs.find(({ tens, units }) => placeValue === tens || placeValue === units);
  if (!pair) return placeValue;
  return placeValue === pair.tens ? pair.units : pair.tens;
}

/** The child's digits swap boxes, and lines link each box to its piece of the word. */
export function SwapDiagram({
  target,
  answer,
  writtenDigits,
  swappedPairs,
  replayCount,
}: SwapDiagramProps): ReactElement {
  const { isShort, isTablet } = useLayoutClass();
  const { width, onLayout } = useElementSize();
  const [segmentLayouts, setSegmentLayouts] = useState<Record<number, LayoutRectangle>>({});
  const boxArea = useElementSize();
  // The boxes shrink where the word and the cards leave too little height.
  const fullBoxHeight =
    layOutBoxRow(answer.length, width, isTablet ? 160 : 120).boxWidth / BOX_ASPECT_RATIO;
  const boxHeight = boxArea.height === 0 ? fullBoxHeight : boxArea.height - PLACE_BOX_LABEL_HEIGHT;
  const row = layOutBoxRow(answer.length, width, boxHeight * BOX_ASPECT_RATIO);
  const boxSize = { width: row.boxWidth, height: boxHeight };
  const curveHeight = isShort ? 34 : 56;
  const getBoxCentre = (placeValue: PlaceValue): number =>
    row.getBoxLeft(placeValue) + row.boxWidth / 2;
  const placeValues = listPlaceValues(answer.length);

  return (
    <View style={styles.diagram} onLayout={onLayout}>
      <SwapArrows
        pairs={swappedPairs}
        width={width}
        height={curveHeight}
        getBoxCentre={getBoxCentre}
      />
      <View
        accessible
        role="group"
        aria-label={`Aus ${answer} wird ${target}`}
        style={[styles.boxArea, { height: PLACE_BOX_LABEL_HEIGHT + fullBoxHeight }]}
        onLayout={boxArea.onLayout}
      >
        {placeValues.map((placeValue) => (
          <View key={placeValue} style={[styles.box, { left: row.getBoxLeft(placeValue) }]}>
            <PlaceBox placeValue={placeValue} spokenValue={target} {...boxSize} />
          </View>
        ))}
        {placeValues.map((placeValue, index) => (
          <MovingDigit
            key={`${replayCount}:${placeValue}`}
            digit={answer.charAt(index)}
            strokes={writtenDigits[index]?.strokes}
            startLeft={row.getBoxLeft(placeValue)}
            endLeft={row.getBoxLeft(findCorrectPlaceValue(placeValue, swappedPairs))}
            {...boxSize}
          />
        ))}
      </View>
      <WordConnectors
        value={target}
        segmentLayouts={segmentLayouts}
        width={width}
        height={curveHeight}
        getBoxCentre={getBoxCentre}
      />
      <NumberWord
        value={target}
        maxFontSize={isTablet ? 48 : 36}
        minFontSize={isShort ? 15 : 18}
        onSegmentLayout={(index, layout) =>
          setSegmentLayouts((layouts) => ({ ...layouts, [index]: layout }))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { alignSelf: 'stretch', flexShrink: 1 },
  boxArea: { flexShrink: 1, minHeight: PLACE_BOX_LABEL_HEIGHT + 40 },
  box: { position: 'absolute' },
});
