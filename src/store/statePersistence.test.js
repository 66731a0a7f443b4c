import {configureStore} from '@reduxjs/toolkit';
import {z} from 'zod';

import {createStatePersistence} from './statePersistence';
import {createTestStorage} from './__fixtures__/testStorage';

async function openTestStore(keyValueStorage, keyPrefix = 'user-1/') {
  const persistence = createStatePersistence({
    keyValueStorage,
    keyPrefix,
    collections: [{sliceName: 'notes', field: 'byId', schema: z.string()}],
  });
  const store = configureStore({
    reducer: (state, {byId}) => (byId ? {notes: {byId}} : state),
    preloadedState: await persistence.restoreState({notes: {byId: {}}}),
  });

  return {
    stopSaving: persistence.watchStore(store, () => {}),
    flushState: persistence.flushState,
    getNotes: () => store.getState().notes.byId,
    saveNotes(byId) {
      store.dispatch({type: 'notesReplaced', byId});
      return persistence.flushState();
    },
  };
}

async function readSavedNotes(storage, keyPrefix) {
  return (await openTestStore(storage, keyPrefix)).getNotes();
}

let storage;
let store;

beforeEach(async () => {
  storage = createTestStorage();
  store = await openTestStore(storage);
});

test('restores saved records', async () => {
  await store.saveNotes({a: 'first', b: 'second'});
  expect(await readSavedNotes(storage)).toEqual({a: 'first', b: 'second'});
});

test('removes the key of a deleted record', async () => {
  await store.saveNotes({a: 'first', b: 'second'});
  await store.saveNotes({b: 'second'});
  expect([...storage.entries.keys()]).toEqual(['user-1/notes/byId/b']);
});

test('restores nothing of another user', async () => {
  await store.saveNotes({a: 'first'});
  expect(await readSavedNotes(storage, 'user-2/')).toEqual({});
});

test.each([
  ['truncated JSON', '{"schemaVersion":1,"val'],
  ['a value of the wrong type', '{"schemaVersion":1,"value":7}'],
  ['an unknown schema version', '{"schemaVersion":99,"value":"first"}'],
])('a record with %s loses no other record', async (description, json) => {
  await store.saveNotes({a: 'first', b: 'second'});
  storage.entries.set('user-1/notes/byId/a', json);
  expect(await readSavedNotes(storage)).toEqual({b: 'second'});
});

test('rejects the flush when a write fails', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
  await expect(store.saveNotes({a: 'first'})).rejects.toMatchObject({
    code: 'storage/full',
  });
});

test('repeats a failed write on the next flush', async () => {
  const setItem = jest.spyOn(storage, 'setItem');
  setItem.mockRejectedValue(new Error('SQLITE_FULL'));
  await store.saveNotes({a: 'first'}).catch(() => {});
  setItem.mockRestore();
  await store.flushState();
  expect(await readSavedNotes(storage)).toEqual({a: 'first'});
});

test('writes nothing after saving stops', async () => {
  await store.stopSaving();
  await store.saveNotes({a: 'first'});
  expect(storage.entries.size).toBe(0);
});
