import { fireEvent, screen } from '@testing-library/react-native';

import { openAdultArea, openProfile } from '../passAdultGate';
import { pressControl, renderApp } from '../renderApp';

test('acceptance check 2: Create profile', async () => {
  await renderApp();
  await openAdultArea();
  await pressControl('Kind anlegen');
  fireEvent.changeText(screen.getByLabelText('Vorname oder Spitzname'), 'Mia');
  await pressControl('100', 'radio');
  await pressControl('Anlegen');
  await pressControl('Zurück');

  expect(screen.getByRole('button', { name: 'Mia' })).toBeOnTheScreen();

  await openAdultArea();
  await openProfile('Mia');
  await pressControl('Einstellungen', 'radio');
  expect(screen.getByRole('radio', { name: '100' })).toBeChecked();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5);
  expect(screen.getByRole('radio', { name: 'Auto' })).toBeChecked();
});
