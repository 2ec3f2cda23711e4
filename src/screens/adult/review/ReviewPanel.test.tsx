import { fireEvent, screen } from '@testing-library/react-native';

import { createDemoClass } from '../../../../dev/demoClass';
import { createMemoryStore } from '../../../../test/createMemoryStore';
import { openAdultArea, openProfile } from '../../../../test/passAdultGate';
import { advanceTime, pressControl, renderApp } from '../../../../test/renderApp';
import type { Services } from '../../../services/services';

async function openOverview(name: string, services?: Partial<Services>) {
  const profiles = createDemoClass(new Date()).filter((child) => child.name === name);
  const app = await renderApp({ profiles, services });
  await openAdultArea();
  return app;
}

async function openReview(name: string, services?: Partial<Services>) {
  const app = await openOverview(name, services);
  await openProfile(name);
  return app;
}

test.each([
  ['Mia', 'Zahlendreher im Diktat'],
  ['Ben', 'Verwechselt -zehn und -zig'],
  ['Elif', 'Schreibt Nullen zu viel'],
  ['Noah', 'Schreibt die Einer zuerst'],
  ['Lina', 'Kein klares Muster'],
  ['Jonas', 'Keine Fehler'],
  ['Sofia', 'Noch zu wenige Aufgaben'],
])('the demo child %s gets "%s" with the disclaimer', async (name, expectedFinding) => {
  await openReview(name);
  expect(screen.getByText(expectedFinding)).toBeOnTheScreen();
  expect(screen.getByText('Beobachtungshilfe, keine Diagnose')).toBeOnTheScreen();
});

test('a child without tasks has the empty state and nothing to print', async () => {
  await openReview('Emil');
  expect(screen.getByText('Noch keine Aufgaben gelöst')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Drucken' })).toBeDisabled();
});

test('a child without dictation is told so', async () => {
  await openReview('Jonas');
  expect(screen.getByText(/^Noch kein Diktat/)).toBeOnTheScreen();
});

test('a period without tasks points to the older ones', async () => {
  await openReview('Lina');
  await pressControl('7 Tage', 'radio');
  expect(screen.getByText(/Ältere Aufgaben finden Sie unter „Gesamt“/)).toBeOnTheScreen();
});

test('a new period shows no figure of the previous one while it loads', async () => {
  await openReview('Mia');
  fireEvent.press(screen.getByRole('radio', { name: '4 Wochen' }));
  expect(screen.getByLabelText('Wird geladen')).toBeOnTheScreen();
  expect(screen.queryByText('Fehler nach Art')).toBeNull();
  await advanceTime(100);
  expect(screen.getByText('Fehler nach Art')).toBeOnTheScreen();
});

test('an unreadable history is reported and can be read again', async () => {
  const keyValueStore = createMemoryStore();
  await openOverview('Mia', { keyValueStore });
  keyValueStore.setFailure(({ key }) => key?.startsWith('tasks:') === true);
  await openProfile('Mia');
  expect(screen.getByText(/lässt sich nicht lesen/)).toBeOnTheScreen();

  keyValueStore.setFailure(() => false);
  await pressControl('Erneut laden');
  expect(screen.queryByText(/lässt sich nicht lesen/)).toBeNull();
});

test('"Drucken" hands the page of this child to the printer', async () => {
  const { printer } = await openReview('Mia');
  await pressControl('Drucken');
  expect(printer.printHtml).toHaveBeenCalledWith(expect.stringContaining('<bdi>Mia</bdi>'));
});

test('a failed print job is reported', async () => {
  await openReview('Mia', {
    printer: { printHtml: () => Promise.reject(new Error('job failed')) },
  });
  await pressControl('Drucken');
  expect(screen.getByText(/^Drucken hat nicht geklappt/)).toBeOnTheScreen();
});
