import type { Point, Size } from '../geometry';
import type { PlaceValue } from '../numbers/placeValue';
import { getPieceKind, getPieceSize } from './pieceGeometry';

/** Pieces in lines of `lineLength`, with a gap after every five pieces of a line. */
interface PiecePattern {
  lineLength: number;
  pieceStep: Point;
  groupGap: Point;
  lineStep: Point;
  /** Added after every second line, so that two lines of five read as a ten. */
  pairGapWidth?: number;
  isFan: boolean;
}

/** The pieces of one place value in one pattern, and the size that they take, in cube edges. */
export interface Arrangement extends Size {
  pattern: PiecePattern;
}

const GROUP_SIZE = 5;
const CARD_MARGIN_RATIO = 0.2;

const PIECE_GAP = 0.3;
const FAN_STEP = 1.2;

function createRows(lineLength: number, piece: Size, gap: number): PiecePattern {
  return {
    lineLength,
    pieceStep: { x: piece.width + gap, y: 0 },
    groupGap: { x: 2 * gap, y: 0 },
    lineStep: { x: 0, y: piece.height + 2 * gap },
    isFan: false,
  };
}

function createColumns(lineLength: number, piece: Size, gap: number): PiecePattern {
  return {
    lineLength,
    pieceStep: { x: 0, y: piece.height + gap },
    groupGap: { x: 0, y: 2 * gap },
    lineStep: { x: piece.width + 2 * gap, y: 0 },
    isFan: false,
  };
}

function createFan(lineLength: number, piece: Size, pieceStep: Point): PiecePattern {
  const fanWidth = piece.width + lineLength * pieceStep.x;
  return {
    lineLength,
    pieceStep,
    groupGap: pieceStep,
    lineStep: { x: fanWidth + piece.width / 10, y: 0 },
    isFan: true,
  };
}

/** Each piece is offset in both directions; along one edge only, plates merge into one grid. */
function listFans(piece: Size, step: number): PiecePattern[] {
  const pieceSteps = [
    { x: step, y: step * 1.6 },
    { x: step * 0.6, y: step * 1.6 },
    { x: step * 0.6, y: step },
    { x: step / 4, y: step * 3.5 },
    { x: step / 4, y: step * 2 },
    { x: step / 4, y: step },
    { x: step, y: step / 2 },
  ];
  return [10, GROUP_SIZE, 30].flatMap((lineLength) =>
    pieceSteps.map((pieceStep) => createFan(lineLength, piece, pieceStep)),
  );
}

/** Stacks of five, in which only the margin of a covered card shows and no cut-off digits. */
function listCardStacks(card: Size, gap: number): PiecePattern[] {
  const pieceStep = { x: 0, y: card.height * CARD_MARGIN_RATIO };
  const stackRow = createFan(GROUP_SIZE, card, pieceStep);
  const stackHeight = card.height + (GROUP_SIZE - 1) * pieceStep.y;
  return [
    { ...stackRow, lineStep: { x: 0, y: stackHeight + 2 * gap } },
    stackRow,
    ...[10, 30].map((lineLength) => createFan(lineLength, card, { x: 0, y: pieceStep.y / 2 })),
  ];
}

function listPatterns(
  placeValue: PlaceValue,
  count: number,
  isProportional: boolean,
): PiecePattern[] {
  const piece = getPieceSize(placeValue, { unitSize: 1, isProportional });
  const kind = getPieceKind(placeValue);
  if (kind === 'cube') {
    const tens = {
      ...createColumns(GROUP_SIZE, piece, PIECE_GAP),
      lineStep: { x: piece.width + 1.3 * PIECE_GAP, y: 0 },
      pairGapWidth: 1.7 * PIECE_GAP,
    };
    return [tens, ...[10, 15].map((lineLength) => createColumns(lineLength, piece, PIECE_GAP))];
  }
  if (kind === 'rod') {
    return [30, 15, 10, GROUP_SIZE].map((lineLength) => createRows(lineLength, piece, PIECE_GAP));
  }
  const columns = [GROUP_SIZE, 10, 15].map((lineLength) =>
    createColumns(lineLength, piece, PIECE_GAP),
  );
  if (kind === 'card') return [...columns, ...listCardStacks(piece, PIECE_GAP)];

  // Shorter rows would hide the structure of five.
  const rowLengths = count > GROUP_SIZE ? [GROUP_SIZE] : [GROUP_SIZE, 3, 2];
  const rows = rowLengths.map((lineLength) => createRows(lineLength, piece, 2 * PIECE_GAP));
  if (!isProportional) return [...columns, ...rows];
  return [...rows, ...columns, ...listFans(piece, FAN_STEP)];
}

/** The top left corner of the piece at `index`, relative to that of the arrangement. */
export function getPieceOffset(pattern: PiecePattern, index: number): Point {
  const { lineLength, pieceStep, groupGap, lineStep, pairGapWidth = 0 } = pattern;
  const lineIndex = Math.floor(index / lineLength);
  const indexInLine = index % lineLength;
  const groupIndex = Math.floor(indexInLine / GROUP_SIZE);
  const lineX = lineIndex * lineStep.x + Math.floor(lineIndex / 2) * pairGapWidth;
  return {
    x: lineX + indexInLine * pieceStep.x + groupIndex * groupGap.x,
    y: lineIndex * lineStep.y + indexInLine * pieceStep.y + groupIndex * groupGap.y,
  };
}

function createArrangements(
  placeValue: PlaceValue,
  count: number,
  isProportional: boolean,
): Arrangement[] {
  const piece = getPieceSize(placeValue, { unitSize: 1, isProportional });
  return listPatterns(placeValue, count, isProportional).map((pattern) => {
    if (count === 0) return { pattern, width: 0, height: 0 };
    const endOfFirstLine = getPieceOffset(pattern, Math.min(count, pattern.lineLength) - 1);
    const lastPiece = getPieceOffset(pattern, count - 1);
    return {
      pattern,
      width: Math.max(endOfFirstLine.x, lastPiece.x) + piece.width,
      height: Math.max(endOfFirstLine.y, lastPiece.y) + piece.height,
    };
  });
}

// One layout makes hundreds of calls, and there are only a few hundred keys.
const arrangementCache = new Map<string, readonly Arrangement[]>();

/** Every way to arrange `count` pieces, the most legible first. */
export function listArrangements(
  placeValue: PlaceValue,
  count: number,
  isProportional: boolean,
): readonly Arrangement[] {
  const key = `${placeValue}:${count}:${isProportional}`;
  const arrangements =
    arrangementCache.get(key) ?? createArrangements(placeValue, count, isProportional);
  arrangementCache.set(key, arrangements);
  return arrangements;
}
