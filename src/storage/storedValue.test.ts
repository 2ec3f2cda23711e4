import * as v from 'valibot';

import { createMemoryStore } from '../../test/createMemoryStore';
import type { KeyValueStore } from '../services/keyValueStore';
import { createStoredValue } from './storedValue';

interface Counter {
  count: number;
}

function openCounter(keyValueStore: KeyValueStore) {
  return createStoredValue<Counter>(keyValueStore, 'counter', {
    schema: v.object({ count: v.number() }),
    salvage: () => ({ count: 0 }),
  });
}

function incrementCounter({ count }: Counter): Counter {
  return { count: count + 1 };
}

function encodeCounter(count: number): string {
  return `{"version":1,"count":${count}}`;
}

test('a change made before the first read applies to the stored value', async () => {
  const keyValueStore = createMemoryStore({ counter: encodeCounter(5) });
  const counter = openCounter(keyValueStore);

  counter.update(incrementCounter);
  await counter.save();

  expect(keyValueStore.dumpEntries()).toEqual({ counter: encodeCounter(6) });
});

test('a value that was malformed at first is read again before the write', async () => {
  const keyValueStore = createMemoryStore({ counter: '{' });
  const counter = openCounter(keyValueStore);
  await counter.load();
  await keyValueStore.setItem('counter', encodeCounter(5));

  counter.update(incrementCounter);
  await counter.save();

  expect(keyValueStore.dumpEntries()).toEqual({ counter: encodeCounter(6) });
});

test('a change made during a write stays unsaved', async () => {
  const keyValueStore = createMemoryStore();
  const counter = openCounter({
    ...keyValueStore,
    async setItem() {
      counter.update(incrementCounter);
    },
  });

  counter.update(incrementCounter);
  await counter.save();

  expect(counter.hasUnsavedChanges()).toBe(true);
});

test('a slow read that ends after a write does not bring the old value back', async () => {
  const keyValueStore = createMemoryStore({ counter: encodeCounter(5) });
  let finishSlowRead = (_text: string): void => {};
  const getItem = jest
    .fn(keyValueStore.getItem)
    .mockReturnValueOnce(new Promise((resolve) => (finishSlowRead = resolve)));
  const counter = openCounter({ ...keyValueStore, getItem });
  const slowLoad = counter.load();
  await counter.load();
  counter.update(incrementCounter);
  await counter.save();

  finishSlowRead(encodeCounter(5));
  await slowLoad;

  expect(counter.getValue()).toEqual({ count: 6 });
});

test('a save without changes touches nothing', async () => {
  const keyValueStore = createMemoryStore({ counter: '{' });

  await openCounter(keyValueStore).save();

  expect(keyValueStore.operations).toEqual([]);
});
