import { deleteRecord, putRecord } from '@/domain/records';
import { createRuntime } from '@/runtime';
import { createTestApi, createTestServices } from '@dev/testing';

import { selectBlockedCollection, selectSupplyIndex } from './selectors';
import { adjustSkeins } from './thunks';
import { recordsChanged } from '../records';

function putThread(code, fields = {}) {
  const thread = { brand: 'DMC', code: `${code}`, name: '', rgb: null, skeinsOwned: 1, notes: null };
  return putRecord('threads', { id: `dmc ${code}`, createdAt: code, ...thread, ...fields });
}

function createStoreWithThreads(threadCount) {
  const { store } = createRuntime(createTestServices(), createTestApi());
  store.dispatch(recordsChanged(Array.from({ length: threadCount }, (_, index) => putThread(index + 1))));
  return store;
}

describe('selectSupplyIndex', () => {
  test('keeps its result when a quantity changes', () => {
    const store = createStoreWithThreads(3);
    const index = selectSupplyIndex(store.getState(), 'threads');
    store.dispatch(adjustSkeins('dmc 2', 0.5));
    expect(selectSupplyIndex(store.getState(), 'threads')).toBe(index);
  });

  test('indexes a changed name', () => {
    const store = createStoreWithThreads(3);
    selectSupplyIndex(store.getState(), 'threads');
    store.dispatch(recordsChanged([putThread(2, { name: 'Pewter' })]));
    expect(selectSupplyIndex(store.getState(), 'threads')[1].searchText).toContain('pewter');
  });
});

describe('selectBlockedCollection on the free tier', () => {
  test.each([
    ['a 30th thread', 29, [putThread(100)], undefined],
    ['a 31st thread', 30, [putThread(100)], 'threads'],
    ['a batch that passes the limit', 29, [putThread(100), putThread(101)], 'threads'],
    ['a change of code at the limit', 30, [deleteRecord('threads', 'dmc 1'), putThread(100)], undefined],
    ['an edit of an old thread after a lapse', 31, [putThread(30)], undefined],
    ['an edit of a read-only thread', 31, [putThread(31)], 'threads'],
  ])('decides on %s', (_description, threadCount, changes, expected) => {
    expect(selectBlockedCollection(createStoreWithThreads(threadCount).getState(), changes)).toBe(expected);
  });
});
