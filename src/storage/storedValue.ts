import type { KeyValueStore } from '../services/keyValueStore';
import { createBackupKey } from './keys';
import { decodeValue, encodeValue, type ValueFormat } from './valueFormat';

/** The value of one key, with its unsaved changes. It never overwrites what it has not read. */
interface StoredValue<T> {
  /** The stored value with every change applied. The empty value stands in until it is read. */
  getValue(): T;
  /** Reads the key unless it is known already. Resolves to whether the stored value is intact. */
  load(): Promise<boolean>;
  /** `change` must be pure: it runs again on the stored value once that has been read. */
  update(change: (value: T) => T): void;
  hasUnsavedChanges(): boolean;
  /** Reads the key and backs up a malformed value. Rejects if the key must not be written. */
  prepareWrite(): Promise<void>;
  /** Writes the changes, if any. They stay unsaved if it rejects. Calls must not overlap. */
  save(): Promise<void>;
}

export function createStoredValue<T extends object>(
  keyValueStore: KeyValueStore,
  key: string,
  format: ValueFormat<T>,
): StoredValue<T> {
  let value = format.salvage({});
  /** Whether a write would lose nothing that is stored. */
  let isWritable = false;
  /** The changes made before the key became writable. */
  const earlyChanges: ((value: T) => T)[] = [];
  let changeCount = 0;
  let savedChangeCount = 0;

  /** Resolves to the stored text if that is malformed, else to null. */
  async function readValue(): Promise<string | null> {
    const text = await keyValueStore.getItem(key);
    // A concurrent read has finished first, and `text` may be older than a write since then.
    if (isWritable) return null;

    const decoded = decodeValue(format, text);
    if (decoded.status === 'newer') throw new Error(`Key ${key} has a newer format version`);
    value = earlyChanges.reduce((result, change) => change(result), decoded.value);
    isWritable = decoded.status === 'valid';
    return isWritable ? null : text;
  }

  async function load(): Promise<boolean> {
    // A failed read leaves the empty value in use; `prepareWrite` reads again.
    if (!isWritable) await readValue().catch(() => null);
    return isWritable;
  }

  function update(change: (value: T) => T): void {
    value = change(value);
    if (!isWritable) earlyChanges.push(change);
    changeCount += 1;
  }

  function hasUnsavedChanges(): boolean {
    return changeCount !== savedChangeCount;
  }

  async function prepareWrite(): Promise<void> {
    if (isWritable) return;
    const malformedText = await readValue();
    if (malformedText !== null) await keyValueStore.setItem(createBackupKey(key), malformedText);
    isWritable = true;
  }

  async function save(): Promise<void> {
    if (!hasUnsavedChanges()) return;
    await prepareWrite();
    const writtenChangeCount = changeCount;
    await keyValueStore.setItem(key, encodeValue(value));
    savedChangeCount = writtenChangeCount;
  }

  return { getValue: () => value, load, update, hasUnsavedChanges, prepareWrite, save };
}
