import type { KeyValueStore } from '../src/services/keyValueStore';

/** Android writes a larger value, but its CursorWindow cannot read it back. */
export const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

export interface StoreOperation {
  method: keyof KeyValueStore;
  /** Empty for `getAllKeys`. */
  key: string;
  /** The size of the value given to `setItem`, else 0. */
  byteCount: number;
}

export interface MemoryStore extends KeyValueStore {
  /** Every call so far, failed ones included. */
  readonly operations: readonly StoreOperation[];
  /** A copy of the contents. `createMemoryStore(entries)` opens it again, as a restart does. */
  dumpEntries(): Record<string, string>;
  /** Rejects each call for which `shouldFail` is true, without effect. Null ends the failures. */
  setFailure(shouldFail: ((operation: StoreOperation) => boolean) | null): void;
  /** Rejects each write that would make all values together larger than `byteCount`. */
  setCapacity(byteCount: number): void;
  countBytes(): number;
}

export function isWrite({ method }: StoreOperation): boolean {
  return method === 'setItem' || method === 'removeItem';
}

function countValueBytes(value = ''): number {
  return Buffer.byteLength(value);
}

export function createMemoryStore(initialEntries: Record<string, string> = {}): MemoryStore {
  const entries = new Map(Object.entries(initialEntries));
  const operations: StoreOperation[] = [];
  let shouldFail: ((operation: StoreOperation) => boolean) | null = null;
  let capacity = Infinity;

  function startOperation(method: keyof KeyValueStore, key = '', value?: string): void {
    const operation = { method, key, byteCount: countValueBytes(value) };
    operations.push(operation);
    if (shouldFail?.(operation)) throw new Error(`Injected failure of ${method}(${key})`);
  }

  function countBytes(): number {
    return [...entries.values()].reduce((sum, value) => sum + countValueBytes(value), 0);
  }

  function exceedsCapacity(key: string, value: string): boolean {
    if (capacity === Infinity) return false;
    return countBytes() - countValueBytes(entries.get(key)) + countValueBytes(value) > capacity;
  }

  return {
    async getItem(key) {
      startOperation('getItem', key);
      const value = entries.get(key);
      if (countValueBytes(value) > ANDROID_MAX_VALUE_BYTES) {
        throw new Error(`Row too big to fit into CursorWindow: ${key}`);
      }
      return value ?? null;
    },
    async setItem(key, value) {
      startOperation('setItem', key, value);
      if (exceedsCapacity(key, value)) throw new Error(`Database or disk is full: ${key}`);
      entries.set(key, value);
    },
    async removeItem(key) {
      startOperation('removeItem', key);
      entries.delete(key);
    },
    async getAllKeys() {
      startOperation('getAllKeys');
      return [...entries.keys()];
    },
    operations,
    dumpEntries: () => Object.fromEntries(entries),
    setFailure(predicate) {
      shouldFail = predicate;
    },
    setCapacity(byteCount) {
      capacity = byteCount;
    },
    countBytes,
  };
}
