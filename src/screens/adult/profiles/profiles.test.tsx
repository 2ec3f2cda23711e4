import { fireEvent, screen } from '@testing-library/react-native';

import { createDemoClass } from '../../../../dev/demoClass';
import { createMemoryStore, isWrite } from '../../../../test/createMemoryStore';
import { openAdultArea, passAdultGate } from '../../../../test/passAdultGate';
import { createPracticeTask } from '../../../../test/practiceFixtures';
import { pressControl, renderApp, renderHome } from '../../../../test/renderApp';

function getNameField() {
  return screen.getByLabelText('Vorname oder Spitzname');
}

async function openOverview(names: string[] = [], keyValueStore = createMemoryStore()) {
  await renderApp({ profiles: names.map((name) => ({ name })), services: { keyValueStore } });
  await openAdultArea();
}

async function typeNewNames(text: string) {
  await pressControl('Kind anlegen');
  fireEvent.changeText(getNameField(), text);
}

describe('class overview', () => {
  test('a row gives range, last practice, share correct and pattern without history', async () => {
    const keyValueStore = createMemoryStore();
    const profiles = createDemoClass(new Date()).filter(({ name }) => name === 'Ben');
    await renderApp({ profiles, services: { keyValueStore } });
    keyValueStore.setFailure(({ key }) => key?.startsWith('tasks:') === true);
    await openAdultArea();

    const name = /^Ben, bis 100 · gestern geübt, \d+\s% richtig, Verwechselt -zehn und -zig$/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('names are in German alphabetical order', async () => {
    await openOverview(['Zoe', 'Ömer', 'ben']);
    const names = screen.getAllByText(/^(Zoe|Ömer|ben)$/).map((text) => text.props.children);
    expect(names).toEqual(['ben', 'Ömer', 'Zoe']);
  });

  test('the order by pattern puts children who need the same help together', async () => {
    await renderApp({ profiles: createDemoClass(new Date()) });
    await openAdultArea();
    await pressControl('Nach Muster', 'radio');
    const names = screen
      .getAllByText(/^(Ben|Emil|Jonas|Lina|Mia)$/)
      .map((text) => text.props.children);
    expect(names).toEqual(['Mia', 'Ben', 'Lina', 'Jonas', 'Emil']);
  });

  test('a notice shows until a failed write is repeated', async () => {
    const keyValueStore = createMemoryStore();
    await openOverview([], keyValueStore);
    keyValueStore.setFailure(isWrite);
    await typeNewNames('Mia');
    await pressControl('Anlegen');
    expect(screen.getByText(/noch nicht gespeichert/)).toBeOnTheScreen();

    keyValueStore.setFailure(() => false);
    await pressControl('Erneut speichern');
    expect(screen.queryByText(/noch nicht gespeichert/)).toBeNull();
  });
});

describe('adding', () => {
  test('a pasted list adds every name with the chosen range', async () => {
    await openOverview();
    await typeNewNames('Mia\n\nBen; Elif ');
    await pressControl('20', 'radio');
    await pressControl('3 Kinder anlegen');
    expect(screen.getAllByRole('button', { name: /^(Mia|Ben|Elif), bis 20/ })).toHaveLength(3);
  });

  test('a refused name stays in the field with its message', async () => {
    await openOverview(['Mia']);
    await typeNewNames('mia, Ben');
    await pressControl('Anlegen');
    expect(getNameField()).toHaveDisplayValue('mia');
    expect(screen.getByText(/„mia“ gibt es schon/)).toBeOnTheScreen();
    expect(screen.getByText('1 Kind angelegt.')).toBeOnTheScreen();
  });

  test('"Weiter bearbeiten" keeps a typed name', async () => {
    await openOverview();
    await typeNewNames('Mia');
    await pressControl('Zurück');
    await pressControl('Weiter bearbeiten');
    expect(getNameField()).toHaveDisplayValue('Mia');
  });

  test('"Verwerfen" drops a typed name', async () => {
    await openOverview();
    await typeNewNames('Mia');
    await pressControl('Zurück');
    await pressControl('Verwerfen');
    expect(screen.getByText('Willkommen!')).toBeOnTheScreen();
  });
});

describe('next step', () => {
  test('the first child starts on Home', async () => {
    await openOverview();
    await typeNewNames('Mia');
    await pressControl('Anlegen');
    await pressControl('Mit Mia starten');
    expect(screen.getByRole('tab', { name: 'Üben' })).toBeOnTheScreen();
  });

  test('starting locks the Adult area', async () => {
    await openOverview(['Mia']);
    await pressControl('Mit Mia starten');
    await pressControl('Erwachsene', 'tab');
    expect(screen.getByText('Bitte lösen Sie die Aufgabe.')).toBeOnTheScreen();
  });

  test('a class starts on the picker', async () => {
    await openOverview(['Mia', 'Ben']);
    await pressControl('Jetzt starten');
    expect(screen.getByText('Wer übt heute?')).toBeOnTheScreen();
  });

  test('none is offered once a child has practised', async () => {
    await renderApp({
      profiles: [{ name: 'Mia', tasks: [createPracticeTask()] }, { name: 'Ben' }],
    });
    await openAdultArea();
    expect(screen.queryByText('Alles bereit!')).toBeNull();
  });
});

describe('editing', () => {
  test('a new name is saved without extra spaces', async () => {
    await openOverview(['Mia']);
    await pressControl('Mia bearbeiten');
    fireEvent.changeText(getNameField(), ' Mia  B. ');
    await pressControl('Speichern');
    expect(screen.getByRole('button', { name: 'Mia B. bearbeiten' })).toBeOnTheScreen();
  });

  test('a new colour is saved', async () => {
    await openOverview(['Mia']);
    await pressControl('Mia bearbeiten');
    await pressControl('Lila', 'radio');
    await pressControl('Speichern');

    await pressControl('Mia bearbeiten');
    expect(screen.getByRole('radio', { name: 'Lila' })).toBeChecked();
  });

  test('the name of another child cannot be saved', async () => {
    await openOverview(['Mia', 'Ben']);
    await pressControl('Mia bearbeiten');
    fireEvent.changeText(getNameField(), 'ben');
    expect(screen.getByRole('button', { name: 'Speichern' })).toBeDisabled();
  });

  test('cancelling a deletion keeps the profile', async () => {
    await openOverview(['Mia']);
    await pressControl('Mia bearbeiten');
    await pressControl('Profil löschen');
    await pressControl('Behalten');
    await pressControl('Zurück');
    expect(screen.getByRole('button', { name: /^Mia, bis/ })).toBeOnTheScreen();
  });

  test('deleting the active child returns to the picker', async () => {
    await renderHome();
    await pressControl('Erwachsene', 'tab');
    await passAdultGate();
    await pressControl('Mia bearbeiten');
    await pressControl('Profil löschen');
    await pressControl('Endgültig löschen');
    expect(screen.getByText('Noch kein Kind angelegt')).toBeOnTheScreen();
  });
});
