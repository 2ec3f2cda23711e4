import { screen } from '@testing-library/react-native';

import { openProfile, passAdultGate } from '../passAdultGate';
import { pressControl, renderHome } from '../renderApp';
import { writeDigits } from '../writeDigits';

test('acceptance check 11: Units-first indicator', async () => {
  await renderHome({
    directions: ['hear_write'],
    repeatItems: [47, 63].map((number) => ({ number, direction: 'hear_write', dueAfterTasks: 1 })),
  });
  await pressControl('Üben', 'tab');
  await pressControl('Los geht’s');
  await writeDigits('47', [1, 0]);
  await pressControl('Prüfen');
  await pressControl('Weiter');
  await writeDigits('63');
  await pressControl('Prüfen');
  await pressControl('Runde beenden');
  await pressControl('Aufhören');

  await pressControl('Erwachsene', 'tab');
  await passAdultGate();
  await openProfile('Mia');

  expect(screen.getByText('50 %')).toBeOnTheScreen();
  expect(screen.getByText('1 von 2 (50 %)')).toBeOnTheScreen();
});
