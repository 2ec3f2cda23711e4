import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { emitAppState } from '../../../../test/emitAppState';
import {
  getGateProduct,
  openAdultArea,
  openProfile,
  passAdultGate,
} from '../../../../test/passAdultGate';
import { createPracticeTask } from '../../../../test/practiceFixtures';
import { advanceTime, pressControl, renderApp } from '../../../../test/renderApp';

const GATE_PROMPT = 'Bitte lösen Sie die Aufgabe.';
const NAME_LABEL = 'Vorname oder Spitzname';

async function chooseWrongly() {
  const [wrongChoice] = screen.getAllByRole('button', {
    name: new RegExp(`^(?!${getGateProduct()}$)\\d+$`),
  });
  if (wrongChoice) fireEvent.press(wrongChoice);
  await advanceTime();
}

async function leaveApp(durationMs = 1000) {
  await act(async () => emitAppState('background'));
  await advanceTime(durationMs);
  await act(async () => emitAppState('active'));
}

async function typeNameAndLeaveApp() {
  await renderApp();
  await openAdultArea();
  await pressControl('Kind anlegen');
  fireEvent.changeText(screen.getByLabelText(NAME_LABEL), 'Mia');
  await leaveApp();
}

async function printReview() {
  await renderApp({ profiles: [{ name: 'Mia', tasks: [createPracticeTask()] }] });
  await openAdultArea();
  await openProfile('Mia');
  await pressControl('Drucken');
}

test('a wrong choice hides the choices for ten seconds', async () => {
  await renderApp();
  await pressControl('Erwachsene');
  await chooseWrongly();

  await advanceTime(9500);
  expect(screen.getByText('Neue Aufgabe in 1 Sekunde')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^\d+$/ })).toBeNull();
  await advanceTime(500);
  expect(screen.getAllByRole('button', { name: /^\d+$/ })).toHaveLength(3);
});

test('reopening the gate does not skip the delay', async () => {
  await renderApp();
  await pressControl('Erwachsene');
  await chooseWrongly();
  await pressControl('Zurück');
  await pressControl('Erwachsene');
  expect(screen.getByText(/^Neue Aufgabe in/)).toBeOnTheScreen();
});

test('leaving the area locks it', async () => {
  await renderApp();
  await openAdultArea();
  await pressControl('Zurück');
  await pressControl('Erwachsene');
  expect(screen.getByText(GATE_PROMPT)).toBeOnTheScreen();
});

test('the background locks the area and hides its screens', async () => {
  await typeNameAndLeaveApp();
  expect(screen.getByText(GATE_PROMPT)).toBeOnTheScreen();
  expect(screen.queryByLabelText(NAME_LABEL)).toBeNull();
});

test('a typed name survives the lock', async () => {
  await typeNameAndLeaveApp();
  await passAdultGate();
  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Mia');
});

test('the locked area can be left despite unsaved input', async () => {
  await typeNameAndLeaveApp();
  await pressControl('Zurück');
  expect(screen.getByText('Noch kein Kind angelegt')).toBeOnTheScreen();
});

test('the background hides an open confirmation', async () => {
  await renderApp({ profiles: [{ name: 'Mia' }] });
  await openAdultArea();
  await pressControl('Mia bearbeiten');
  await pressControl('Profil löschen');
  await leaveApp();
  expect(screen.queryByText('Endgültig löschen', { includeHiddenElements: true })).toBeNull();
});

test('a short absence after printing locks only on iOS, whose dialog is in the app', async () => {
  await printReview();
  await leaveApp(30_000);
  expect(screen.queryByText(GATE_PROMPT) !== null).toBe(Platform.OS === 'ios');
});

test('a long absence after printing locks the area', async () => {
  await printReview();
  await leaveApp(121_000);
  expect(screen.getByText(GATE_PROMPT)).toBeOnTheScreen();
});

test('the absence after the print dialog locks the area', async () => {
  await printReview();
  await leaveApp();
  await leaveApp();
  expect(screen.getByText(GATE_PROMPT)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button leaves the locked area instead of revealing a screen', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await typeNameAndLeaveApp();
    // Android calls the newest listener first.
    await act(async () => void addListener.mock.lastCall?.[1]({ type: 'back', timeStamp: 0 }));
    expect(screen.getByText('Noch kein Kind angelegt')).toBeOnTheScreen();
  });
}
