import { fireEvent, screen, within } from '@testing-library/react-native';

import type { ProfileSeed } from '../dev/seedProfiles';
import { parseTranscript } from '../src/domain/numbers/parseTranscript';
import type { Direction } from '../src/domain/practice/direction';
import type { Services } from '../src/services/services';
import { createProfileStore } from '../src/stores/profileStore';
import type { RecordingSpeaker } from './createRecordingSpeaker';
import { listSupplyLabels, seedFirstTask } from './practiceSeeds';
import { pressControl, renderHome } from './renderApp';
import { writeDigits } from './writeDigits';

export async function startPractice() {
  await pressControl('Üben', 'tab');
  await pressControl('Los geht’s');
}

/** Starts a session in one direction whose first task is `number`. */
export async function renderTask(
  direction: Direction,
  number: number,
  seed: Partial<ProfileSeed> = {},
  services: Partial<Services> = {},
) {
  const app = await renderHome({ ...seedFirstTask(direction, number), ...seed }, services);
  await startPractice();
  return app;
}

function getDictatedNumber(speaker: RecordingSpeaker) {
  return parseTranscript(speaker.playbacks.at(-1).replace('Schreibe die Zahl.', ''));
}

export function getShownNumber() {
  const digits = within(screen.getByTestId('number-prompt')).getByLabelText(/^Ziffern/);
  return Number(digits.props['aria-label'].replace(/\D/g, ''));
}

export async function answerByWriting(digits: string | number) {
  await writeDigits(String(digits));
  await pressControl('Prüfen');
}

export async function answerWithMaterial(value: number) {
  fireEvent(screen.getByTestId('material-board'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 334, height: 400 } },
  });
  await answerWithButtons(listSupplyLabels(value));
}

/** Presses digit keys, word pieces or supply tiles, then "Prüfen". */
export async function answerWithButtons(labels: readonly string[]) {
  for (const label of labels) await pressControl(label);
  await pressControl('Prüfen');
}

export async function solveDictations(speaker: RecordingSpeaker, taskCount: number) {
  for (let taskIndex = 0; taskIndex < taskCount; taskIndex += 1) {
    await answerByWriting(getDictatedNumber(speaker));
    await pressControl('Weiter');
  }
}

/** The tasks that a restarted app finds in storage, oldest first. */
export async function readStoredTasks({ keyValueStore, profiles: [{ id }] }) {
  const store = createProfileStore(keyValueStore);
  await store.getState().loadProfiles();
  const tasks = [];
  await store.getState().readTasks(id, (page) => tasks.push(...page));
  return tasks;
}
