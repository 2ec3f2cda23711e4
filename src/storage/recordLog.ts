import type * as v from 'valibot';

import type { KeyValueStore } from '../services/keyValueStore';
import { createHeadFormat, createPageFormat } from './formats';
import { filterPageKeys, formatPageKey } from './keys';
import { createStoredValue } from './storedValue';

export const PAGE_SIZE = 200;

interface LogRecord {
  id: string;
}

export interface ReadResult {
  /** False if a part of the history is damaged, unreadable or of a newer format version. */
  isComplete: boolean;
}

/** A growing list of records: the newest in a head, the others in pages with keys of their own. */
export interface RecordLog<R> {
  /** Appends `records`. Each replaces a record of the head with the same id. */
  putRecords(records: readonly R[]): void;
  hasUnsavedChanges(): boolean;
  save(): Promise<void>;
  /**
   * Passes each record from `since` on to `onPage` once, and yields between pages. The head comes
   * first, with `extraRecords` and the unsaved ones; the order of the other pages is unspecified.
   */
  readRecords(
    onPage: (records: R[]) => void,
    options?: { since?: Date; extraRecords?: readonly R[] },
  ): Promise<ReadResult>;
}

function mergeRecords<R extends LogRecord>(records: readonly R[], newRecords: readonly R[]): R[] {
  const newIds = new Set(newRecords.map((record) => record.id));
  return [...records.filter((record) => !newIds.has(record.id)), ...newRecords];
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function createRecordLog<R extends LogRecord>(
  keyValueStore: KeyValueStore,
  headKey: string,
  recordSchema: v.GenericSchema<R>,
  getTimestamp: (record: R) => string,
): RecordLog<R> {
  const head = createStoredValue(keyValueStore, headKey, createHeadFormat(recordSchema));
  const pageFormat = createPageFormat(recordSchema);

  function putRecords(newRecords: readonly R[]): void {
    head.update((value) => ({ ...value, records: mergeRecords(value.records, newRecords) }));
  }

  /** Writes the first page of the head and then drops it from the head, still unsaved. */
  async function moveOldestPage(firstRecord: R): Promise<void> {
    const pageRecords = head.getValue().records.slice(0, PAGE_SIZE);
    const pageKey = formatPageKey(headKey, firstRecord.id);
    // The page exists already if the app stopped during an earlier attempt.
    const page = createStoredValue(keyValueStore, pageKey, pageFormat);
    page.update(({ records }) => ({ records: mergeRecords(records, pageRecords) }));
    await page.save();

    const movedRecords = new Set(pageRecords);
    const endTime = page
      .getValue()
      .records.map(getTimestamp)
      .reduce((latest, timestamp) => (timestamp > latest ? timestamp : latest));
    head.update(({ records, pageEndTimes }) => ({
      records: records.filter((record) => !movedRecords.has(record)),
      pageEndTimes: { ...pageEndTimes, [pageKey]: endTime },
    }));
  }

  async function save(): Promise<void> {
    if (!head.hasUnsavedChanges()) return;
    await head.prepareWrite();
    let { records } = head.getValue();
    while (records.length > PAGE_SIZE && records[0]) {
      await moveOldestPage(records[0]);
      records = head.getValue().records;
    }
    await head.save();
  }

  const readRecords: RecordLog<R>['readRecords'] = async (onPage, options = {}) => {
    const startTime = options.since?.toISOString() ?? '';
    const seenIds = new Set<string>();

    function deliverRecords(records: readonly R[]): void {
      const newRecords: R[] = [];
      for (const record of records) {
        if (!seenIds.has(record.id) && getTimestamp(record) >= startTime) newRecords.push(record);
        seenIds.add(record.id);
      }
      if (newRecords.length > 0) onPage(newRecords);
    }

    // The head is taken before the keys are listed, so a concurrent rollover hides no record.
    let isComplete = await head.load();
    const { records, pageEndTimes } = head.getValue();
    deliverRecords([...records, ...(options.extraRecords ?? [])]);

    const storedKeys = await keyValueStore.getAllKeys().catch(() => []);
    const pageKeys = new Set([
      ...Object.keys(pageEndTimes),
      ...filterPageKeys(storedKeys, headKey),
    ]);
    for (const pageKey of pageKeys) {
      if ((pageEndTimes[pageKey] ?? startTime) < startTime) continue;
      const page = createStoredValue(keyValueStore, pageKey, pageFormat);
      const [isIntact] = await Promise.all([page.load(), yieldToEventLoop()]);
      const pageRecords = page.getValue().records;
      isComplete &&= isIntact && pageRecords.length > 0;
      deliverRecords(pageRecords);
    }
    return { isComplete };
  };

  return { putRecords, hasUnsavedChanges: head.hasUnsavedChanges, save, readRecords };
}
