import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';

describe('acceptance check 1: First start', () => {
  it('shows the empty profile state', async () => {
    await renderApp();

    expect(screen.getByText('Noch kein Kind angelegt')).toBeOnTheScreen();
  });

  it('stores no data', async () => {
    const { keyValueStore } = await renderApp();

    expect(await keyValueStore.getAllKeys()).toEqual([]);
  });
});
