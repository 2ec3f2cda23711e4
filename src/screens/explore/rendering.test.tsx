import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { renderExplore, settleBoard, startDrag, typeDigits } from '../../../test/explore';
import { advanceTime } from '../../../test/renderApp';
import type * as appModule from '../../App';
import * as elementSize from '../../hooks/useElementSize';
import * as layoutClass from '../../hooks/useLayoutClass';
import * as exploreContext from './exploreContext';

const mockOnCommit = jest.fn();

jest.mock('../../App', () => {
  const { createElement, Profiler } = jest.requireActual('react');
  const { App } = jest.requireActual<typeof appModule>('../../App');
  return {
    App: (props: Parameters<typeof App>[0]): ReactElement =>
      createElement(Profiler, { id: 'app', onRender: mockOnCommit }, createElement(App, props)),
  };
});

const INSTRUCTION_TIMEOUT_MS = 3000;

async function renderIdleBoard(): Promise<void> {
  await renderExplore();
  await advanceTime(INSTRUCTION_TIMEOUT_MS);
  typeDigits('47');
  await settleBoard();
}

function getGhostTranslations(): Set<unknown> {
  const ghosts = screen.getAllByTestId('drag-ghost-Z', { includeHiddenElements: true });
  return new Set(ghosts.map((ghost) => JSON.stringify(getAnimatedStyle(ghost).transform)));
}

afterEach(() => jest.restoreAllMocks());

test.each(['supply-Z', 'column-Z'])('a drag from %s moves without a React render', async (id) => {
  await renderIdleBoard();
  expect(mockOnCommit).toHaveBeenCalled();
  mockOnCommit.mockClear();
  const translations = new Set();

  const drag = await startDrag(id);
  for (let step = 0; step < 20; step++) {
    await drag.moveTo({ x: 40 + 10 * step, y: 100 });
    getGhostTranslations().forEach((translation) => translations.add(translation));
  }

  expect(translations.size).toBeGreaterThanOrEqual(20);
  expect(mockOnCommit).not.toHaveBeenCalled();
});

test('highlighted playback renders no layout, panel or board', async () => {
  // Every render of one of those components calls at least one of these hooks.
  const useExploreStore = jest.spyOn(exploreContext, 'useExploreStore');
  const useLayoutClass = jest.spyOn(layoutClass, 'useLayoutClass');
  const useElementSize = jest.spyOn(elementSize, 'useElementSize');
  await renderIdleBoard();
  const spies = [useExploreStore, useLayoutClass, useElementSize, mockOnCommit];
  for (const spy of spies) {
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
  }
  const litSegments = new Set();

  fireEvent.press(screen.getByLabelText('In Teilen'));
  for (let step = 0; step < 25; step++) {
    await advanceTime(200);
    for (const segment of screen.queryAllByTestId('lit-word-segment')) litSegments.add(segment);
  }

  expect(litSegments.size).toBe(3);
  expect(useExploreStore).not.toHaveBeenCalled();
  expect(useLayoutClass).not.toHaveBeenCalled();
  // Only the word, once a commit: a segment starts three times and the playback ends once.
  expect(mockOnCommit).toHaveBeenCalledTimes(4);
  expect(useElementSize).toHaveBeenCalledTimes(4);
});
