import { createMemoryStore } from '../createMemoryStore';
import { filterEntries, listNames, restartApp, seedMiaAndBen, startApp } from './support';

const NEW_PROFILE = { name: 'Zoe', colour: '#FFD98A' };

describe.each([
  { title: 'malformed JSON', text: '{"version":1,"profileIds":["' },
  { title: 'the wrong shape', text: '{"version":1,"profileIds":5}' },
])('an index with $title', ({ text }) => {
  test('is rebuilt from the keys, and no other key changes', async () => {
    const { entries } = await seedMiaAndBen(250);

    const app = await startApp(createMemoryStore({ ...entries, profiles: text }));

    expect(listNames(app)).toEqual(['Mia', 'Ben']);
    expect(app.keyValueStore.dumpEntries()).toMatchObject(entries);
  });

  test('is backed up', async () => {
    const { entries } = await seedMiaAndBen(0);

    const app = await startApp(createMemoryStore({ ...entries, profiles: text }));

    const backups = filterEntries(app.keyValueStore.dumpEntries(), 'backup:profiles:');
    expect(Object.values(backups)).toEqual([text]);
  });
});

test('a missing index is rebuilt from the keys', async () => {
  const { entries } = await seedMiaAndBen(0);
  const keyValueStore = createMemoryStore(entries);
  await keyValueStore.removeItem('profiles');

  await startApp(keyValueStore);

  expect(keyValueStore.dumpEntries()).toEqual(entries);
});

test('an index of a newer version is kept, while profiles can still be added', async () => {
  const { entries } = await seedMiaAndBen(0);
  const app = await startApp(createMemoryStore({ ...entries, profiles: '{"version":2}' }));

  app.getState().addProfiles([NEW_PROFILE]);
  await app.getState().retryPendingWrites();

  expect(app.keyValueStore.dumpEntries().profiles).toBe('{"version":2}');
  expect(listNames(await restartApp(app))).toEqual(['Mia', 'Ben', 'Zoe']);
});

test('the index alone lists the profiles if the keys cannot be listed', async () => {
  const { entries } = await seedMiaAndBen(0);
  const keyValueStore = createMemoryStore(entries);
  keyValueStore.setFailure(({ method }) => method === 'getAllKeys');

  expect(listNames(await startApp(keyValueStore))).toEqual(['Mia', 'Ben']);
});

describe('after a start at which nothing could be read', () => {
  async function startWithoutStorage() {
    const { entries } = await seedMiaAndBen(0);
    const keyValueStore = createMemoryStore(entries);
    keyValueStore.setFailure(() => true);
    const app = await startApp(keyValueStore);
    keyValueStore.setFailure(null);
    return app;
  }

  test('the picker is empty', async () => {
    expect((await startWithoutStorage()).getState()).toMatchObject({
      isLoaded: true,
      profiles: [],
    });
  });

  test('a new profile joins the stored ones', async () => {
    const app = await startWithoutStorage();

    app.getState().addProfiles([NEW_PROFILE]);
    await app.getState().retryPendingWrites();

    expect(listNames(await restartApp(app))).toEqual(['Mia', 'Ben', 'Zoe']);
  });
});
