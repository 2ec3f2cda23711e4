import { expect, type Page } from '@playwright/test';

import type { ProfileSeed } from '../../dev/seedProfiles';
import { getPieceName } from '../../src/domain/material/pieceNames';
import { splitNumberWord } from '../../src/domain/numbers/numberWord';
import { parseTranscript } from '../../src/domain/numbers/parseTranscript';
import { PLACE_VALUES } from '../../src/domain/numbers/placeValue';
import { DIRECTION_LABELS, DIRECTIONS, type Direction } from '../../src/domain/practice/direction';
import { listSupplyLabels, seedFirstTask } from '../../test/practiceSeeds';
import { getButton, openHome, tapButton, tapTab } from './openApp';
import { writeDigits } from './writing';

export async function startPractice(page: Page) {
  await tapTab(page, 'Üben');
  await tapButton(page, 'Los geht’s');
  await expect(page.getByRole('progressbar')).toBeVisible();
}

/** Starts a session in one direction whose first task is `number`. */
export async function openTask(
  page: Page,
  direction: Direction,
  number: number,
  seed: Partial<ProfileSeed> = {},
  devOptions: Record<string, string> = {},
) {
  await openHome(page, { ...seedFirstTask(direction, number), ...seed }, devOptions);
  await startPractice(page);
}

async function tapButtons(page: Page, labels: readonly string[]) {
  for (const label of labels) await getButton(page, label).first().tap();
}

export async function sayTranscript(page: Page, transcript: string) {
  await tapButton(page, 'Zahl sagen');
  await page.getByLabel('Simulated transcript').fill(transcript);
  await page.keyboard.press('Enter');
}

const ANSWER_INPUTS: Record<Direction, (page: Page, value: number) => Promise<void>> = {
  hear_write: (page, value) => writeDigits(page, String(value)),
  read_aloud: (page, value) => sayTranscript(page, String(value)),
  build_word: (page, value) =>
    tapButtons(
      page,
      splitNumberWord(value).map(({ text }) => text),
    ),
  identify_material: (page, value) => tapButtons(page, [...String(value)]),
  build_material: (page, value) => tapButtons(page, listSupplyLabels(value)),
};

export function enterAnswer(page: Page, direction: Direction, value: number) {
  return ANSWER_INPUTS[direction](page, value);
}

async function readDirection(page: Page) {
  const labels = DIRECTIONS.map((direction) => DIRECTION_LABELS[direction]);
  const eyebrow = page.getByText(new RegExp(`^(${labels.join('|')})$`)).filter({ visible: true });
  return DIRECTIONS[labels.indexOf(await eyebrow.textContent())];
}

async function readTarget(page: Page, direction: Direction) {
  if (direction === 'hear_write') {
    const word = page.getByTestId('caption').getByRole('group');
    return parseTranscript(await word.getAttribute('aria-label'));
  }
  if (direction === 'identify_material') {
    const picture = page.getByLabel(/^\d+ (Einer|Zehner|Hunderter)/).filter({ visible: true });
    const description = await picture.getAttribute('aria-label');
    return PLACE_VALUES.reduce((sum, placeValue) => {
      const count = description.match(`(\\d+) ${getPieceName(placeValue)}`)?.[1] ?? 0;
      return sum + Number(count) * 10 ** placeValue;
    }, 0);
  }
  const digits = page.getByTestId('number-prompt').getByRole('group');
  return Number((await digits.getAttribute('aria-label')).replace(/\D/g, ''));
}

/** Solves a muted task, whose target can be read from the screen. Returns its direction. */
async function solveMutedTask(page: Page) {
  const direction = await readDirection(page);
  await enterAnswer(page, direction, await readTarget(page, direction));
  await tapButton(page, 'Prüfen');
  await expect(page.getByText('Richtig!')).toBeVisible();
  await tapButton(page, 'Weiter');
  await expect(page.getByText('Richtig!')).toBeHidden();
  return direction;
}

/** Mutes a session that has just started and solves it. Returns the direction of each task. */
export async function solveSession(page: Page) {
  await tapButton(page, 'Ton ausschalten');
  const directions = [];
  while (directions.length < 10) directions.push(await solveMutedTask(page));
  return directions;
}
