import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Card } from '../../../components/ui/Card';
import { SCHOOL_FONT_METRICS, SchoolText } from '../../../components/ui/SchoolText';
import {
  createNumberLineScale,
  getLineFraction,
  listTickValues,
  positionMarkerLabels,
} from '../../../domain/explore/numberLine';
import { clampValue } from '../../../domain/math';
import { formatDigits } from '../../../domain/numbers/digitString';
import { findReversedDigits } from '../../../domain/numbers/reversal';
import { useElementSize } from '../../../hooks/useElementSize';
import { selectValue } from '../../../stores/exploreStore';
import { colours, spacing } from '../../../theme/theme';
import { useExploreStore } from '../exploreContext';

const HEIGHT = 68;
const LINE_Y = 41;
const LINE_INSET = 12;
const LABEL_HEIGHT = 26;
const LABEL_FONT_SIZE = 17;
const LABEL_MARGIN = 2;
const TICK_LENGTHS = { major: 12, minor: 6 };
const SCALE_LABEL_ALIGNMENTS = ['left', 'center', 'right'] as const;

/** Marks the number, filled, and its Umkehrzahl, outlined. */
export function NumberLine(): ReactElement {
  const { width, onLayout } = useElementSize();
  const value = useExploreStore(selectValue);
  const range = useExploreStore((state) => state.range);
  const reversedDigits = findReversedDigits(value);
  const values = reversedDigits === null ? [value] : [value, Number(reversedDigits)];
  const scale = createNumberLineScale(values, range);
  const getX = (position: number): number =>
    LINE_INSET + getLineFraction(scale, position) * (width - 2 * LINE_INSET);

  const labelLength = Math.max(2, formatDigits(Math.max(...values)).length);
  const labelWidth = labelLength * LABEL_FONT_SIZE * SCHOOL_FONT_METRICS.digitWidth + spacing.lg;
  const labelLefts = positionMarkerLabels(values.map(getX), labelWidth, width);
  const markers = values.map((markedValue, index) => ({
    markedValue,
    x: getX(markedValue),
    left: labelLefts[index] ?? 0,
    fill: index === 0 ? colours.primary : colours.card,
    textColour: index === 0 ? colours.textOnPrimary : colours.text,
  }));
  const tickPath = listTickValues(scale).map((tickValue) => {
    const length = TICK_LENGTHS[tickValue % scale.majorStep === 0 ? 'major' : 'minor'];
    return `M${getX(tickValue)} ${LINE_Y - length / 2}v${length}`;
  });
  const leaderPath = markers.map(({ x, left }) => {
    const labelX = clampValue(x, left + LINE_INSET, left + labelWidth - LINE_INSET);
    return `M${labelX} ${LABEL_HEIGHT - 1}L${x} ${LINE_Y}`;
  });

  return (
    <Card style={styles.card}>
      <View
        accessible
        accessibilityLanguage="de-DE"
        role="img"
        aria-label={`Zahlenstrahl von ${scale.start} bis ${scale.end} mit ${values.join(' und ')}`}
        style={styles.line}
        onLayout={onLayout}
      >
        {width > 0 && (
          <>
            <Svg width={width} height={HEIGHT} stroke={colours.primary} strokeLinecap="round">
              <Path d={`M${LINE_INSET} ${LINE_Y}H${width - LINE_INSET}`} strokeWidth={2} />
              <Path d={tickPath.join('')} strokeWidth={1.4} />
              <Path d={leaderPath.join('')} strokeWidth={2.5} />
              {markers.map(({ x, fill }, index) => (
                <Circle key={index} cx={x} cy={LINE_Y} r={5} fill={fill} strokeWidth={2} />
              ))}
            </Svg>
            {markers.map(({ markedValue, left, fill, textColour }, index) => (
              <View
                key={index}
                style={[
                  styles.label,
                  { left, width: labelWidth - 2 * LABEL_MARGIN, backgroundColor: fill },
                ]}
              >
                <SchoolText fontSize={LABEL_FONT_SIZE} colour={textColour}>
                  {formatDigits(markedValue)}
                </SchoolText>
              </View>
            ))}
            <View style={styles.scaleLabels}>
              {[scale.start, (scale.start + scale.end) / 2, scale.end].map((tickValue, index) => (
                <SchoolText
                  key={tickValue}
                  fontSize={14}
                  colour={colours.textSecondary}
                  style={[styles.scaleLabel, { textAlign: SCALE_LABEL_ALIGNMENTS[index] }]}
                >
                  {formatDigits(tickValue)}
                </SchoolText>
              ))}
            </View>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: 2 },
  line: { height: HEIGHT },
  label: {
    position: 'absolute',
    top: 0,
    height: LABEL_HEIGHT,
    marginLeft: LABEL_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 10,
    borderColor: colours.primary,
  },
  scaleLabels: { position: 'absolute', left: 6, right: 6, bottom: 0, flexDirection: 'row' },
  scaleLabel: { flex: 1 },
});
