import { expect, test } from '@playwright/test';

import { getNameField, openAdultArea, openProfile, passAdultGate } from './support/adult';
import { getButton, openApp, tapButton, tapTab } from './support/openApp';

test('from the first start to Mia on the picker, also after a restart', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Noch kein Kind angelegt')).toBeVisible();
  await openAdultArea(page);
  await tapButton(page, 'Kind anlegen');
  await getNameField(page).pressSequentially('Mia');
  await tapButton(page, 'Anlegen');
  await tapButton(page, 'Zurück');
  await expect(getButton(page, 'Mia')).toBeVisible();

  await page.reload();
  await expect(getButton(page, 'Mia')).toBeVisible();
});

test('an adult switches from one child to another who has not started yet', async ({ page }) => {
  await openApp(page, { profiles: [{ name: 'Mia' }, { name: 'Ben' }] });
  await tapButton(page, 'Mia');
  await tapTab(page, 'Erwachsene');
  await passAdultGate(page);
  await openProfile(page, 'Ben');
  await tapButton(page, 'Mit Ben starten');

  await expect(page.getByRole('tablist')).toBeVisible();
  await expect(page.getByText('Ben', { exact: true }).filter({ visible: true })).toHaveCount(1);
});

test('"Drucken" prints the Review of a demo child', async ({ page }) => {
  await openApp(page, { devOptions: { demo: 'class' } });
  await openAdultArea(page);
  await openProfile(page, 'Mia');
  await tapButton(page, 'Drucken');
  await expect(page.frameLocator('#print-frame').locator('h1')).toHaveText('Mia');
});
