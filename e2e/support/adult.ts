import { expect, type Page } from '@playwright/test';

import { getButton, tapButton } from './openApp';

export function getNameField(page: Page) {
  return page.getByRole('textbox', { name: 'Vorname oder Spitzname' });
}

/** The answer to the question on the gate. */
export async function getGateProduct(page: Page): Promise<number> {
  const question = await page.getByText(/^\d+ × \d+$/).innerText();
  return question.split(' × ').reduce((product, factor) => product * Number(factor), 1);
}

/** Call with the gate on screen. */
export async function passAdultGate(page: Page) {
  await tapButton(page, String(await getGateProduct(page)));
  await expect(getButton(page, 'Kind anlegen')).toBeVisible();
}

/** Call on the picker. */
export async function openAdultArea(page: Page) {
  await tapButton(page, 'Erwachsene');
  await passAdultGate(page);
}

/** Call on the class overview. Opens the Review. */
export async function openProfile(page: Page, name: string) {
  await page.getByRole('button', { name: `${name}, bis ` }).tap();
}

export async function tapRadio(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).tap();
}
