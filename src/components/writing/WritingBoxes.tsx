import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCentre } from '../../domain/geometry';
import { listPlaceValues, PLACE_VALUE_NAMES } from '../../domain/numbers/placeValue';
import type { InkGroup } from '../../handwriting/inkReading';
import type { Handwriting } from '../../stores/handwritingStore';
import { PLACE_BOX_LABEL_HEIGHT, PlaceBox } from '../numbers/PlaceBox';
import type { PadLayout } from './padLayout';
import { PrintedDigit } from './PrintedDigit';
import { WritingFrame } from './WritingFrame';

interface WritingBoxesProps {
  handwriting: Handwriting;
  layout: PadLayout;
  highlightedGroup: InkGroup | undefined;
  isColoured: boolean;
  spokenValue: number | undefined;
  isDisabled: boolean;
}

export function WritingBoxes({
  handwriting: { groups, enterDigit },
  layout: { frames, printHeight },
  highlightedGroup,
  isColoured,
  spokenValue,
  isDisabled,
}: WritingBoxesProps): ReactElement {
  return (
    <>
      {listPlaceValues(frames.length).map((placeValue, boxIndex) => {
        const frame = frames[boxIndex];
        if (frame === undefined) return null;
        const group = groups.find(({ strokes }) => strokes[0]?.digitSlot === boxIndex);
        return (
          <Fragment key={placeValue}>
            <View style={[styles.box, { left: frame.x, top: frame.y - PLACE_BOX_LABEL_HEIGHT }]}>
              <PlaceBox
                placeValue={placeValue}
                width={frame.width}
                height={frame.height}
                isColoured={isColoured}
                isActive={group !== undefined && group === highlightedGroup}
                spokenValue={spokenValue}
              />
            </View>
            <WritingFrame
              name={`Schreibfeld ${PLACE_VALUE_NAMES[placeValue]}`}
              frame={frame}
              groups={group ? [group] : []}
              isDisabled={isDisabled}
              onEnterDigit={(digit) => enterDigit(digit, boxIndex, frame)}
            />
            {group && (
              <PrintedDigit
                group={group}
                centreX={getCentre(frame).x}
                top={frame.y + frame.height}
                height={printHeight}
              />
            )}
          </Fragment>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute' },
});
