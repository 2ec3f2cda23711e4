import { expect, type Page } from '@playwright/test';

import { seedProfiles, type ProfileSeed } from '../../dev/seedProfiles';
import { createMemoryStore } from '../../test/createMemoryStore';

interface AppOptions {
  profiles?: readonly ProfileSeed[];
  /** The options of dev/devOptions.ts. */
  devOptions?: Record<string, string>;
}

/** Opens the picker. The seeded profiles are stored once, so a reload is a restart. */
export async function openApp(page: Page, { profiles = [], devOptions = {} }: AppOptions = {}) {
  const store = createMemoryStore();
  if (profiles.length > 0) await seedProfiles(store, profiles);
  await page.addInitScript((entries) => {
    if (localStorage.length > 0) return;
    for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
  }, store.dumpEntries());
  // Against a dev server, this keeps a hot reload from restarting the app during a test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.goto(`/?${new URLSearchParams({ seed: '1', ...devOptions })}`);
  await expect(getButton(page, 'Erwachsene')).toBeVisible();
}

/** Opens Home for one child, by default Mia, who has seen every gesture hint. */
export async function openHome(
  page: Page,
  seed: Partial<ProfileSeed> = {},
  devOptions: AppOptions['devOptions'] = {},
) {
  const profile: ProfileSeed = {
    name: 'Mia',
    seenGestures: ['write', 'drag', 'long_press'],
    ...seed,
  };
  await openApp(page, { profiles: [profile], devOptions });
  await tapButton(page, profile.name);
  await expect(page.getByRole('tablist')).toBeVisible();
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function tapButton(page: Page, name: string) {
  await getButton(page, name).tap();
}

export async function tapTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).tap();
}
