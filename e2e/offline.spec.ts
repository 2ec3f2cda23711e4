import { expect, test } from '@playwright/test';

import { openProfile, passAdultGate } from './support/adult';
import { openHome, tapButton, tapTab } from './support/openApp';
import { solveSession, startPractice } from './support/practice';

test('acceptance check 10: Offline', async ({ page, context, baseURL }) => {
  const foreignUrls = [];
  await context.route(
    (url) => url.origin !== baseURL,
    (route) => {
      foreignUrls.push(route.request().url());
      return route.abort();
    },
  );
  await openHome(page);

  await startPractice(page);
  await solveSession(page);
  await tapButton(page, 'Fertig');
  await tapTab(page, 'Erwachsene');
  await passAdultGate(page);
  await openProfile(page, 'Mia');

  await expect(
    page.getByText('10 von 10', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  expect(foreignUrls).toEqual([]);
});
