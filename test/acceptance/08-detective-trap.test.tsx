import { screen } from '@testing-library/react-native';

import { createProfileStore } from '../../src/stores/profileStore';
import { pressControl } from '../renderApp';
import { renderDetectivePair } from '../renderDetective';

describe('acceptance check 8: Detective trap', () => {
  it('shows 40 with "vierzehn"', async () => {
    await renderDetectivePair(40, 14);

    expect(screen.getByLabelText('Ziffern 4, 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('vierzehn')).toBeOnTheScreen();
  });

  it('counts "passt nicht" as correct', async () => {
    const { keyValueStore, profiles } = await renderDetectivePair(40, 14);

    await pressControl('passt nicht');

    const { loadProfiles, readTasks } = createProfileStore(keyValueStore).getState();
    const onPage = jest.fn();
    await loadProfiles();
    await readTasks(String(profiles[0]?.id), onPage);
    expect(onPage).toHaveBeenCalledWith([
      expect.objectContaining({ number: 40, wordNumber: 14, correct: true }),
    ]);
  });

  it('names the teen/ty trap in the feedback', async () => {
    await renderDetectivePair(40, 14);

    await pressControl('passt nicht');

    expect(screen.getByText('Falle entdeckt!')).toBeOnTheScreen();
    expect(screen.getByText('-zehn oder -zig?')).toBeOnTheScreen();
  });
});
