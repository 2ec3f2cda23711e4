import { createExploreStore, selectValue } from './exploreStore';

test('a digit that would exceed the range keeps the number and shows the limit', () => {
  const store = createExploreStore(100);
  store.getState().setValue(47);

  store.getState().appendDigit(3);

  expect(selectValue(store.getState())).toBe(47);
  expect(store.getState().notice).toMatchObject({ limit: 100 });
});

test('an accepted change hides the notice', () => {
  const store = createExploreStore(20);
  store.getState().setValue(21);

  store.getState().appendDigit(2);

  expect(store.getState().notice).toBeNull();
});

test('only a change from another panel outdates the ink', () => {
  const store = createExploreStore(100);

  store.getState().setWrittenValue(47);
  expect(store.getState().inkRevision).toBe(0);

  store.getState().deleteDigit();
  expect(store.getState().inkRevision).toBe(1);
});
