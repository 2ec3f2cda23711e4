import { fireEvent, screen } from '@testing-library/react-native';

import { createDemoClass } from '../../../../dev/demoClass';
import { createMemoryStore } from '../../../../test/createMemoryStore';
import { openAdultArea, openProfile } from '../../../../test/passAdultGate';
import { createPracticeTask } from '../../../../test/practiceFixtures';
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
  ['Elif', 'Schreibt zu viele Nullen'],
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

test('a period without tasks leads to the older ones', async () => {
  await openReview('Lina');
  await pressControl('7 Tage', 'radio');
  await pressControl('Ältere zeigen');
  expect(screen.getByRole('radio', { name: 'Gesamt' })).toBeChecked();
});

test('a child without tasks is offered no older ones', async () => {
  await openReview('Emil');
  await pressControl('7 Tage', 'radio');
  expect(screen.getByText('Noch keine Aufgaben gelöst')).toBeOnTheScreen();
});

test('the ring gives the number of wrong answers', async () => {
  const wrongTask = createPracticeTask({ answer: '74', correct: false, errorType: 'reversal' });
  const tasks = [wrongTask, wrongTask, createPracticeTask()].map((task, index) => ({
    ...task,
    id: `task-${index}`,
  }));
  await renderApp({ profiles: [{ name: 'Mia', tasks }] });
  await openAdultArea();
  await openProfile('Mia');
  expect(screen.getByLabelText('2 Fehler')).toBeOnTheScreen();
});

test('"Mehr" adds the less often missed numbers', async () => {
  await openReview('Maximiliane-Wilhelma');
  expect(screen.getAllByLabelText(/-mal als /)).toHaveLength(4);
  await pressControl('Mehr Zahlen zeigen');
  expect(screen.getAllByLabelText(/-mal als /)).toHaveLength(8);
});

test('a new period shows no figure of the previous one while it loads', async () => {
  await openReview('Mia');
  fireEvent.press(screen.getByRole('radio', { name: '4 Wochen' }));
  expect(screen.getByLabelText('Wird geladen')).toBeOnTheScreen();
  expect(screen.queryByText('Fehler nach Art')).toBeNull();
  await advanceTime(100);
  expect(screen.getByText('Fehler nach Art')).toBeOnTheScreen();
});

describe('with an unreadable page of the history', () => {
  async function openIncompleteReview() {
    const keyValueStore = createMemoryStore();
    const { printer } = await openOverview('Mia', { keyValueStore });
    keyValueStore.setFailure(({ key }) => /^tasks:.+:/.test(key ?? ''));
    await openProfile('Mia');
    await advanceTime(100);
    return { keyValueStore, printer };
  }

  test('the screen says so', async () => {
    await openIncompleteReview();
    expect(screen.getByText(/lässt sich nicht lesen/)).toBeOnTheScreen();
  });

  test('the printed page says so', async () => {
    const { printer } = await openIncompleteReview();
    await pressControl('Drucken');
    expect(printer.printHtml).toHaveBeenCalledWith(expect.stringContaining('nicht lesen'));
  });

  test('"Erneut laden" reads it again', async () => {
    const { keyValueStore } = await openIncompleteReview();
    keyValueStore.setFailure(() => false);
    await pressControl('Erneut laden');
    await advanceTime(100);
    expect(screen.getByText('400')).toBeOnTheScreen();
  });
});

test('the printed page of a complete history has no warning', async () => {
  const { printer } = await openReview('Mia');
  await pressControl('Drucken');
  expect(printer.printHtml).toHaveBeenCalledWith(expect.not.stringContaining('nicht lesen'));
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
