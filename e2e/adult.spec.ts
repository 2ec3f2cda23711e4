import { expect, test } from '@playwright/test';

import { getNameField, openAdultArea, openProfile } from './support/adult';
import { getButton, openApp, tapButton } from './support/openApp';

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

test('"Drucken" prints the Review of a demo child', async ({ page }) => {
  await openApp(page, { devOptions: { demo: 'class' } });
  await openAdultArea(page);
  await openProfile(page, 'Mia');
  await tapButton(page, 'Drucken');
  await expect(page.frameLocator('#print-frame').locator('h1')).toHaveText('Mia');
});
