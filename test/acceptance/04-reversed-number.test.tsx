import { screen, within } from '@testing-library/react-native';

import { PHONE, pressLabel, renderExplore, typeDigits } from '../explore';

test('acceptance check 4: Reversed number', async () => {
  await renderExplore({ windowSize: PHONE });
  await pressLabel('Tippen');
  typeDigits('47');

  await pressLabel('Umkehrzahl');

  expect(screen.getByLabelText('74')).toBeOnTheScreen();
  expect(screen.getByLabelText('vierundsiebzig')).toBeOnTheScreen();
  expect(screen.getByLabelText('4 Zehnerstangen, 7 Einerwürfel')).toBeOnTheScreen();
  expect(screen.getByLabelText('7 Zehnerstangen, 4 Einerwürfel')).toBeOnTheScreen();
  const numberLine = within(screen.getByLabelText('Zahlenstrahl von 0 bis 100 mit 47 und 74'));
  expect(numberLine.getByText('47')).toBeOnTheScreen();
  expect(numberLine.getByText('74')).toBeOnTheScreen();
});
