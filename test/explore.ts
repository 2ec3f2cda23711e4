import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { ProfileSeed } from '../dev/seedProfiles';
import type { Point, Size } from '../src/domain/geometry';
import type { Services } from '../src/services/services';
import { advanceTime, renderHome } from './renderApp';

type GestureCallback = 'onBegin' | 'onStart' | 'onUpdate' | 'onEnd' | 'onFinalize';
type GestureCallbacks = Partial<
  Record<GestureCallback, (event: Point, isSuccessful?: boolean) => void>
>;

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 1180, height: 820 };

/** In board coordinates. */
export const ON_BOARD = { x: 150, y: 100 };
export const OFF_BOARD = { x: 150, y: -60 };

/** About one step of a bundling. */
const STEP_MS = 750;

const ELEMENT_SIZE = { width: 340, height: 360 };

/** Jest has no layout engine, so every view that measures itself gets one plausible size. */
export async function layOutViews(): Promise<void> {
  const laidOutViews = new Set();
  const listViews = () =>
    screen.root.findAll(
      (view) => typeof view.type === 'string' && view.props.onLayout && !laidOutViews.has(view),
    );
  for (let views = listViews(); views.length > 0; views = listViews()) {
    await act(async () => {
      for (const view of views) {
        laidOutViews.add(view);
        const isScreen = view.props.testID === 'explore-layout';
        const height = isScreen ? Dimensions.get('window').height - 140 : ELEMENT_SIZE.height;
        view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, ...ELEMENT_SIZE, height } } });
      }
    });
  }
}

interface ExploreOptions extends Partial<ProfileSeed> {
  windowSize?: Size;
  services?: Partial<Services>;
}

/** Opens Explore, by default on a tablet, where every panel is visible. */
export async function renderExplore({
  windowSize = TABLET,
  services,
  ...seed
}: ExploreOptions = {}) {
  const size = { ...windowSize, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  const app = await renderHome(seed, services);
  await layOutViews();
  return app;
}

export async function pressLabel(label: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
  await layOutViews();
}

export function typeDigits(digits: string): void {
  const pad = within(screen.getByTestId('digit-panel'));
  for (const digit of digits) fireEvent.press(pad.getByLabelText(digit));
}

/** The digits and the word on the number card. */
export function getNumberCard(): { digits: string; word: string } {
  const [digits, word] = screen
    .getByTestId('explore-number')
    .findAll((view) => typeof view.type === 'string' && view.props.role === 'group')
    .map((view) => view.props['aria-label']);
  return { digits, word };
}

function countVisibleViews(testId: string): number {
  return screen
    .queryAllByTestId(testId, { includeHiddenElements: true })
    .filter((view) => getAnimatedStyle(view).opacity !== 0).length;
}

/** `label` names the place value: E, Z, H, … */
export function countVisiblePieces(label: string): number {
  return countVisibleViews(`piece-${label}`);
}

export function countVisibleGhosts(label: string): number {
  return countVisibleViews(`drag-ghost-${label}`);
}

export async function settleBoard(): Promise<void> {
  // Each step of a bundling starts its timer in an effect, which runs only between two acts.
  for (let step = 0; step < 4; step++) await advanceTime(STEP_MS);
}

/** `fireGestureHandler` always ends a gesture, so a drag in progress calls the callbacks itself. */
function getGesture(gestureId: string) {
  return getByGestureTestId(gestureId) as unknown as { handlers: GestureCallbacks };
}

/** Puts a finger on a supply tile ("supply-E") or a column ("column-Z") and starts to drag. */
export async function startDrag(targetId: string) {
  const { left, top } = StyleSheet.flatten(screen.getByTestId(targetId).props.style);
  const gesture = getGesture(`drag-${targetId}`);
  const sendGestureEvent = async (
    callbacks: GestureCallback[],
    { x, y }: Point,
    isSuccessful = true,
  ) => {
    await act(async () => {
      for (const name of callbacks)
        gesture.handlers[name]?.({ x: x - left, y: y - top }, isSuccessful);
    });
    await advanceTime(20);
  };
  await sendGestureEvent(['onBegin', 'onStart'], { x: left + 20, y: top + 20 });
  return {
    moveTo: (point: Point) => sendGestureEvent(['onUpdate'], point),
    releaseAt: (point: Point) => sendGestureEvent(['onUpdate', 'onEnd', 'onFinalize'], point),
    /** The system takes the touch, as at the edge of the screen. */
    cancelAt: (point: Point) => sendGestureEvent(['onUpdate', 'onEnd', 'onFinalize'], point, false),
  };
}

export async function dragPiece(targetId: string, point: Point): Promise<void> {
  await (await startDrag(targetId)).releaseAt(point);
}

export async function longPressColumn(label: string): Promise<void> {
  await act(async () =>
    getGesture(`long-press-column-${label}`).handlers.onStart?.({ x: 20, y: 60 }),
  );
  await advanceTime();
}
