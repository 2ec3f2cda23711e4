import { act, fireEvent, screen } from '@testing-library/react-native';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { StyleSheet } from 'react-native';
import type { GestureTouchEvent } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point, Rect, Size } from '../src/domain/geometry';
import type { Polyline } from '../src/handwriting/polyline';
import { createPadPaths } from './digitShapes';

type TouchCallback = 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp' | 'onTouchesCancelled';
type TouchCallbacks = Record<TouchCallback, (event: Partial<GestureTouchEvent>) => void>;

const PHONE_PAD_SIZE = { width: 334, height: 440 };

export function layOutPad(size: Size = PHONE_PAD_SIZE): void {
  fireEvent(screen.getByTestId('writing-pad'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, ...size } },
  });
}

/** The boxes from left to right, or the one line. */
export function getPadFrames(): Rect[] {
  if (screen.queryByTestId('writing-surface') === null) layOutPad();
  return screen.getAllByTestId('writing-frame').map(({ props }) => {
    const { left, top, width, height } = StyleSheet.flatten(props.style);
    return { x: left, y: top, width, height };
  });
}

/** `fireGestureHandler` sends no raw touches, so this calls the gesture's callback itself. */
export function sendTouch(callback: TouchCallback, { x, y }: Point, id = 0): void {
  const gesture = getByGestureTestId('writing-gesture') as unknown as {
    config: { enabled?: boolean };
    handlers: TouchCallbacks;
  };
  if (gesture.config.enabled === false) return;
  gesture.handlers[callback]({ changedTouches: [{ id, x, y, absoluteX: x, absoluteY: y }] });
}

/** Runs `sendTouches` and lets the strokes that it ends reach React, with real or fake timers. */
export async function actOnPad(sendTouches: () => void): Promise<void> {
  await act(async () => {
    // The gesture takes the callbacks of the last render in a real immediate.
    await waitForImmediate();
    sendTouches();
    // scheduleOnRN queues a microtask, which fake timers hold back.
    if ('clock' in setTimeout) jest.runAllTicks();
  });
}

/** Draws each polyline as one stroke, in the coordinates of `getPadFrames`. */
export async function drawPaths(polylines: readonly Polyline[]): Promise<void> {
  for (const polyline of polylines) {
    await actOnPad(() => {
      polyline.forEach((point, index) => {
        sendTouch(index === 0 ? 'onTouchesDown' : 'onTouchesMove', point);
        if (index === polyline.length - 1) sendTouch('onTouchesUp', point);
      });
    });
  }
}

/**
 * Writes `digits` on the rendered pad; a space leaves a box empty. `order` lists the digits' indices
 * in writing order: `writeDigits('47', [1, 0])` writes the 7 first.
 */
export async function writeDigits(digits: string, order?: readonly number[]): Promise<void> {
  const digitPaths = createPadPaths(digits, getPadFrames());
  await drawPaths(order?.flatMap((index) => digitPaths[index] ?? []) ?? digitPaths.flat());
}
