import * as v from 'valibot';

import { createMemoryStore, isWrite, type MemoryStore } from '../../test/createMemoryStore';
import { createRecordLog, type RecordLog } from './recordLog';

const recordSchema = v.object({ id: v.string(), at: v.string() });
type TestRecord = v.InferOutput<typeof recordSchema>;

/** Record `index` has the id `r<index>` and lies `index` days after 1 January 2026. */
function createRecord(index: number): TestRecord {
  return { id: `r${index}`, at: new Date(Date.UTC(2026, 0, 1 + index)).toISOString() };
}

function createRecords(recordCount: number): TestRecord[] {
  return Array.from({ length: recordCount }, (_, index) => createRecord(index));
}

function openLog(keyValueStore: MemoryStore): RecordLog<TestRecord> {
  return createRecordLog(keyValueStore, 'log', recordSchema, (record) => record.at);
}

async function storeRecords(records: TestRecord[]): Promise<MemoryStore> {
  const keyValueStore = createMemoryStore();
  const log = openLog(keyValueStore);
  log.putRecords(records);
  await log.save();
  return createMemoryStore(keyValueStore.dumpEntries());
}

async function readAll(log: RecordLog<TestRecord>, since?: Date): Promise<TestRecord[]> {
  const records: TestRecord[] = [];
  await log.readRecords((page) => records.push(...page), { since });
  return records;
}

describe('paging', () => {
  test.each([
    { recordCount: 200, expectedKeys: ['log'] },
    { recordCount: 201, expectedKeys: ['log', 'log:r0'] },
    { recordCount: 400, expectedKeys: ['log', 'log:r0'] },
    { recordCount: 401, expectedKeys: ['log', 'log:r0', 'log:r200'] },
  ])('$recordCount records use the keys $expectedKeys', async ({ recordCount, expectedKeys }) => {
    const keyValueStore = await storeRecords(createRecords(recordCount));

    expect([...(await keyValueStore.getAllKeys())].sort()).toEqual(expectedKeys);
  });

  test('the newest record stays in the head', async () => {
    const keyValueStore = await storeRecords(createRecords(201));

    const head: unknown = JSON.parse(keyValueStore.dumpEntries().log ?? '');
    expect(head).toMatchObject({ records: [createRecord(200)] });
  });

  test('a page is written before the head is shortened', async () => {
    const keyValueStore = await storeRecords(createRecords(200));
    const log = openLog(keyValueStore);

    log.putRecords([createRecord(200)]);
    await log.save();

    expect(keyValueStore.operations.filter(isWrite).map(({ key }) => key)).toEqual([
      'log:r0',
      'log',
    ]);
  });

  test('a page from an interrupted rollover keeps a record that the head has lost', async () => {
    const records = createRecords(202);
    const pageEntries = (await storeRecords(records)).dumpEntries();
    const headEntries = (await storeRecords(records.slice(0, 1))).dumpEntries();
    const log = openLog(createMemoryStore({ ...pageEntries, ...headEntries }));

    log.putRecords(records.slice(2));
    await log.save();

    expect(await readAll(log)).toContainEqual(records[1]);
  });

  test('an append touches no page', async () => {
    const keyValueStore = await storeRecords(createRecords(450));
    const log = openLog(keyValueStore);

    log.putRecords([createRecord(450)]);
    await log.save();

    expect(keyValueStore.operations.map(({ key }) => key)).toEqual(['log', 'log']);
  });
});

describe('reading', () => {
  test('the head wins over a page with the same id', async () => {
    const log = openLog(await storeRecords(createRecords(201)));
    const changedRecord = { ...createRecord(300), id: 'r0' };

    log.putRecords([changedRecord]);

    expect((await readAll(log)).filter(({ id }) => id === 'r0')).toEqual([changedRecord]);
  });

  test('since selects the records from that time on', async () => {
    const log = openLog(await storeRecords(createRecords(450)));

    const records = await readAll(log, new Date(createRecord(399).at));

    expect(new Set(records)).toEqual(new Set(createRecords(450).slice(399)));
  });

  test('since leaves older pages unread', async () => {
    const keyValueStore = await storeRecords(createRecords(450));

    await readAll(openLog(keyValueStore), new Date(createRecord(200).at));

    expect(keyValueStore.operations.map(({ key }) => key)).not.toContain('log:r0');
  });

  test('since finds a record in an old page that was written under a wrong clock', async () => {
    const futureRecord = createRecord(9000);
    const log = openLog(await storeRecords([futureRecord, ...createRecords(449)]));

    expect(await readAll(log, new Date(createRecord(500).at))).toEqual([futureRecord]);
  });

  test('the event loop runs between pages', async () => {
    const log = openLog(await storeRecords(createRecords(450)));
    const events: string[] = [];

    await log.readRecords(() => {
      events.push('page');
      setTimeout(() => events.push('timer'), 0);
    });

    expect(events).toEqual(['page', 'timer', 'page', 'timer', 'page']);
  });

  test('the head names its pages if the keys cannot be listed', async () => {
    const keyValueStore = await storeRecords(createRecords(450));
    keyValueStore.setFailure(({ method }) => method === 'getAllKeys');

    expect(await readAll(openLog(keyValueStore))).toHaveLength(450);
  });

  test('an intact log is complete', async () => {
    const log = openLog(await storeRecords(createRecords(450)));

    expect(await log.readRecords(() => {})).toEqual({ isComplete: true });
  });

  test.each(['log', 'log:r200'])('a failed read of %s makes it incomplete', async (failingKey) => {
    const keyValueStore = await storeRecords(createRecords(450));
    keyValueStore.setFailure(({ key }) => key === failingKey);

    expect(await openLog(keyValueStore).readRecords(() => {})).toEqual({ isComplete: false });
  });

  test('a missing page makes it incomplete', async () => {
    const keyValueStore = await storeRecords(createRecords(450));
    await keyValueStore.removeItem('log:r0');

    expect(await openLog(keyValueStore).readRecords(() => {})).toEqual({ isComplete: false });
  });
});
