import { screen } from '@testing-library/react-native';

import { LEARNERS } from '../../dev/simulatedLearners';
import { simulateHistory } from '../../dev/simulateHistory';
import { createMemoryStore } from '../createMemoryStore';
import { openAdultArea } from '../passAdultGate';
import { pressControl, renderApp } from '../renderApp';

test('acceptance check 12: Delete profile', async () => {
  const keyValueStore = createMemoryStore();
  // Enough tasks for history pages beside the head key.
  const tasks = simulateHistory({
    learner: LEARNERS.reversesWords,
    sessionCount: 45,
    dayCount: 30,
    endDate: new Date(),
    seed: 1,
  });
  const { profiles } = await renderApp({
    profiles: [{ name: 'Mia', tasks }, { name: 'Ben' }],
    services: { keyValueStore },
  });
  const listEntriesOfMia = () =>
    Object.entries(keyValueStore.dumpEntries()).filter((entry) =>
      entry.join().includes(String(profiles[0]?.id)),
    );
  expect(listEntriesOfMia().length).toBeGreaterThan(5);

  await openAdultArea();
  await pressControl('Mia bearbeiten');
  await pressControl('Profil löschen');
  expect(screen.getByText('„Mia“ löschen?')).toBeOnTheScreen();
  await pressControl('Endgültig löschen');

  expect(screen.queryByText('Mia')).toBeNull();
  expect(listEntriesOfMia()).toEqual([]);
  await pressControl('Zurück');
  expect(screen.queryByRole('button', { name: 'Mia' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Ben' })).toBeOnTheScreen();
});
