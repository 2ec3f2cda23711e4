import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { createCentredRect, type Point, type Rect, type Size } from '../../domain/geometry';
import { FADE_MS, MOVE_MS } from './boardTiming';

/** The state of one drag. It lives on the UI thread, so a move renders nothing. */
export interface DragMotion {
  /** The id of the piece that the ghost stands for, or `NO_PIECE_ID`. */
  liftedId: SharedValue<number>;
  source: SharedValue<Rect>;
  finger: SharedValue<Point>;
  /** 0: the ghost lies on `source`. 1: it is at the finger. */
  liftProgress: SharedValue<number>;
  opacity: SharedValue<number>;
}

export const NO_PIECE_ID = -1;
/** A shorter movement is a tap or a long-press; children's fingers are not still. */
export const DRAG_THRESHOLD = 12;

const MIN_GHOST_EDGE = 30;
/** A small piece floats above the finger, which would hide it. */
const FINGER_RADIUS = 28;
const LIFT_MS = 110;

export function useDragMotion(): DragMotion {
  return {
    liftedId: useSharedValue(NO_PIECE_ID),
    source: useSharedValue({ x: 0, y: 0, width: 0, height: 0 }),
    finger: useSharedValue({ x: 0, y: 0 }),
    liftProgress: useSharedValue(0),
    opacity: useSharedValue(0),
  };
}

export function getGhostSize({ width, height }: Size): Size {
  const scale = Math.max(1.06, MIN_GHOST_EDGE / Math.max(width, height));
  return { width: width * scale, height: height * scale };
}

export function getGhostRect(finger: Point, size: Size): Rect {
  'worklet';
  const lift = size.height < 2 * FINGER_RADIUS ? FINGER_RADIUS : 0;
  return createCentredRect({ x: finger.x, y: finger.y - lift }, size);
}

/** Converts a gesture's position inside the view at `viewRect` to board coordinates. */
export function getBoardPoint(viewRect: Rect, event: Point): Point {
  'worklet';
  return { x: viewRect.x + event.x, y: viewRect.y + event.y };
}

export function liftGhost(motion: DragMotion, id: number, source: Rect, finger: Point): void {
  'worklet';
  motion.opacity.set(1);
  motion.liftProgress.set(0);
  motion.liftedId.set(id);
  motion.source.set(source);
  motion.finger.set(finger);
  motion.liftProgress.set(withTiming(1, { duration: LIFT_MS }));
}

export function returnGhost({ liftProgress, liftedId, opacity }: DragMotion): void {
  'worklet';
  liftProgress.set(
    withTiming(0, { duration: MOVE_MS }, (isFinished) => {
      if (!isFinished) return;
      opacity.set(0);
      liftedId.set(NO_PIECE_ID);
    }),
  );
}

export function fadeGhost({ liftedId, opacity }: DragMotion): void {
  'worklet';
  opacity.set(
    withTiming(0, { duration: FADE_MS }, (isFinished) => {
      if (isFinished) liftedId.set(NO_PIECE_ID);
    }),
  );
}
