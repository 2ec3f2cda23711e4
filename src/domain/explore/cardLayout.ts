import type { Point, Size } from '../geometry';
import type { PlaceValue } from '../numbers/placeValue';

/** The centres of cards that all have `cardHeight`. */
interface CardLayout {
  cardHeight: number;
  centres: Point[];
}

interface CardLayoutOptions {
  /** In written order. */
  placeValues: readonly PlaceValue[];
  size: Size;
  /** The width of one digit relative to the card's height. */
  cellAspectRatio: number;
}

/** The room for a plus sign, and the gap between lines, relative to the card's height. */
export const PLUS_WIDTH_RATIO = 0.55;
const LINE_GAP_RATIO = 0.12;
/** The two longest cards are about as wide as all the others. */
const UPPER_LINE_LENGTH = 2;
const MAX_CARD_HEIGHT = 104;

/** Right-aligned, so that each card covers the zeros of the one below. */
export function layOutStackedCards(options: CardLayoutOptions): CardLayout {
  const { placeValues, size, cellAspectRatio } = options;
  const digitCount = Math.max(...placeValues) + 1;
  const cardHeight = Math.min(
    MAX_CARD_HEIGHT,
    size.height,
    size.width / (digitCount * cellAspectRatio),
  );
  const cellWidth = cardHeight * cellAspectRatio;
  const right = (size.width + digitCount * cellWidth) / 2;
  const centres = placeValues.map((placeValue) => ({
    x: right - ((placeValue + 1) * cellWidth) / 2,
    y: size.height / 2,
  }));
  return { cardHeight, centres };
}

/** Lines of cards, right-aligned. Every card but the first has a plus sign on its left. */
function layOutLines(options: CardLayoutOptions, lines: readonly PlaceValue[][]): CardLayout {
  const { placeValues, size, cellAspectRatio } = options;
  const measureCard = (placeValue: PlaceValue): number => (placeValue + 1) * cellAspectRatio;
  const measureLine = (line: readonly PlaceValue[]): number =>
    line.reduce<number>(
      (sum, placeValue) =>
        sum + measureCard(placeValue) + (placeValue === placeValues[0] ? 0 : PLUS_WIDTH_RATIO),
      0,
    );
  const widthRatio = Math.max(...lines.map(measureLine));
  const heightRatio = lines.length * (1 + LINE_GAP_RATIO) - LINE_GAP_RATIO;
  const cardHeight = Math.min(MAX_CARD_HEIGHT, size.width / widthRatio, size.height / heightRatio);

  const right = (size.width + widthRatio * cardHeight) / 2;
  const top = (size.height - heightRatio * cardHeight) / 2;
  const centres = lines.flatMap((line, lineIndex) =>
    line.map((placeValue, index) => ({
      x: right - (measureLine(line.slice(index + 1)) + measureCard(placeValue) / 2) * cardHeight,
      y: top + (lineIndex * (1 + LINE_GAP_RATIO) + 0.5) * cardHeight,
    })),
  );
  return { cardHeight, centres };
}

/** "40 + 7": in one line, two lines or one line per card, whichever gives the largest cards. */
export function layOutSeparateCards(options: CardLayoutOptions): CardLayout {
  const { placeValues } = options;
  const singleLine = [[...placeValues]];
  const linePerCard = placeValues.map((placeValue) => [placeValue]);
  const twoLines = [placeValues.slice(0, UPPER_LINE_LENGTH), placeValues.slice(UPPER_LINE_LENGTH)];
  return [singleLine, linePerCard, ...(placeValues.length > 3 ? [twoLines] : [])]
    .map((lines) => layOutLines(options, lines))
    .reduce((best, layout) => (layout.cardHeight > best.cardHeight ? layout : best));
}
