import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  containsPoint,
  measureDistance,
  type Point,
  type Rect,
  type Size,
} from '../../domain/geometry';
import type { PositionedPiece } from '../../domain/material/boardScene';
import { playTapHaptic } from '../ui/haptics';
import {
  DRAG_THRESHOLD,
  fadeGhost,
  getBoardPoint,
  getGhostRect,
  liftGhost,
  NO_PIECE_ID,
  returnGhost,
  type DragMotion,
} from './dragMotion';

interface DragOptions {
  /** Names the gestures for tests. */
  name: string;
  /** The view that receives the touches. */
  rect: Rect;
  dropRect: Rect;
  motion: DragMotion;
  isEnabled: boolean;
}

interface SupplyGestureOptions extends DragOptions {
  sourceRect: Rect;
  ghostSize: Size;
  isWithinRange: boolean;
  onDrop: (ghostRect: Rect) => void;
}

interface ColumnGestureOptions extends DragOptions {
  pieces: readonly PositionedPiece[];
  canSplit: boolean;
  /** The piece under a resting finger. */
  heldId: SharedValue<number>;
  onRemove: (pieceId: number) => void;
  onSplit: (piece: PositionedPiece) => void;
}

const LONG_PRESS_MS = 450;
const SUPPLY_PIECE_ID = 0;

function createPan({ name, rect, motion, isEnabled }: DragOptions): PanGesture {
  return Gesture.Pan()
    .withTestId(`drag-${name}`)
    .enabled(isEnabled)
    .minDistance(DRAG_THRESHOLD)
    .onUpdate((event) => {
      'worklet';
      motion.finger.set(getBoardPoint(rect, event));
    });
}

/** Of overlapping pieces, the one that is drawn last. */
function findNearestPiece(
  pieces: readonly PositionedPiece[],
  point: Point,
): PositionedPiece | null {
  'worklet';
  let nearestPiece = null;
  let minDistance = Infinity;
  for (const piece of pieces) {
    const distance = measureDistance(piece.rect, point);
    if (distance > minDistance) continue;
    nearestPiece = piece;
    minDistance = distance;
  }
  return nearestPiece;
}

function findPiece(pieces: readonly PositionedPiece[], id: number): PositionedPiece | undefined {
  'worklet';
  return pieces.find((piece) => piece.id === id);
}

/** Drags a new piece onto the board. Anywhere else, or beyond the range, it returns. */
export function createSupplyGesture(options: SupplyGestureOptions): PanGesture {
  const { rect, dropRect, motion, sourceRect, ghostSize, isWithinRange, onDrop } = options;
  return createPan(options)
    .onStart((event) => {
      'worklet';
      liftGhost(motion, SUPPLY_PIECE_ID, sourceRect, getBoardPoint(rect, event));
    })
    .onEnd((event, isReleased) => {
      'worklet';
      const finger = getBoardPoint(rect, event);
      const isDropped = isReleased && containsPoint(dropRect, finger);
      if (isDropped) scheduleOnRN(onDrop, getGhostRect(finger, ghostSize));
      if (isDropped && isWithinRange) fadeGhost(motion);
      else returnGhost(motion);
    });
}

/**
 * Drags a piece off the board or splits it. The whole column is the target, since pieces can be
 * tiny. The counts change only on release, so an interrupted drag loses nothing.
 */
export function createColumnGesture(options: ColumnGestureOptions): ComposedGesture {
  const { name, rect, dropRect, motion, isEnabled, pieces, canSplit, heldId, onRemove, onSplit } =
    options;
  const drag = createPan(options)
    .onBegin((event) => {
      'worklet';
      heldId.set(findNearestPiece(pieces, getBoardPoint(rect, event))?.id ?? NO_PIECE_ID);
    })
    .onStart((event) => {
      'worklet';
      const piece = findPiece(pieces, heldId.get());
      if (!piece) return;
      liftGhost(motion, piece.id, piece.rect, getBoardPoint(rect, event));
      scheduleOnRN(playTapHaptic);
    })
    .onEnd((event, isReleased) => {
      'worklet';
      const pieceId = motion.liftedId.get();
      if (pieceId === NO_PIECE_ID) return;
      if (isReleased && !containsPoint(dropRect, getBoardPoint(rect, event))) {
        fadeGhost(motion);
        scheduleOnRN(onRemove, pieceId);
      } else {
        returnGhost(motion);
      }
    })
    .onFinalize(() => {
      'worklet';
      heldId.set(NO_PIECE_ID);
    });
  const longPress = Gesture.LongPress()
    .withTestId(`long-press-${name}`)
    .enabled(isEnabled && canSplit)
    .minDuration(LONG_PRESS_MS)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((event) => {
      'worklet';
      const piece = findNearestPiece(pieces, getBoardPoint(rect, event));
      if (piece) scheduleOnRN(onSplit, piece);
    });
  return Gesture.Race(drag, longPress);
}
