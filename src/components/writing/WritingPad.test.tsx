import { act, fireEvent, screen } from '@testing-library/react-native';

import { createScriptedRecognizer } from '../../../dev/createScriptedRecognizer';
import { createPadPaths } from '../../../test/digitShapes';
import { renderPad } from '../../../test/renderPad';
import {
  actOnPad,
  drawPaths,
  getPadFrames,
  layOutPad,
  sendTouch,
  writeDigits,
} from '../../../test/writeDigits';
import { getCentre, getGap, type Point } from '../../domain/geometry';
import { createSeededRandom } from '../../domain/random';
import { getBounds } from '../../handwriting/polyline';
import { DOUBLE_TAP_TIMEOUT_MS } from '../ui/DoubleTapGuard';
import { MAX_STROKE_POINT_COUNT } from './contacts';

const PALM_ID = 1;

function expectReading(expected: string): void {
  expect(screen.getByTestId('reading')).toHaveTextContent(expected);
}

function listInkPoints(): Point[][] {
  return screen.queryAllByTestId('ink-stroke', { includeHiddenElements: true }).map(({ props }) =>
    [...String(props.d).matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({
      x: Number(x),
      y: Number(y),
    })),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
});

it.each([2, null])(
  'prints the recognised digits under the ink, with boxCount %s',
  async (count) => {
    renderPad(count);
    await writeDigits('74');
    const printed = screen.getAllByTestId('printed-digit', { includeHiddenElements: true });
    expect(printed.map(({ props }) => props.children)).toEqual([7, 4]);
  },
);

it('starts the ink at the first touch point', async () => {
  renderPad(2);
  await drawPaths([[100, 101, 140, 200].map((y) => ({ x: 80, y }))]);
  expect(listInkPoints()[0]?.[0]).toEqual({ x: 80, y: 100 });
});

it('renders nothing while a finger moves, and once when it lifts', async () => {
  const { onRender } = renderPad(2);
  await actOnPad(() => jest.advanceTimersByTime(100));
  onRender.mockClear();
  await actOnPad(() => sendTouch('onTouchesDown', { x: 80, y: 60 }));
  for (let y = 62; y < 200; y += 2) {
    await actOnPad(() => {
      sendTouch('onTouchesMove', { x: 80, y });
      jest.advanceTimersByTime(16);
    });
  }
  expect(onRender).not.toHaveBeenCalled();
  await actOnPad(() => sendTouch('onTouchesUp', { x: 80, y: 200 }));
  expect(onRender).toHaveBeenCalledTimes(1);
});

it('gives a stroke that starts in one box to the box that holds its centre', async () => {
  renderPad(2);
  const [tens, units] = getPadFrames().map(getCentre);
  if (!tens || !units) throw new Error('the pad has fewer than two boxes');
  await drawPaths([
    [
      { x: tens.x + 50, y: 280 },
      { x: units.x, y: 40 },
    ],
  ]);
  expect(screen.getByLabelText('Schreibfeld Zehner: leer')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Schreibfeld Einer: leer')).toBeNull();
});

it('leaves no ink for a tap', async () => {
  renderPad(2);
  await drawPaths([[{ x: 80, y: 100 }]]);
  expect(listInkPoints()).toEqual([]);
});

it('takes the writing finger, not the palm that landed first and slid', async () => {
  renderPad(2);
  sendTouch('onTouchesDown', { x: 260, y: 250 }, PALM_ID);
  sendTouch('onTouchesMove', { x: 275, y: 262 }, PALM_ID);
  await writeDigits('4 ');
  await actOnPad(() => sendTouch('onTouchesUp', { x: 290, y: 170 }, PALM_ID));
  expectReading('4');
});

it('makes one stroke of two fingers that move together', async () => {
  renderPad(2);
  await actOnPad(() => {
    [0, 1].forEach((id) => sendTouch('onTouchesDown', { x: 80 + 160 * id, y: 60 }, id));
    [0, 1].forEach((id) => sendTouch('onTouchesMove', { x: 80 + 160 * id, y: 220 }, id));
    [0, 1].forEach((id) => sendTouch('onTouchesUp', { x: 80 + 160 * id, y: 220 }, id));
  });
  expect(listInkPoints()).toHaveLength(1);
});

it('drops a stroke that the system cancels', async () => {
  renderPad(2);
  await actOnPad(() => {
    sendTouch('onTouchesDown', { x: 80, y: 60 });
    sendTouch('onTouchesMove', { x: 80, y: 220 });
    sendTouch('onTouchesCancelled', { x: 80, y: 220 });
  });
  await writeDigits(' 2');
  expectReading('2');
});

it('bounds a scribble of 10,000 points and calls it unreadable', async () => {
  renderPad(null);
  const random = createSeededRandom(1);
  await drawPaths([
    Array.from({ length: 10_000 }, () => ({ x: 300 * random(), y: 200 * random() })),
  ]);
  expectReading('unreadable');
  // Each point adds a control point and a midpoint to the path.
  expect(listInkPoints()[0]?.length).toBeLessThanOrEqual(2 * MAX_STROKE_POINT_COUNT);
});

it('keeps ink in its box when a rotation rearranges the boxes', async () => {
  renderPad(6);
  await writeDigits('203689');
  layOutPad({ width: 900, height: 260 });
  const inkBounds = listInkPoints().map((points) => getBounds([points]));
  getPadFrames().forEach((frame, index) => {
    const { x = NaN, y = NaN, width = NaN, height = NaN } = inkBounds[index] ?? {};
    expect(getGap(frame, { x, y, width: 0, height: 0 })).toBe(0);
    expect(getGap(frame, { x: x + width, y: y + height, width: 0, height: 0 })).toBe(0);
  });
});

it('completes a digit after a rotation', async () => {
  renderPad(null);
  await drawPaths(createPadPaths('4', getPadFrames()).flat().slice(0, 1));
  layOutPad({ width: 668, height: 600 });
  await drawPaths(createPadPaths('4', getPadFrames()).flat().slice(1));
  expectReading('4');
});

it('undoes the last stroke', async () => {
  renderPad(2);
  await writeDigits('23');
  fireEvent.press(screen.getByRole('button', { name: 'Zurück' }));
  expectReading('2');
});

it('clears all ink', async () => {
  renderPad(2);
  await writeDigits('23');
  fireEvent.press(screen.getByRole('button', { name: 'Löschen' }));
  expectReading('empty');
});

it('starts without ink when the box count changes', async () => {
  const { setBoxCount } = renderPad(2);
  await writeDigits('23');
  setBoxCount(3);
  expectReading('empty');
});

it('lets a screen reader write a digit into a box', () => {
  renderPad(2);
  fireEvent(screen.getByLabelText('Schreibfeld Einer: leer'), 'accessibilityAction', {
    nativeEvent: { actionName: '7' },
  });
  expect(screen.getByLabelText('Schreibfeld Einer: 7')).toBeOnTheScreen();
});

describe('with two unsure digits', () => {
  function pressSheetButton(name: string): void {
    act(() => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS));
    fireEvent.press(screen.getByRole('button', { name }));
  }

  beforeEach(async () => {
    const readings = [1, 7].map((digit) => ({ digit, confidence: 0.45, isMirrored: false }));
    renderPad(2, createScriptedRecognizer([readings]));
    await writeDigits('11');
    fireEvent.press(screen.getByText(/prüfen/i));
  });

  it('asks about each from left to right', () => {
    pressSheetButton('Ziffer 7');
    pressSheetButton('Ziffer 1');
    expectReading('71');
  });

  it('erases only the digit in question for "Neu schreiben"', () => {
    pressSheetButton('Neu schreiben');
    expect(screen.getByLabelText('Schreibfeld Zehner: leer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Schreibfeld Einer: nicht erkannt')).toBeOnTheScreen();
  });

  it('takes no ink while it asks', async () => {
    const inkBefore = listInkPoints();
    await writeDigits('22');
    expect(listInkPoints()).toEqual(inkBefore);
  });
});
